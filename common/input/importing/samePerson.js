// Which contact, stored or from an earlier row, a row describes.
import { canBeReached, nameKey } from '../../search/duplicates.js';
import { fold } from '../../text.js';

const SHARED_MAILBOX =
  /^(info|sales?|office|contact|kontakt|export|import|service|support|mail|admin|vertrieb|marketing|hello|trade)/i;

/** What a contact without a name is called. */
export const standInName = ({ company, emails, phones, handle }) => company ?? emails?.[0] ?? phones?.[0] ?? handle ?? undefined;

/** Gives a function from a row's values to the contacts that it may describe, the likeliest first. */
export async function personFinder({ contacts, records, entries, each }) {
  const [isInSeveralRows, idByName] = [new Map(), new Map()];
  await each(entries, ({ values }) => {
    for (const email of values.emails?.map(fold) ?? []) isInSeveralRows.set(email, isInSeveralRows.has(email));
  });
  const isOwnAddress = (email) => isInSeveralRows.get(fold(email)) === false && !SHARED_MAILBOX.test(email);
  const isBareName = (values) => !standInName(values);
  if (entries.some(({ values }) => isBareName(values))) {
    await each([...records.contact.values()], ({ id, name }) => idByName.set(nameKey(name), id));
  }

  return ({ id, ...values }) => {
    const name = values.name ?? standInName(values);
    const isStored = ({ record }) => records.contact.has(record.id);
    // An export tells its people apart by id, however alike they are.
    // Two addresses with only their company for a name are two people.
    const isColleague = ({ record, shared }) => shared === 'name' && !values.name && canBeReached(values) && canBeReached(record);
    const matches = contacts.findAll({ ...values, name }).filter((match) => (!id || isStored(match)) && !isColleague(match));
    const isNamesake = ({ record, isSure }) => isSure && nameKey(record.name) === nameKey(name);
    // Bob and Robert are one person if the address is one person's. So is someone who was saved without a name.
    const isRenamed = ({ record, shared, isSure }) =>
      isSure ||
      (shared === 'email' && record.emails.some(isOwnAddress)) ||
      (shared !== 'name' && record.name === standInName(record));
    // Two rows of one list with different names are two people.
    const found = [...matches.filter(isNamesake), ...matches.filter(isStored).filter(isRenamed)].map(({ record }) => record);
    const namesake = isBareName(values) && contacts.get(idByName.get(nameKey(name)));
    return [...new Set(namesake ? [...found, namesake] : found)];
  };
}
