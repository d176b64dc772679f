import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that stays the same, and calls the `handler` of the latest render. */
export function useLatest(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
