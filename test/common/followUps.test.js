import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, localDay, localNoon } from '#common/days.js';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { isOverdue, lastMetAt, nextActionOf, reminderOf, tagEdit } from '#common/followUps/rules.js';
import { mailtoLink, telLink } from '#common/followUps/links.js';
import { describeLastContact, describeUrgency } from '#words/followUpWords.js';

const SEEDED = { seed: 2027, numRuns: 300 };
const HOUR = 3_600_000;
const NOW = '2027-04-20T08:00:00.000Z';

// With each zone, a moment at which its clocks change. Santiago skips midnight, and Lord Howe moves by half an hour.
const ZONES = [
  ['America/Los_Angeles', '2027-03-14T10:00Z'],
  ['America/Los_Angeles', '2027-11-07T09:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['Asia/Shanghai', '2027-12-31T16:00Z'],
  ['Asia/Kathmandu', '2028-02-28T18:15Z'],
  ['Pacific/Kiritimati', '2027-04-19T10:00Z'],
  ['Pacific/Pago_Pago', '2027-04-20T11:00Z'],
];

const homeZone = process.env.TZ;
afterEach(() => (homeZone ? (process.env.TZ = homeZone) : delete process.env.TZ));

const moments = fc
  .tuple(fc.constantFrom(...ZONES), fc.integer({ min: -48 * 4, max: 48 * 4 }))
  .map(([[zone, change], quarters]) => ({ zone, now: new Date(Date.parse(change) + (quarters * HOUR) / 4) }));

/** The wall calendar, worked out apart from the code under test. */
const wallDay = (moment, timeZone) => moment.toLocaleDateString('sv', { timeZone });

const days = fc.integer({ min: -5, max: 5 }).map((count) => addDays('2027-04-20', count));
const meetings = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    nextAction: fc.constantFrom(null, 'Call'),
    nextActionDue: fc.option(days),
    nextActionDoneAt: fc.constantFrom(null, null, NOW),
    createdAt: fc.constantFrom(null, NOW, '2027-04-01T08:00:00.000Z'),
  }),
  { selector: ({ id }) => id, maxLength: 6 },
);

test('in any zone, and across a change of clocks, overdue means due before today and not Won', () => {
  fc.assert(
    fc.property(
      moments,
      fc.integer({ min: -3, max: 3 }),
      fc.constantFrom(...FOLLOW_UP_STATES),
      ({ zone, now }, offset, followUpState) => {
        process.env.TZ = zone;
        const [contact, today] = [{ followUpState }, localDay(now)];
        const action = nextActionOf([{ id: 'a', nextActionDue: addDays(wallDay(now, zone), offset) }]);
        const isLate = offset < 0 && followUpState !== 'Won';
        assert.equal(isOverdue(contact, action, today), isLate);
        const { label } = describeUrgency(contact, action, today);
        if (isLate) assert.equal(label, offset === -1 ? 'Overdue 1 day' : `Overdue ${-offset} days`);
        else if (offset >= 0) assert.equal(label, ['Due today', 'Due tomorrow'][offset] ?? `Due in ${offset} days`);
        else assert.match(label, /^Was due /);
      },
    ),
    SEEDED,
  );
});

test('the last contact is counted in calendar days of the device', () => {
  fc.assert(
    fc.property(moments, fc.integer({ min: 0, max: 22 }), ({ zone, now }, hoursAgo) => {
      process.env.TZ = zone;
      const then = new Date(now - hoursAgo * HOUR);
      const expected = wallDay(then, zone) === wallDay(now, zone) ? 'Contacted today' : 'Contacted yesterday';
      assert.equal(
        describeLastContact({ contact: { lastContactedAt: then.toISOString() }, meetings: [] }, localDay(now)),
        expected,
      );
    }),
    SEEDED,
  );
});

test('a due date passes through a date picker unchanged in any zone', () => {
  fc.assert(
    fc.property(moments, ({ zone, now }) => {
      process.env.TZ = zone;
      const day = now.toISOString().slice(0, 10);
      assert.equal(localDay(localNoon(day)), day);
    }),
    SEEDED,
  );
});

test('the next action is the open one due earliest, in whatever order the meetings arrived', () => {
  fc.assert(
    fc.property(meetings, (all) => {
      const open = all.filter((one) => !one.nextActionDoneAt && (one.nextAction || one.nextActionDue));
      const next = nextActionOf(all);
      assert.equal(nextActionOf(all.toReversed()), next);
      if (!open.length) return assert.equal(next, null);
      assert.ok(open.includes(next));
      assert.equal(next.nextActionDue, open.flatMap((one) => one.nextActionDue ?? []).sort()[0] ?? null);
    }),
    SEEDED,
  );
});

test('a tag is not added twice in another spelling', () => {
  assert.deepEqual(tagEdit({ id: 'id' }, ['led', 'OEM']).fields({ tags: ['LED'] }), { tags: ['LED', 'OEM'] });
});

test('planning an action at a desk is not meeting someone', () => {
  const contact = { createdAt: '2027-01-01T08:00:00.000Z' };
  assert.equal(lastMetAt(contact, [{ nextAction: 'Call', createdAt: NOW }]), contact.createdAt);
  assert.equal(lastMetAt(contact, [{ place: 'Hall 4', createdAt: NOW }]), NOW);
});

test('there is a reminder for a dated action of anyone who is not Won', () => {
  const dated = [{ id: 'a', nextAction: 'Call', nextActionDue: '2027-04-20' }];
  assert.deepEqual(reminderOf({ name: 'Leo', followUpState: 'Dormant' }, dated), { dueDate: '2027-04-20', text: 'Leo: Call' });
  assert.equal(reminderOf({ name: 'Leo', followUpState: 'Won' }, dated), null);
  assert.equal(reminderOf({ name: 'Leo', followUpState: 'New' }, [{ id: 'a', nextAction: 'Call' }]), null);
});

test('a phone link holds one number and nothing else', () => {
  const links = {
    '+86 20 5550 0142': 'tel:+862055500142',
    '(+49) (0)30 555-0142': 'tel:+49305550142',
    '(020) 5550.0142 ext. 12': 'tel:02055500142',
    'WhatsApp ＋８６ ５５５０': 'tel:+865550',
    '*21*5550142#': null,
    'ask at the booth': null,
  };
  for (const [typed, link] of Object.entries(links)) assert.equal(telLink(typed), link, typed);
});

test('a mail link cannot carry headers', () => {
  assert.equal(mailtoLink('n.dowd+fair@lamps.example'), 'mailto:n.dowd%2Bfair@lamps.example');
  assert.equal(mailtoLink('a@b.example?subject=x&body=y'), 'mailto:a@b.example%3Fsubject%3Dx%26body%3Dy');
});
