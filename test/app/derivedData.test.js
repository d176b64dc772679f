// The board, groups, search texts and reminders follow only what changed. They must equal what a fresh pass gives.
import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { byState, compareCards, toCard } from '#common/followUps/board.js';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { reminderOf } from '#common/followUps/rules.js';
import { MARKS } from '#common/search/texts.js';
import { notifier } from '#services/notifier.js';
import { accountClosed, committed } from '#store/actions.js';
import { selectColumns } from '#store/indexes/board.js';
import { records as reduceRecords } from '#store/records/mirror.js';
import { selectContactIdsByExhibition, selectMeetingsByContact } from '#store/records/selectors.js';
import { put } from '#store/records/versions.js';
import { alignReminders } from '#store/indexes/reminders.js';
import { selectTextOf } from '#store/indexes/searchTexts.js';

const TODAY = '2027-04-20';
const ids = (prefix, count) => fc.integer({ min: 1, max: count }).map((number) => `${prefix}${number}`);
const word = fc.constantFrom('lamp', 'vase', 'mug', 'rug');
const createdAt = fc.constantFrom('2027-04-01T08:00:00.000Z', '2027-04-02T08:00:00.000Z');
const exhibitionId = fc.option(ids('show', 2));

const FIELDS = {
  exhibition: { id: ids('show', 2) },
  exhibitor: { id: ids('booth', 2), company: word },
  product: { id: ids('product', 2), name: word },
  contactProduct: { id: ids('link', 3), contactId: ids('person', 3), productId: ids('product', 2) },
  contact: {
    id: ids('person', 5),
    name: word,
    followUpState: fc.constantFrom(...FOLLOW_UP_STATES),
    exhibitionId,
    exhibitorId: ids('booth', 2),
    createdAt,
  },
  meeting: {
    id: ids('meeting', 5),
    contactId: ids('person', 3),
    exhibitionId,
    nextAction: word,
    nextActionDue: fc.option(fc.constantFrom('2027-04-19', TODAY)),
    createdAt,
  },
};

const change = fc.oneof(
  ...Object.entries(FIELDS).map(([entity, fields]) =>
    fc.tuple(fc.record(fields), fc.nat(5)).map(([record, fate]) => ({ entity, id: record.id, record: fate ? record : null })),
  ),
);
const action = fc.oneof(
  { weight: 30, arbitrary: fc.array(change, { maxLength: 6, size: 'max' }).map((records) => committed({ records })) },
  { weight: 1, arbitrary: fc.constant(accountClosed()) },
);

/** Calls `check` at some of the states that random commits lead through, since a selector does not see them all. */
function assertAlways(check) {
  fc.assert(
    fc.property(fc.array(fc.tuple(action, fc.boolean()), { maxLength: 60, size: 'max' }), (steps) => {
      let records;
      for (const [next, isRead] of steps) {
        records = reduceRecords(records, next);
        if (isRead) check({ records, loaded: 'all' });
      }
    }),
    { seed: 2027, numRuns: 100 },
  );
}

const all = ({ records }, entity) => [...records[entity].values()];
const meetingsOf = (state, { id }) => all(state, 'meeting').filter(({ contactId }) => contactId === id);

test('the columns hold each contact once, in order', () =>
  assertAlways((state) => {
    const cards = all(state, 'contact').map((contact) => toCard(contact, meetingsOf(state, contact)));
    const columns = selectColumns(state);
    const withMeetingsAsSet = (card) => ({ ...card, meetings: new Set(card.meetings) });
    assert.deepEqual(
      byState((name) => columns[name].map(withMeetingsAsSet)),
      byState((name) =>
        cards
          .filter(({ contact }) => contact.followUpState === name)
          .sort(compareCards)
          .map(withMeetingsAsSet),
      ),
    );
  }));

test('meetings are grouped by contact', () =>
  assertAlways((state) => {
    const groups = new Map(all(state, 'meeting').map(({ contactId: id }) => [id, meetingsOf(state, { id })]));
    const unordered = (map) => new Map([...map].map(([id, meetings]) => [id, new Set(meetings)]));
    assert.deepEqual(unordered(selectMeetingsByContact(state)), unordered(groups));
  }));

test('a show has the contacts captured or met there', () =>
  assertAlways((state) => {
    for (const show of all(state, 'exhibition')) {
      const members = all(state, 'contact').filter((contact) =>
        [contact, ...meetingsOf(state, contact)].some((one) => one.exhibitionId === show.id),
      );
      assert.deepEqual(selectContactIdsByExhibition(state).get(show.id), new Set(members.map(({ id }) => id)));
    }
  }));

test('a contact is found by the present words of its booth, meetings and products', () =>
  assertAlways((state) => {
    for (const contact of all(state, 'contact')) {
      const links = all(state, 'contactProduct').filter(({ contactId }) => contactId === contact.id);
      const words = [
        contact.name,
        state.records.exhibitor.get(contact.exhibitorId)?.company,
        ...meetingsOf(state, contact).map(({ nextAction }) => nextAction),
        ...links.map(({ productId }) => state.records.product.get(productId)?.name),
      ];
      assert.deepEqual(
        selectTextOf.contact(state)(contact).split(MARKS.labels)[0].split('\n').filter(Boolean).sort(),
        words.filter(Boolean).sort(),
      );
    }
  }));

test('the Notifier holds exactly the reminders that are due, and hears nothing twice', () => {
  const [runtime, scheduled] = [{}, new Map()];
  assertAlways((state) => {
    alignReminders()(null, () => state, runtime);
    for (const { method, id, ...reminder } of notifier.calls.splice(0)) {
      if (method === 'cancel') assert.ok(scheduled.delete(id));
      else {
        assert.notDeepEqual(scheduled.get(id), reminder);
        scheduled.set(id, reminder);
      }
    }
    const due = all(state, 'contact').map((contact) => [contact.id, reminderOf(contact, meetingsOf(state, contact))]);
    assert.deepEqual(scheduled, new Map(due.filter(([, reminder]) => reminder)));
  });
});

test('every earlier version of the records stays as it was, also after a commit to one of them', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(action, fc.option(fc.nat())), { maxLength: 30, size: 'max' }), (steps) => {
      const versions = [[reduceRecords(undefined, {}), new Map()]];
      for (const [next, from] of steps) {
        const [records, before] = versions.at(from === null ? -1 : from % versions.length);
        const copy = new Map(next.payload ? before : []);
        for (const { entity, id, record } of next.payload?.records ?? []) if (entity === 'contact') put(copy, id, record);
        versions.push([reduceRecords(records, next), copy]);
      }
      for (const [{ contact }, copy] of versions) assert.deepEqual([new Map(contact), contact.size], [copy, copy.size]);
    }),
    { seed: 2027, numRuns: 100 },
  );
});
