// Addresses for the phone's own apps. What the user typed never becomes a header, a parameter or a dial code.
import { dialled } from '../input/phones.js';

/** Windows hands no longer link to a mail app, and cuts it without a word. */
export const LONGEST_LINK = 2000;

// Half a surrogate pair has no encoding.
const encode = (text) => encodeURIComponent(text.replace(/\p{Surrogate}/gu, '\ufffd'));

function query(values) {
  const pairs = Object.entries(values).flatMap(([name, text]) => (text ? `${name}=${encode(text)}` : []));
  return pairs.length ? `?${pairs.join('&')}` : '';
}

/** Null if the text holds no number. */
export function telLink(phone, country) {
  const number = dialled(phone, country);
  return number ? `tel:${number}` : null;
}

export const mailtoLink = (email, { subject = '', body = '' } = {}) =>
  `mailto:${encode(email).replace('%40', '@')}${query({ subject: subject.replace(/\s+/g, ' '), body: body.replace(/\r?\n/g, '\r\n') })}`;

const LINKS = {
  mail: mailtoLink,
  whatsapp: (number, { body }) => `https://wa.me/${number.slice(1)}${query({ text: body })}`,
  // Android wants the question mark, and iOS the ampersand.
  sms: (number, { body }) => `sms:${number}${query({ body }).replace('?', '?&')}`,
};

/** The link that opens a route of `routesTo` with this `{ subject, body }`, or undefined where the text is copied. */
export const messageLink = ({ channel, address }, message) => LINKS[channel]?.(address, message);

/** Each way to write to a contact, as `{ channel, address }`. WhatsApp needs a country code. */
export function routesTo({ emails, phones, handle }, country) {
  const numbers = [...new Set(phones.map((phone) => dialled(phone, country)))].filter(Boolean);
  const via = (channel, addresses) => addresses.map((address) => ({ channel, address }));
  return [
    ...via('mail', emails),
    ...via('copy', handle ? [handle] : []),
    ...via(
      'whatsapp',
      numbers.filter((number) => number.startsWith('+')),
    ),
    ...via('sms', numbers),
  ];
}
