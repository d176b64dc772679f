import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { placeOf } from '#common/followUps/board.js';
import { useLatest } from '#components/useLatest.js';
import { board } from '#theme/board.js';
import { cardCorner, edgeAt, stateAt } from './geometry.js';

const PAGE_TURN_MS = 600;

/**
 * Dragging a card, or all the selected ones. `drag.columns` is the board as it was at the lift, which stays on show
 * until the drop has been saved: a pull moves nothing under the finger, and a failed save leaves the card where it was.
 */
export function useDrag({ columns, layout, pager, selected, actions }) {
  const travel = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState(null);
  const [aim, setAim] = useState({ target: null, edge: 0 });
  // The gesture's events can outrun a render.
  const held = useRef(null);

  const lift = useLatest((card, grip) => {
    if (held.current) return;
    const state = card.column;
    const corner = cardCorner(layout, {
      state,
      index: placeOf(columns[state], card),
      across: pager.across(),
      down: pager.stacks[state].current.down(),
    });
    const ids = selected?.has(card.id) ? selected : new Set([card.id]);
    const from = { x: corner.x + grip.x, y: corner.y + grip.y };
    held.current = { card, ids, from, point: null, isReleased: false };
    setDrag({ card, ids, corner, columns });
  });

  /** The state that letting go would give, or null back in the card's own column. */
  function targetOf({ card, point }) {
    const state = point && stateAt(layout, point, pager.across());
    return state === card.column ? null : state;
  }

  const takeAim = useLatest(() => {
    if (!held.current?.point || held.current.isReleased) return;
    const next = { target: targetOf(held.current), edge: edgeAt(layout, held.current.point) };
    setAim((last) => (last.target === next.target && last.edge === next.edge ? last : next));
  });

  const follow = useLatest(({ x, y }) => {
    const hold = held.current;
    if (!hold || hold.isReleased || (!hold.point && Math.hypot(x, y) <= board.slop)) return;
    hold.point = { x: hold.from.x + x, y: hold.from.y + y };
    takeAim();
  });

  const release = useLatest(async (isDropped) => {
    const hold = held.current;
    if (!hold || hold.isReleased) return;
    hold.isReleased = true;
    const target = isDropped ? targetOf(hold) : null;
    setAim({ target, edge: 0 });
    // A long press that goes nowhere selects.
    if (isDropped && !hold.point) actions.toggle(hold.card);
    else if (!(target && (await actions.move([...hold.ids], target)))) {
      travel.set(withTiming({ x: 0, y: 0 }, { duration: board.slideMs }));
      await new Promise((resolve) => setTimeout(resolve, board.slideMs));
    }
    held.current = null;
    setDrag(null);
    setAim({ target: null, edge: 0 });
  });

  const turnPage = useLatest(() => pager.turnBy(aim.edge));
  useEffect(() => {
    if (!aim.edge) return undefined;
    const timer = setInterval(turnPage, PAGE_TURN_MS);
    return () => clearInterval(timer);
  }, [aim.edge, turnPage]);

  const grip = useMemo(() => ({ travel, lift, follow, release }), [follow, lift, release, travel]);
  return { drag, target: aim.target, grip, takeAim };
}
