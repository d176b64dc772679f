// Small records for tests, ready for `seed`.
import { addDays, localDay } from '#common/days.js';
import { record } from './seeding.js';

export const daysFromNow = (count) => addDays(localDay(new Date()), count);

export const show = (fields) =>
  record('exhibition', {
    name: 'Canton Fair',
    city: 'Guangzhou',
    country: 'CN',
    startDate: daysFromNow(-1),
    endDate: daysFromNow(3),
    ...fields,
  });
export const exhibitor = (exhibition, fields) =>
  record('exhibitor', { exhibitionId: exhibition.id, company: 'Minghui Lighting', hall: '4.1', booth: 'B12', ...fields });
export const contact = (exhibition, fields) => record('contact', { exhibitionId: exhibition?.id, name: 'Inês Silva', ...fields });
export const meeting = (person, fields) =>
  record('meeting', { contactId: person.id, exhibitionId: person.fields.exhibitionId, ...fields });
export const product = (exhibition, fields) => record('product', { exhibitionId: exhibition.id, name: 'Desk lamp', ...fields });

export const people = (exhibition, count) =>
  Array.from({ length: count }, (_none, index) => contact(exhibition, { name: `Person ${index + 1}` }));

/** The same record with other fields, as another device would send it, or as the Edit that changes it. */
export const edited = (original, fields) => ({
  ...original,
  original: original.fields,
  fields: { ...original.fields, ...fields },
});
