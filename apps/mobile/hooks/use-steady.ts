import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes and calls the latest one, so that what it is passed to need not be drawn again. */
export function useSteady<Inputs extends unknown[]>(handler: (...inputs: Inputs) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...inputs: Inputs) => latest.current(...inputs), []);
}
