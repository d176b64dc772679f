// Addresses for the phone's own apps. What the user typed never becomes a header, a parameter or a dial code.
import { readList } from './typedInput.js';

/** The first number in the text, without its "(0)" or extension. Null if there is none. */
export function telLink(phone) {
  const number = readList('phone', [phone])[0]?.match(/\(?\+?[ (]*\d[\d\s().\p{Pd}/]*/u)?.[0];
  if (!number) return null;
  return `tel:${number.includes('+') ? `+${number.replace('(0)', '').replace(/\D/g, '')}` : number.replace(/\D/g, '')}`;
}

export const mailtoLink = (email) => `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
