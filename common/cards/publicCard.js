// What a public card may hold, and its form in a QR code or on an NFC tag.
import { Base64 } from 'js-base64';
import { z } from 'zod';
import { instantSchema, lineSchema } from '../records/fieldKinds.js';
import { LIMITS } from '../limits.js';

export const CARD_KEYS = ['name', 'company', 'role', 'email', 'phone', 'handle', 'website'];
export const CARD_TOKEN = /^[A-Za-z0-9_-]{22}$/;
export const CARD_PREFIX = 'EVC1';

/** The owner's card is stored and queued on the device like a record, under this entity and id. */
export const OWN_CARD = { entity: 'publicCard', id: 'me' };

/** Card values by key. Unknown keys are dropped. */
export const cardFieldsSchema = z.object(Object.fromEntries(CARD_KEYS.map((key) => [key, lineSchema.optional()])));

export const cardTimesSchema = z.object(Object.fromEntries(CARD_KEYS.map((key) => [key, instantSchema.optional()])));

/** The filled-in values whose key is switched on: all of a card that may leave its device. */
export const approvedFields = (values, visibleKeys) =>
  Object.fromEntries(CARD_KEYS.filter((key) => visibleKeys.includes(key) && values[key]).map((key) => [key, values[key]]));

export const encodeCard = (cardToken, fields) => `${CARD_PREFIX}|${cardToken}|${Base64.encodeURI(JSON.stringify(fields))}`;

/** The encoded size in bytes, which is the same for every token. */
const cardSize = (fields) => encodeCard('-'.repeat(22), fields).length;

/** Checks an OwnCard. Gives `{ payload }` or `{ errors }`, as `validate` does for a record. */
export function validateOwnCard({ values = {}, visibleKeys = [], ...rest }) {
  const { data, error } = cardFieldsSchema.safeParse(values);
  if (error) return { errors: Object.fromEntries(error.issues.map(({ path, message }) => [path[0] ?? 'record', message])) };
  const size = cardSize(approvedFields(data, visibleKeys));
  if (size > LIMITS.cardBytes) {
    return {
      errors: {
        record: `This card takes ${size} bytes, and the most is ${LIMITS.cardBytes}. Shorten a field or switch one off.`,
      },
    };
  }
  return { payload: { ...rest, values: data, visibleKeys: CARD_KEYS.filter((key) => visibleKeys.includes(key)) } };
}

/** The card of an owner who has not touched it. */
export const NEW_CARD = { values: {}, visibleKeys: ['name'] };

// Line breaks, other control characters, and the marks that reverse the reading order of what follows.
const UNPRINTABLE = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]+/gu;

/** A card's value as one line that reads as it is stored. */
export const cardLine = (text) => text.replace(UNPRINTABLE, ' ').trim();

/** Common NFC tags, and the bytes of NDEF message that each holds. */
export const COMMON_TAGS = [
  { name: 'NTAG213', bytes: 137 },
  { name: 'NTAG215', bytes: 492 },
  { name: 'NTAG216', bytes: 868 },
];

const LANGUAGE_BYTES = 3;
const SHORT_RECORD = { header: 4, under: 255 };
const LONG_RECORD_HEADER = 7;

/** What a card of `size` bytes takes on a tag, as one NDEF text record marked `en`. */
export function sizeOnTag(size) {
  const body = size + LANGUAGE_BYTES;
  return body + (body < SHORT_RECORD.under ? SHORT_RECORD.header : LONG_RECORD_HEADER);
}
