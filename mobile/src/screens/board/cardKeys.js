// What each key does on a card. Each gets the card's place, `{ card, lane, index }`, and the `lanes`.
import { FOLLOW_UP_STATES } from '#common/records/entities.js';

export const nearest = (cards = [], index) => cards[Math.max(0, Math.min(cards.length - 1, index))];

/** The first lane with cards, going from `lane` by `step`. */
export function neighbour(lanes, lane, step) {
  const names = Object.keys(lanes);
  const next = names[names.indexOf(lane) + step];
  return next && (lanes[next].length ? next : neighbour(lanes, next, step));
}

const down =
  (step) =>
  ({ lanes, lane, index }) =>
    nearest(lanes[lane], index + step);
const across =
  (step) =>
  ({ lanes, lane, index }) =>
    nearest(lanes[neighbour(lanes, lane, step) ?? lane], index);

/** Each gives the card to go to. */
export const STEPS = {
  ArrowDown: down(1),
  ArrowUp: down(-1),
  PageDown: down(5),
  PageUp: down(-5),
  End: down(Infinity),
  Home: down(-Infinity),
  ArrowRight: across(1),
  ArrowLeft: across(-1),
};

/** These send cards away, and the next one takes the focus, so a column is worked from the top. */
export const MOVES = Object.fromEntries(FOLLOW_UP_STATES.map((state, index) => [index + 1, state]));

function carry({ card, actions }, step) {
  const state = FOLLOW_UP_STATES[FOLLOW_UP_STATES.indexOf(card.column) + step];
  return state && actions.move([card.id], state);
}

const opening =
  (kind) =>
  ({ ids, actions }) =>
    actions.open({ kind, ids });

/** The focus stays with the card through these. `ids` are the cards that the key is meant for. */
export const COMMANDS = {
  'Shift+ArrowRight': (context) => carry(context, 1),
  'Shift+ArrowLeft': (context) => carry(context, -1),
  l: ({ card, actions }) => actions.log(card.id),
  d: ({ card, ids, isSelection, actions }) => (isSelection ? actions.finishAll(ids) : card.action && actions.finish(card.action)),
  s: ({ card, ids, isSelection, actions }) =>
    isSelection ? actions.open({ kind: 'due', ids }) : actions.plan(card.id, card.action),
  n: opening('next'),
  t: opening('tag'),
  w: ({ ids, actions }) => actions.write(ids),
  a: ({ card, actions }) => actions.open({ kind: 'answer', ids: [card.id] }),
  m: ({ card, actions }) => actions.open({ kind: 'menu', ids: [card.id] }),
  x: ({ card, actions }) => actions.toggle(card),
  'Ctrl+a': ({ lane, actions }) => actions.selectLane(lane),
};

/** The selection, though from a card outside it only those of it that are shown. Null if that leaves none. */
export function selectionFor(card, lanes, selected) {
  if (!selected?.size) return null;
  const ids = selected.has(card.id)
    ? [...selected]
    : Object.values(lanes).flatMap((cards) => cards.flatMap(({ id }) => (selected.has(id) ? id : [])));
  return ids.length ? ids : null;
}
