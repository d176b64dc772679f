// A person's details from text that was pasted or scanned: a paper card, a mail signature, a vCard, a MECARD or a link.
import { LIMITS } from '../limits.js';
import { readCardText } from './paperCard/index.js';
import { isVCard, readVCards } from './vcard.js';

const NOTHING = { name: null, company: null, role: null, emails: [], phones: [], handle: null, website: null, notes: null };

const MECARD_LABELS = { N: 'Name', ORG: 'Company', TITLE: 'Title', TEL: 'Tel', EMAIL: 'Email', URL: 'Web', ADR: 'Address' };

/** A MECARD as the labelled lines of a paper card. Its name is "family,given". */
function mecardLines(text) {
  return [...text.matchAll(/([A-Z-]+):((?:\\.|[^\\;])*)/gi)].map(([, key, escaped]) => {
    const name = key.toUpperCase();
    const [family, given] = escaped.split(/(?<!\\), ?/);
    const western = given && /\p{Script=Latin}/u.test(family) ? `${given} ${family}` : `${family}${given ?? ''}`;
    return `${MECARD_LABELS[name] ?? 'Note'}: ${(name === 'N' ? western : escaped).replace(/\\(.)/g, '$1')}`;
  });
}

/** Gives `{ name, company, role, emails, phones, handle, website, notes }`. What has no place goes into the notes. */
export function readDetails(pasted) {
  if (pasted.length > LIMITS.pastedLength)
    throw new Error(
      `This is too long for one person’s details. Paste at most ${LIMITS.pastedLength.toLocaleString('en')} characters.`,
    );
  const text = pasted.trim();
  const [vCard] = isVCard(text) ? readVCards(text) : [];
  const lines = /^MECARD:/i.test(text) ? mecardLines(text.slice('MECARD:'.length)) : text.split(/[\r\n\u2028\u2029]+/);
  return { ...NOTHING, ...(vCard ?? readCardText(lines)) };
}
