// The follow-up board as data: for each state, its cards in order. A card is `{ id, contact, meetings, column, action, due, metAt }`.
import { FOLLOW_UP_STATES } from '../records/entities.js';
import { columnOf, compareDue, isOverdue, lastMetAt, nextActionOf } from './rules.js';
import { compareText } from '../text.js';

export const byState = (valueOf) => Object.fromEntries(FOLLOW_UP_STATES.map((state) => [state, valueOf(state)]));

export const EMPTY_COLUMNS = byState(() => []);

export function toCard(contact, meetings) {
  const action = nextActionOf(meetings);
  return {
    id: contact.id,
    contact,
    meetings,
    column: columnOf(contact),
    action,
    due: action?.nextActionDue ?? null,
    metAt: lastMetAt(contact, meetings),
  };
}

/** Earliest due first, which puts the overdue on top whatever the day. Those with no action last, then the most recently met. */
export const compareCards = (a, b) =>
  compareDue(a.due, b.due) || Number(!a.action) - Number(!b.action) || compareText(b.metAt, a.metAt) || compareText(a.id, b.id);

/** The length of the leading run of `cards` that pass `test`. */
function countLeading(cards, test) {
  let [low, high] = [0, cards.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (test(cards[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Where `card` stands in a column, or would stand. */
const placeOf = (cards, card) => countLeading(cards, (other) => compareCards(other, card) < 0);

export const countOverdue = (cards, today) => countLeading(cards, ({ contact, action }) => isOverdue(contact, action, today));

export const countDueOn = (cards, day) =>
  countLeading(cards, ({ due }) => compareDue(due, day) <= 0) - countLeading(cards, ({ due }) => compareDue(due, day) < 0);

export const sumOver = (columns, count) => Object.values(columns).reduce((sum, cards) => sum + count(cards), 0);

export const countUnplanned = (cards) => cards.length - countLeading(cards, ({ action }) => action);

const FEW = 20;

function updateColumn(cards, leaving, arriving) {
  if (!leaving.length && !arriving.length) return cards;
  if (leaving.length + arriving.length > FEW) {
    const gone = new Set(leaving.map(({ id }) => id));
    return [...cards.filter(({ id }) => !gone.has(id)), ...arriving].sort(compareCards);
  }
  const next = cards.slice();
  for (const card of leaving) next.splice(placeOf(next, card), 1);
  for (const card of arriving) next.splice(placeOf(next, card), 0, card);
  return next;
}

/** The columns without the `leaving` cards and with the `arriving` ones. An untouched column stays the same array. */
export function updateColumns(columns, leaving, arriving) {
  const within = (cards, state) => cards.filter(({ column }) => column === state);
  return byState((state) => updateColumn(columns[state], within(leaving, state), within(arriving, state)));
}

/** What is overdue or due today in any column, the longest waiting first. */
export const dueByToday = (columns, today) =>
  Object.values(columns)
    .flatMap((cards) =>
      cards.slice(
        0,
        countLeading(cards, ({ due }) => compareDue(due, today) <= 0),
      ),
    )
    .filter(({ contact, action, due }) => due === today || isOverdue(contact, action, today))
    .sort(compareCards);
