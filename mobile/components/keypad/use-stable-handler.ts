import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, which always calls the latest handler. */
export function useStableHandler<Argument>(handler: (argument: Argument) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((argument: Argument) => latest.current(argument), []);
}
