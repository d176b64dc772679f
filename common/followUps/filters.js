// Narrowing and ordering the board's columns.
import { addDays, localDay } from '../days.js';
import { oncePerRecord } from '../records/perRecord.js';
import { tagKey } from '../text.js';
import { byState, countDueOn, countOverdue, countUnplanned } from './board.js';
import { lastContacted } from './history.js';
import { isOverdue, latestMeeting } from './rules.js';

const QUIET_DAYS = 14;
const CLOSED_STATES = ['Won', 'Dormant'];

export const isClosed = ({ followUpState }) => CLOSED_STATES.includes(followUpState);

/** The last day in touch, or else the day the contact was added. */
const lastHeardOn = oncePerRecord(({ contact, meetings }) => {
  const moments = [lastContacted(contact, meetings), latestMeeting(meetings)?.createdAt].filter(Boolean);
  return localDay(new Date(moments.sort().at(-1) ?? contact.createdAt ?? 0));
});

function isQuiet(today) {
  const cutOff = addDays(today, -QUIET_DAYS);
  return (card) => !card.action && !isClosed(card.contact) && lastHeardOn(card) <= cutOff;
}

/** For each, `test(today)` gives a test of a card, and `count(cards, today)` counts an ordered column. */
export const DUE_FILTERS = {
  overdue: { test: (today) => (card) => isOverdue(card.contact, card.action, today), count: countOverdue },
  today: { test: (today) => (card) => card.due === today, count: countDueOn },
  none: { test: () => (card) => !card.action, count: countUnplanned },
  quiet: { test: isQuiet, count: (cards, today) => cards.filter(isQuiet(today)).length },
};

/** A test of whether a card passes any of the named `DUE_FILTERS`. */
export function isAnyDue(names, today) {
  const tests = names.map((name) => DUE_FILTERS[name].test(today));
  return (card) => tests.some((test) => test(card));
}

/** A test of whether a card has any of `tags`, however they are spelled. */
export function hasAnyTag(tags) {
  const wanted = new Set(tags.map(tagKey));
  const verdicts = new Map();
  const isWanted = (tag) => verdicts.get(tag) ?? verdicts.set(tag, wanted.has(tagKey(tag))).get(tag);
  return ({ contact }) => contact.tags.some(isWanted);
}

/** The cards that pass `test`, which may be null. */
export const narrow = (columns, test) => (test ? byState((state) => columns[state].filter(test)) : columns);

/** The highest interest first, and within one level in their usual order. */
export function sortByInterest(cards, interestOf) {
  const levels = [];
  for (const card of cards) (levels[interestOf(card)] ??= []).push(card);
  return levels.reverse().flat();
}
