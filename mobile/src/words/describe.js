// How each kind of record is named in lists. `records` is `state.records`.
import { descriptionOf } from '#common/records/reading.js';
import { formatDayRange, formatMoq, formatPrice, formatStand, joinParts } from './format.js';
import { countryName } from './isoLists.js';
import { describeState } from './labels.js';

const STARS = 5;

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
  meeting: ({ contactId, place, discussion, nextAction }, records) => ({
    title: `Meeting with ${records.contact.get(contactId)?.name ?? 'a deleted contact'}`,
    lines: [place, discussion ?? nextAction],
  }),
  product: (product, records) => ({
    title: product.name,
    lines: [records.exhibitor.get(product.supplierExhibitorId)?.company, joinParts(formatPrice(product), formatMoq(product))],
    badge: {
      icon: 'star',
      label: `${product.interest}/${STARS}`,
      spoken: `${product.interest}/${STARS} interest`,
      tone: 'primary',
    },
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

/** `{ title, lines, badge }`, as `RecordCard` takes them. */
export const describeRecord = (entity, record, records) =>
  DESCRIBERS[entity]?.(record, records) ?? describeUnknown(entity, record);
