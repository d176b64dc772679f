// Working the cards by keyboard. When a card leaves its place, the next one takes the focus, so a column is worked from the top.
import { useEffect, useRef } from 'react';
import { compareCards, placeOf } from '#common/followUps/board.js';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { useLatest } from '#components/useLatest.js';
import { focusOn, nextFrame, onFocusChange, onShortcut, wasKeyLast } from '#services/keyboard';
import { cardElementId } from './Card.js';

const stateOf = (card) => card.column;
const nearest = (cards, index) => cards[Math.max(0, Math.min(cards.length - 1, index))];

/** The first column with cards, going from `state` by `step`. */
function neighbour(columns, state, step) {
  const next = FOLLOW_UP_STATES[FOLLOW_UP_STATES.indexOf(state) + step];
  return next && (columns[next].length ? next : neighbour(columns, next, step));
}

/** The card that now stands where `card` stood. */
function successor(columns, card) {
  const state = card && stateOf(card);
  if (columns[state]?.length) return nearest(columns[state], placeOf(columns[state], card));
  return columns[neighbour(columns, state, 1) ?? neighbour(columns, state, -1)]?.[0];
}

const down =
  (step) =>
  ({ columns, card, index }) =>
    nearest(columns[stateOf(card)], index + step);
const across =
  (step) =>
  ({ columns, card, index }) =>
    nearest(columns[neighbour(columns, stateOf(card), step) ?? stateOf(card)], index);

/** Each gives the card to go to. */
const STEPS = {
  ArrowDown: down(1),
  ArrowUp: down(-1),
  PageDown: down(5),
  PageUp: down(-5),
  End: down(Infinity),
  Home: down(-Infinity),
  ArrowRight: across(1),
  ArrowLeft: across(-1),
};

const carry =
  (step) =>
  async ({ card, actions }) => {
    const followUpState = FOLLOW_UP_STATES[FOLLOW_UP_STATES.indexOf(stateOf(card)) + step];
    const isMoved = followUpState && (await actions.move([card.id], followUpState));
    return isMoved && { movedCard: { ...card, column: followUpState } };
  };

const COMMANDS = {
  ...Object.fromEntries(FOLLOW_UP_STATES.map((state, index) => [index + 1, ({ ids, actions }) => actions.move(ids, state)])),
  'Shift+ArrowRight': carry(1),
  'Shift+ArrowLeft': carry(-1),
  l: ({ card, actions }) => actions.log(card.id),
  d: ({ card, actions }) => card.action && actions.finish(card.action),
  s: ({ ids, actions }) => actions.planAll(ids),
  t: ({ ids, actions }) => actions.tag(ids),
  m: ({ card, actions }) => actions.openMenu(card.id),
  x: ({ card, actions }) => actions.toggle(card),
  'Ctrl+a': ({ card, actions }) => actions.selectColumn(stateOf(card)),
};

export function useCardKeys({ isOn, columns, view, pager, selected, actions }) {
  // The card last focused, as it was then, and whether the keys are still meant for it.
  const cursor = useRef({ card: null, isActive: false });
  const turns = useRef(Promise.resolve());

  const focus = useLatest((wanted) => {
    const card = successor(columns, wanted);
    // The board is gone once its last matching card is.
    const stack = card && isOn && pager.stacks[stateOf(card)].current;
    if (!stack) return undefined;
    cursor.current = { card, isActive: true };
    pager.show(stateOf(card));
    stack.reveal(placeOf(columns[stateOf(card)], card));
    return focusOn(cardElementId(card.id));
  });

  const run = useLatest(async (name) => {
    const { card: last, isActive } = cursor.current;
    const card = successor(columns, last);
    if (!card || !isOn || !pager.stacks[stateOf(card)].current) return;
    const context = {
      columns,
      card,
      index: placeOf(columns[stateOf(card)], card),
      ids: selected?.size ? [...selected] : [card.id],
      actions,
    };
    if (STEPS[name]) return focus(isActive && compareCards(card, last) === 0 ? STEPS[name](context) : card);
    // A pull took the card away: show which one is next, and do nothing to it.
    if (card.id !== last?.id) return focus(card);
    const outcome = await COMMANDS[name](context);
    await nextFrame();
    if (outcome && cursor.current.isActive) await focus(outcome.movedCard ?? card);
  });

  const onKey = useLatest((name, { isTyping, isRepeat }) => {
    const isStep = name in STEPS && (!isTyping || name === 'ArrowDown');
    if (!isStep && !(name in COMMANDS && cursor.current.isActive && !isTyping)) return false;
    // Keys wait their turn, so that fast typing acts on one card after another. A key that is held down only steps.
    if (!isRepeat) turns.current = turns.current.then(() => run(name));
    else if (isStep) run(name);
    return true;
  });

  const onFocus = useLatest((elementId) => {
    const card =
      elementId &&
      Object.values(columns)
        .flat()
        .find(({ id }) => cardElementId(id) === elementId);
    cursor.current = { card: card || cursor.current.card, isActive: Boolean(card) };
  });

  useEffect(() => {
    cursor.current = { card: null, isActive: false };
  }, [view]);

  useEffect(() => {
    if (!isOn) return undefined;
    // Back from a dialog or a contact, the keys go on where they left off.
    if (cursor.current.isActive && wasKeyLast()) focus(cursor.current.card);
    const stoppers = [onShortcut(onKey), onFocusChange(onFocus)];
    return () => stoppers.forEach((stop) => stop());
  }, [focus, isOn, onFocus, onKey]);
}
