// From a stranger's QR code or NFC tag to a contact.
import { Base64 } from 'js-base64';
import { approvedFields, CARD_KEYS, CARD_PREFIX, CARD_TOKEN, cardFieldsSchema, cardLine } from './publicCard.js';
import { emailSchema } from '../records/fieldKinds.js';
import { LIMITS } from '../limits.js';

const BASE64_URL = /^[A-Za-z0-9_-]+={0,2}$/;

/** The filled-in known keys, each as one line, or null if a value is not text of a fit length. */
function readFields(input) {
  const { data } = cardFieldsSchema.safeParse(input);
  if (!data) return null;
  return approvedFields(Object.fromEntries(CARD_KEYS.map((key) => [key, cardLine(data[key] ?? '')])), CARD_KEYS);
}

/** Gives `{ cardToken, fields }`, or null for anything that is not a contact card. It never throws. */
export function decodeCard(text) {
  // A card is ASCII, so its length is its size.
  if (typeof text !== 'string' || text.length > LIMITS.scannedBytes) return null;
  const [prefix, cardToken = '', body = '', ...rest] = text.trim().split('|');
  if (prefix !== CARD_PREFIX || !CARD_TOKEN.test(cardToken) || !BASE64_URL.test(body) || rest.length) return null;
  try {
    const fields = readFields(JSON.parse(Base64.decode(body)));
    return fields && { cardToken, fields };
  } catch {
    return null;
  }
}

/** The fields to keep, given the server's copy of the card or null. It decides each key that it has newer, and adds none. */
export function fieldsToKeep(scanned, serverCard) {
  if (!serverCard) return scanned;
  const { visibleKeys, newerKeys = CARD_KEYS } = serverCard;
  const kept = Object.keys(scanned).filter((key) => !newerKeys.includes(key) || visibleKeys.includes(key));
  return approvedFields({ ...scanned, ...approvedFields(readFields(serverCard.fields) ?? {}, newerKeys) }, kept);
}

export const isEmail = (text) => emailSchema.safeParse(text).success;

/** A new contact's fields. A malformed email goes into its notes. */
export function contactFromCard({ name, company, role, email, phone, handle, website }) {
  const emails = isEmail(email) ? [email] : [];
  const notes = email && !emails.length ? `Email: ${email}` : null;
  return { name, company, role, emails, phones: phone ? [phone] : [], handle, website, notes, source: 'scan' };
}

/** The first of these exhibitions that is on that day. */
export const exhibitionOn = (day, exhibitions) =>
  exhibitions.find(({ startDate, endDate }) => startDate <= day && day <= endDate);
