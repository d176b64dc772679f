// Changes in the shape of a push.
import { randomUUID } from 'node:crypto';

/** An instant safely in the past. */
export const minute = (count) => new Date(Date.UTC(2024, 3, 15, 2, count)).toISOString();

export const upsert = (entity, payload, more) => ({
  entity,
  entityId: randomUUID(),
  op: 'upsert',
  updatedAt: minute(0),
  payload,
  ...more,
});
export const contact = (name = 'Sample Person', more = {}) => upsert('contact', { name }, more);
export const contacts = (count) => Array.from({ length: count }, (_, index) => contact(`Person ${index}`));
export const exhibition = (name = 'Lighting Fair') =>
  upsert('exhibition', { name, startDate: '2027-04-15', endDate: '2027-04-19' });

export const edit = (change, fields, more) => ({
  ...change,
  payload: { ...change.payload, ...fields },
  updatedAt: minute(1),
  ...more,
});
export const removal = ({ entity, entityId }, more) => ({ entity, entityId, op: 'delete', updatedAt: minute(2), ...more });

export const statusesOf = (response) => response.data.results.map(({ status }) => status);
export const namesIn = (response) => response.data.records.map(({ payload }) => payload?.name);

/** Every record after `since`, page by page, and the last cursor. */
export async function pullAll(client, { since, maxBytes } = {}) {
  const pages = [];
  do {
    pages.push((await client.pull({ since: pages.at(-1)?.cursor ?? since, maxBytes })).data);
  } while (pages.at(-1).hasMore);
  return { pages, records: pages.flatMap(({ records }) => records), cursor: pages.at(-1).cursor };
}
