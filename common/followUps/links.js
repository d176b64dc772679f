// Addresses for the phone's own apps. What the user typed never becomes a header, a parameter or a dial code.
import { dialled } from '../input/phones.js';

/** Null if the text holds no number. */
export function telLink(phone) {
  const number = dialled(phone);
  return number ? `tel:${number}` : null;
}

export const mailtoLink = (email) => `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
