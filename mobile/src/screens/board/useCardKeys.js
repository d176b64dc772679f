// Working the cards by keyboard. The cursor is on a person and not on a place, so a key reaches whom the user last saw it on.
import { useEffect, useRef } from 'react';
import { locate, successor } from '#common/followUps/places.js';
import { useLatest } from '#components/useLatest.js';
import { focusOn, nextFrame, onFocusChange, onShortcut, wasKeyLast } from '#services/keyboard';
import { cardElementId, idOfCardElement } from './Card.js';
import { COMMANDS, MOVES, nearest, neighbour, selectionFor, STEPS } from './cardKeys.js';

const UNDO = 'Ctrl+z';

/** Where an arrow begins when the cursor's card is gone, or it has had none. */
const startOf = (lanes, { lane, index }) =>
  nearest(lanes[lane], index) ?? lanes[neighbour(lanes, lane, 1) ?? neighbour(lanes, lane, -1)]?.[0];

/** `reveal({ lane, index })` scrolls to a place. The rest is what `useCardWork` gives. */
export function useCardKeys({ isOn, lanes, view, reveal, selected, actions, besideId }) {
  // The card last focused, where it then stood, and whether the keys are still meant for it.
  const cursor = useRef({ isActive: false });
  const turns = useRef({ last: Promise.resolve(), waiting: 0 });

  const focus = useLatest((id) => {
    const place = locate(lanes, id);
    cursor.current = { ...cursor.current, ...place, id: place && id, isActive: true };
    if (!place || !isOn) return undefined;
    reveal(place);
    if (besideId && besideId !== id) actions.show(id);
    return focusOn(cardElementId(id));
  });

  /** With no card in focus, the keys mean the contact who is open beside the board. */
  const meant = () => (besideId && !cursor.current.isActive ? { id: besideId, isActive: true } : cursor.current);

  /** Does what the key says, and resolves with the card that is then to have the focus. */
  const act = useLatest(async (name) => {
    const { id, isActive } = meant();
    const place = locate(lanes, id);
    if (name === UNDO) return (await actions.undo())[0] ?? id;
    if (name in STEPS) {
      actions.release();
      return (place && isActive ? STEPS[name]({ ...place, lanes }) : (place?.card ?? startOf(lanes, cursor.current)))?.id;
    }
    // The card has gone: show which one is next in its lane, if any, and do nothing to it.
    if (!place) return nearest(lanes[cursor.current.lane], cursor.current.index)?.id;

    const selection = selectionFor(place.card, lanes, selected);
    const ids = selection ?? [id];
    if (name in MOVES) {
      const next = MOVES[name] === place.lane ? id : successor(lanes[place.lane], place.index, new Set(ids))?.id;
      return (await actions.move(ids, MOVES[name])) ? next : id;
    }
    actions.hold(id);
    await COMMANDS[name]({ ...place, ids, isSelection: Boolean(selection), actions });
    return id;
  });

  const run = useLatest(async (name) => {
    if (!isOn) return;
    const id = await act(name);
    await nextFrame();
    if (meant().isActive || name in STEPS) await focus(id);
  });

  const takeTurn = useLatest((name) => {
    const queue = turns.current;
    queue.waiting++;
    queue.last = queue.last.then(() => run(name)).finally(() => queue.waiting--);
  });

  const onKey = useLatest((name, { isTyping: isInField, isSearching, isRepeat }) => {
    // Down has left the search box, though the focus has yet to follow.
    const isTyping = isInField && !(isSearching && turns.current.waiting > 0);
    const isStep = name in STEPS && (!isTyping || (isSearching && name === 'ArrowDown'));
    const isCommand =
      (name in COMMANDS || name in MOVES || name === UNDO) && (meant().isActive || turns.current.waiting > 0) && !isTyping;
    if (!isStep && !isCommand) return false;
    // Keys wait their turn, so that fast typing acts on one card after another. A key that is held down only steps.
    if (!isRepeat) takeTurn(name);
    else if (isStep) run(name);
    return true;
  });

  const onFocus = useLatest((elementId) => {
    const id = idOfCardElement(elementId);
    const place = id && locate(lanes, id);
    cursor.current = { ...cursor.current, ...(place && { ...place, id }), isActive: Boolean(place) };
  });

  // Escape ends a search with the keys still on the card. Any other change of view begins afresh.
  const resume = useLatest(() => cursor.current.isActive && wasKeyLast() && focus(cursor.current.id));
  useEffect(() => {
    if (!resume()) cursor.current = { isActive: false };
  }, [resume, view]);

  useEffect(() => {
    if (!isOn) return undefined;
    // Back from a dialog or a contact, the keys go on where they left off.
    resume();
    const stoppers = [onShortcut(onKey), onFocusChange(onFocus)];
    return () => stoppers.forEach((stop) => stop());
  }, [isOn, onFocus, onKey, resume]);
}
