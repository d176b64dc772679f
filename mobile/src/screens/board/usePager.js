import { createRef, useRef, useState } from 'react';
import { byState } from '#common/followUps/board.js';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { clampPage, pageAt, pageOffset } from './geometry.js';

/** How the board is scrolled: across its columns, and through `stacks`, down each of them. */
export function usePager(layout) {
  const scroller = useRef(null);
  const across = useRef(0);
  const [stacks] = useState(() => byState(() => createRef()));
  const [storedPage, setPage] = useState(0);
  const page = clampPage(layout, storedPage);

  function turnTo(wanted) {
    const next = clampPage(layout, wanted);
    // Sliding past columns would draw each of them for nothing.
    const animated = Math.abs(next - page) === 1;
    scroller.current.scrollTo({ x: pageOffset(layout, next), animated });
    setPage(next);
  }

  const passed = useRef(0);
  function onScroll({ nativeEvent }) {
    across.current = nativeEvent.contentOffset.x;
    const reached = pageAt(layout, across.current);
    // Only a change counts, so that the first frames of a slide do not undo `turnTo`.
    if (reached !== passed.current) setPage(reached);
    passed.current = reached;
  }

  function show(state) {
    const index = FOLLOW_UP_STATES.indexOf(state);
    if (index < 0) return;
    if (index < page) turnTo(index);
    else if (index >= page + layout.inView) turnTo(index - layout.inView + 1);
  }

  return {
    scroller,
    stacks,
    page,
    onScroll,
    show,
    turnBy: (step) => turnTo(page + step),
    across: () => (layout.isPaged ? across.current : 0),
  };
}
