// The owner's card on several devices. Each value and each switch has its own time, so two versions meet key by key.
import { approvedFields, CARD_KEYS, cardLine, NEW_CARD, OWN_CARD } from './publicCard.js';

/**
 * @typedef {object} OwnCard
 * @property {object} values by key, those that are off included
 * @property {string[]} visibleKeys
 * @property {object} [changedAt] when each value was last typed
 * @property {object} [switchedAt] when each key was last switched
 * @property {string} [secret] what its tokens are made from
 */

const byKey = (keys, valueOf) => Object.fromEntries(keys.flatMap((key) => (valueOf(key) ? [[key, valueOf(key)]] : [])));
const later = (a = '', b = '') => (a > b ? a : b);

export const instantAfter = (instant) => new Date(Date.parse(instant) + 1).toISOString();

/** A card that was stored with one time for the whole counts as written then. */
export const withTimes = (card, updatedAt) => ({
  changedAt: byKey(CARD_KEYS, (key) => card.values[key] && updatedAt),
  switchedAt: byKey(CARD_KEYS, () => updatedAt),
  ...card,
});

/** When what the card shows last changed, or empty if it never did. */
export const shownSince = ({ visibleKeys, changedAt, switchedAt }) =>
  [...Object.values(switchedAt), ...visibleKeys.map((key) => changedAt[key])].reduce(later, '');

/** The later of each value and each switch. On a tie a key is on only if both have it on. */
export function mergeCards(first, second) {
  const isSecondLater = (times, key) => (second[times][key] ?? '') > (first[times][key] ?? '');
  const latest = (times) => byKey(CARD_KEYS, (key) => later(first[times][key], second[times][key]));
  const deciding = (key) => [first, second].filter((card) => (card.switchedAt[key] ?? '') === (latest('switchedAt')[key] ?? ''));
  return {
    values: byKey(CARD_KEYS, (key) => (isSecondLater('changedAt', key) ? second : first).values[key]),
    visibleKeys: CARD_KEYS.filter((key) => deciding(key).every(({ visibleKeys }) => visibleKeys.includes(key))),
    changedAt: latest('changedAt'),
    switchedAt: latest('switchedAt'),
  };
}

/** All of a card that may leave its device. Of a key that is off, that is only when it was switched. */
export const toShared = ({ values, visibleKeys, changedAt, switchedAt }) => ({
  fields: approvedFields(values, visibleKeys),
  visibleKeys,
  ...(switchedAt && { changedAt: byKey(visibleKeys, (key) => changedAt[key]), switchedAt }),
});

export const fromShared = ({ fields, visibleKeys, changedAt, switchedAt, updatedAt }) =>
  withTimes({ values: fields, visibleKeys, ...(switchedAt && { changedAt, switchedAt }) }, updatedAt);

/** Gives the time `at` to each value and switch in which `after` differs from `before`. */
export function timeChanges(before, after, at) {
  const isOn = ({ visibleKeys }, key) => visibleKeys.includes(key);
  return {
    ...after,
    changedAt: byKey(CARD_KEYS, (key) => ((before.values[key] ?? '') === (after.values[key] ?? '') ? before.changedAt[key] : at)),
    switchedAt: byKey(CARD_KEYS, (key) => (isOn(before, key) === isOn(after, key) ? before.switchedAt[key] : at)),
  };
}

export const withValue = (card, key, text) => ({ ...card, values: { ...card.values, [key]: cardLine(text) } });

export const withSwitch = (card, key, isOn) => ({
  ...card,
  visibleKeys: CARD_KEYS.filter((other) => (other === key ? isOn : card.visibleKeys.includes(other))),
});

/** The Edit that lays `change(card)` over the card as it is at the commit. `seen` is the card on screen. */
export const cardEdit = (seen, change, { now, secret }) => ({
  ...OWN_CARD,
  original: seen.updatedAt ? seen : null,
  fields(stored) {
    const card = withTimes({ ...NEW_CARD, secret, ...stored }, seen.updatedAt);
    const last = [seen.updatedAt, ...Object.values(card.changedAt), shownSince(card)].reduce(later, '');
    return timeChanges(card, change(card), later(now, last && instantAfter(last)));
  },
});
