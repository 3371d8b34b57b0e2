import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, which always calls the latest handler. */
export function useStableHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
