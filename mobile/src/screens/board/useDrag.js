import { useEffect, useMemo, useRef, useState } from 'react';
import { locate } from '#common/followUps/places.js';
import { useTravel } from '#components/primitives/travel';
import { useLatest } from '#components/useLatest.js';
import { board } from '#theme/board.js';
import { cardCorner, edgeAt, stateAt } from './geometry.js';

const FIRST_TURN_MS = 600;
// Long enough to see the new column and let go.
const NEXT_TURN_MS = 1400;

/**
 * Dragging a card, or all the selected ones. `drag.columns` is the board as it was at the lift, which stays on show
 * until the drop has been saved: a pull moves nothing under the finger, and a failed save leaves the card where it was.
 */
export function useDrag({ columns, layout, pager, selected, actions }) {
  const { travel, slideHome } = useTravel();
  const [drag, setDrag] = useState(null);
  const [aim, setAim] = useState({ target: null, edge: 0 });
  // The gesture's events can outrun a render.
  const held = useRef(null);

  const lift = useLatest((id, grip) => {
    const { card, lane: state, index } = locate(columns, id) ?? {};
    if (held.current || !card) return;
    const corner = cardCorner(layout, { state, index, across: pager.across(), down: pager.stacks[state].current.down() });
    const ids = selected?.has(card.id) ? selected : new Set([card.id]);
    const from = { x: corner.x + grip.x, y: corner.y + grip.y };
    const isMixed = columns[state].filter((one) => ids.has(one.id) && one.column === state).length < ids.size;
    held.current = { card, ids, home: isMixed ? null : state, from, point: null, isReleased: false };
    setDrag({ card, state, ids, corner, columns });
  });

  /** The state that letting go would give, or null where all the dragged cards already are. */
  function targetOf({ home, point }) {
    const state = point && stateAt(layout, point, pager.page);
    return state === home ? null : state;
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
      slideHome(board.slideMs);
      await new Promise((resolve) => setTimeout(resolve, board.slideMs));
    }
    held.current = null;
    setDrag(null);
    setAim({ target: null, edge: 0 });
  });

  const turnPage = useLatest(() => pager.turnBy(aim.edge));
  useEffect(() => {
    if (!aim.edge) return undefined;
    let timer = setTimeout(function turn() {
      turnPage();
      timer = setTimeout(turn, NEXT_TURN_MS);
    }, FIRST_TURN_MS);
    return () => clearTimeout(timer);
  }, [aim.edge, turnPage]);
  useEffect(() => takeAim(), [pager.page, takeAim]);

  const grip = useMemo(() => ({ travel, lift, follow, release }), [follow, lift, release, travel]);
  return { drag, target: aim.target, grip };
}
