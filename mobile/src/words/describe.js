// How each kind of record is named in lists. `records` is `state.records`.
import { whereMet } from '#common/records/booths.js';
import { descriptionOf } from '#common/records/reading.js';
import { formatDayRange, formatMoq, formatPrice, formatStand, joinParts } from './format.js';
import { countryName } from './isoLists.js';
import { describeState } from './labels.js';

const STARS = 5;

/** Not "deleted", since it may only have yet to download. */
export const MISSING_CONTACT = 'a missing contact';

/** The props of a `Badge` for a product's interest level. */
export const describeInterest = (interest) => ({
  icon: 'star',
  label: `${interest}/${STARS}`,
  spoken: `${interest}/${STARS} interest`,
  tone: 'primary',
});

const DESCRIBERS = {
  exhibition: ({ name, city, country, startDate, endDate }) => ({
    title: name,
    lines: [[city, countryName(country)].filter(Boolean).join(', '), formatDayRange(startDate, endDate)],
  }),
  exhibitor: (exhibitor) => ({
    title: exhibitor.company,
    lines: [joinParts(formatStand(exhibitor), countryName(exhibitor.country))],
  }),
  contact: ({ name, role, company, followUpState }) => ({
    title: name,
    lines: [joinParts(role, company)],
    badge: describeState(followUpState),
  }),
  meeting: (meeting, records) => ({
    title: `Meeting with ${records.contact.get(meeting.contactId)?.name ?? MISSING_CONTACT}`,
    lines: [whereMet(records, meeting), meeting.discussion ?? meeting.nextAction],
  }),
  product: (product, records) => ({
    title: product.name,
    figure: formatPrice(product),
    lines: [joinParts(records.exhibitor.get(product.supplierExhibitorId)?.company, formatMoq(product)), product.terms],
    badges: [describeInterest(product.interest)],
  }),
  contactProduct: ({ contactId, productId }, records) => ({
    title: `Link of ${records.product.get(productId)?.name ?? 'a product'} to ${records.contact.get(contactId)?.name ?? 'a contact'}`,
  }),
  replacedVersion: () => ({ title: 'An edit in Review' }),
  publicCard: () => ({ title: 'My Card' }),
};

function describeUnknown(entity, record) {
  const { label, titleField } = descriptionOf(entity);
  return { title: typeof record[titleField] === 'string' ? `${label}: ${record[titleField]}` : label };
}

/** What `RecordCard` takes to show a record. */
export const describeRecord = (entity, record, records) =>
  DESCRIBERS[entity]?.(record, records) ?? describeUnknown(entity, record);
