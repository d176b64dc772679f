import { disagreements, fillInAndNote } from '#common/records/combine.js';
import { isNameWithin } from '#common/search/duplicates.js';

/**
 * The contact form's values to set for the details in `text`. What is `typed` stays, but a company that the booth gave gives way.
 * Rejects with a plain message if the text is too long.
 */
export async function detailsToFill(text, typed = {}, prefilledCompany) {
  const { readDetails } = await import('#common/input/details.js');
  const details = readDetails(text);
  const present = Object.fromEntries(
    Object.entries(typed).map(([name, value]) => [name, Array.isArray(value) ? value.filter(Boolean) : value || null]),
  );
  // The card is of someone other than the known person who was taken.
  if (typed.knownId && disagreements('contact', present, details).includes('name') && !isNameWithin(present, details))
    return { ...fillInAndNote('contact', { ...present, name: null, company: null }, details), knownId: '' };
  const isReplaced = typed.company === prefilledCompany && disagreements('contact', present, details).includes('company');
  return fillInAndNote('contact', isReplaced ? { ...present, company: null } : present, details);
}
