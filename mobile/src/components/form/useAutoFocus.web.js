import { useEffect, useRef } from 'react';

/** Focusing makes a browser lay out the page, so it waits for the frame that needs that layout anyway. */
export function useAutoFocus(isWanted, attach) {
  const box = useRef(null);
  const isWantedAtFirst = useRef(isWanted);
  useEffect(() => {
    if (!isWantedAtFirst.current) return undefined;
    const focused = document.activeElement;
    // The user may have reached another box by then.
    const frame = requestAnimationFrame(() => [focused, document.body].includes(document.activeElement) && box.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, []);
  return {
    ref(input) {
      box.current = input;
      attach(input);
    },
  };
}
