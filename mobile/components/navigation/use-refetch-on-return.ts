import { useEffect } from 'react';
import { useGo } from './use-go';

/** A tab stays mounted, so its server data is read again each time the user comes back to it. */
export function useRefetchOnReturn({
  refetch,
  isUninitialized,
}: {
  refetch: () => unknown;
  isUninitialized: boolean;
}): void {
  const go = useGo();
  useEffect(() => {
    if (!isUninitialized) return go.addListener('focus', () => refetch());
  }, [go, isUninitialized, refetch]);
}
