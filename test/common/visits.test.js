import assert from 'node:assert/strict';
import { test } from 'node:test';
import { missingSuppliers } from '#common/shows/suppliers.js';
import { findCaptures, lastVisit, nextPlanned, visitFilters } from '#common/shows/visits.js';

const SHOW = { id: 'show', startDate: '2027-04-15' };
const noon = (day) => new Date(`2027-04-${day}T12:00:00`).toISOString();
const booth = (id, fields) => ({ id, exhibitionId: SHOW.id, hall: '4.1', booth: id, visitedAt: null, ...fields });
const byId = (records = []) => new Map(records.map((record, index) => [record.id ?? index, record]));
const capturesOf = (records) =>
  findCaptures(
    Object.fromEntries(['exhibitor', 'contact', 'meeting', 'product'].map((entity) => [entity, byId(records[entity])])),
  );

test('a booth is visited once it is ticked, or something is captured there after the show opens', () => {
  const exhibitor = [...'ABCDEFG'].map((id) => booth(id, id === 'G' && { visitedAt: noon(16) }));
  const captures = capturesOf({
    exhibitor,
    contact: [
      { id: 'met', exhibitorId: 'A', createdAt: noon(15) },
      { exhibitorId: 'D', createdAt: noon(15), source: 'import' },
      { exhibitorId: 'E', createdAt: noon(10) },
    ],
    meeting: [
      { exhibitorId: 'B', createdAt: noon(16) },
      // As release 1.0.1 stored a second meeting.
      { contactId: 'met', exhibitionId: SHOW.id, place: 'Hall 4.1, Booth F · Fair', createdAt: noon(17) },
    ],
    product: [{ supplierExhibitorId: 'C', createdAt: null }],
  });
  const within = (test) => exhibitor.flatMap((one) => (test(lastVisit(one, SHOW, captures)) ? one.id : [])).join('');
  assert.deepEqual(Object.values(visitFilters('2027-04-16')).map(within), ['DE', 'ABCFG', 'BG']);
});

test('the next booth is the first planned one after the last visit, in walking order', () => {
  const plan = [
    booth('B12'),
    booth('B2'),
    booth('B5', { visitedAt: noon(16) }),
    booth('A1', { hall: '10.1' }),
    booth('A9', { visitedAt: noon(15) }),
  ];
  const next = (booths, leftId) => nextPlanned(booths, SHOW, new Map(), leftId)?.id;
  assert.equal(next(plan), 'B12');
  assert.equal(next(plan, 'B12'), 'A1');
  assert.equal(next(plan, 'A1'), 'B2');
  assert.equal(next(plan.slice(0, 2)), 'B2');
  assert.equal(next([plan[0], plan[2]], 'B12'), undefined);
});

test('an earlier supplier is offered once, and not if the show has it', () => {
  const named = (...companies) => companies.map((company) => ({ company }));
  const earlier = named('Minghui Lighting Co., Ltd.', 'Sunrise', 'SUNRISE Ltd');
  assert.deepEqual(missingSuppliers(earlier, named('minghui lighting')), named('Sunrise'));
});
