// A card's token says whose card it is, which of its fields the code held, and how new they were. A device makes it offline.
import { Base64 } from 'js-base64';
import { NIL as NO_SECRET, v5 as nameBasedUuid } from 'uuid';
import { shownSince, withTimes } from './ownCard.js';
import { approvedFields, CARD_KEYS } from './publicCard.js';

export const HANDLE_LENGTH = 8;
const PROOF_END = 15;
const TIME_DIGITS = 7;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

const EVERY_CHOICE_OF_KEYS = CARD_KEYS.reduce((choices, key) => choices.flatMap((keys) => [keys, [...keys, key]]), [[]]);

/** Without the secret, the proof for other keys cannot be worked out from this one. */
const proofOf = (secret, keys) =>
  Base64.fromUint8Array(nameBasedUuid(keys.join(), secret, new Uint8Array(16)), true).slice(0, PROOF_END - HANDLE_LENGTH);

const writeTime = (ms) =>
  Array.from({ length: TIME_DIGITS }, (_none, at) => ALPHABET[Math.floor(ms / 64 ** (TIME_DIGITS - 1 - at)) % 64]).join('');

/** Every token of an account starts alike. */
export const handleOf = (token) => token.slice(0, HANDLE_LENGTH);

/** The token for the code of an OwnCard, as it is now. `known` is any token of the account. */
export function makeToken(known, card) {
  const keys = Object.keys(approvedFields(card.values, card.visibleKeys));
  const since = shownSince(withTimes(card, card.updatedAt));
  return handleOf(known) + proofOf(card.secret ?? NO_SECRET, keys) + writeTime(since ? Date.parse(since) : 0);
}

/** `{ keys, since }` if one of these secrets made the token, with `since` in milliseconds. */
export function readToken(token, secrets) {
  const proof = token.slice(HANDLE_LENGTH, PROOF_END);
  const keys = EVERY_CHOICE_OF_KEYS.find((choice) => secrets.some((secret) => proofOf(secret, choice) === proof));
  return keys && { keys, since: [...token.slice(PROOF_END)].reduce((ms, digit) => ms * 64 + ALPHABET.indexOf(digit), 0) };
}
