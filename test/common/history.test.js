import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { correctEdits, eraseEdits, keepOpenActions, lastContacted, logEdits, timelineOf } from '#common/followUps/history.js';
import { actionEdit, isBlank, NO_ACTION, openActions, planEdit } from '#common/followUps/rules.js';
import { recentWordings } from '#common/followUps/wordings.js';
import { inApplyingOrder, startSave } from '#common/records/applyEdits.js';
import { adding, removingWithDependents } from '#common/records/edits.js';
import { ENTITY_NAMES, FOLLOW_UP_STATES } from '#common/records/entities.js';
import { readRecord } from '#common/records/reading.js';

const on = (day) => `2027-04-${String(day).padStart(2, '0')}T08:00:00.000Z`;

/** One contact's records, saved by the app's own rules. */
function deskWith(fields) {
  const rows = new Map();
  const id = randomUUID();
  let now = Date.parse(on(28));
  const all = (entity) =>
    [...rows.values()].filter((row) => row.entity === entity && !row.deleted).map((row) => readRecord(entity, row));
  const desk = {
    id,
    all,
    save(edits) {
      for (const [key, row] of startSave({ now: now++, newId: randomUUID }).apply(inApplyingOrder(edits), rows))
        rows.set(key, row);
    },
    seen: () => [all('contact')[0], all('meeting')],
    story: () => timelineOf(...desk.seen()).map(({ kind, at }) => `${kind} ${Number(at.slice(8, 10))}`),
    log: (day, more) => desk.save(logEdits(...desk.seen(), randomUUID(), { contactedAt: on(day), ...more })),
    entries: () => timelineOf(...desk.seen()).flatMap(({ kind, meeting }) => (kind === 'contact' ? meeting : [])),
  };
  desk.save([adding('contact', id, { name: 'Ana', ...fields })]);
  return desk;
}

test('"Log contact" adds an entry that belongs to no show, sets lastContactedAt, and moves only New', () => {
  for (const followUpState of FOLLOW_UP_STATES) {
    const desk = deskWith({ followUpState, exhibitionId: randomUUID() });
    desk.log(20);
    const [contact, [entry]] = desk.seen();
    assert.deepEqual(
      [contact.followUpState, contact.lastContactedAt],
      [followUpState === 'New' ? 'Contacted' : followUpState, on(20)],
    );
    assert.deepEqual([entry.contactedAt, entry.exhibitionId], [on(20), null]);
  }
});

test('meetings, contacts and finished actions read as one story, newest first', () => {
  const desk = deskWith({});
  desk.save([
    adding('meeting', randomUUID(), {
      contactId: desk.id,
      place: 'Hall 4',
      createdAt: on(1),
      nextAction: 'Quote',
      nextActionDoneAt: on(9),
    }),
    planEdit(randomUUID(), desk.id, { nextAction: 'Chase' }),
  ]);
  desk.log(9);
  desk.log(4);
  assert.deepEqual(desk.story(), ['done 9', 'contact 9', 'contact 4', 'meeting 1']);
});

test('the one call that release 1.0.1 remembered is in the story, outlasts the next, and is stored once by two devices', () => {
  const desk = deskWith({ lastContactedAt: on(3) });
  assert.deepEqual(desk.story(), ['contact 3']);
  const onOtherDevice = logEdits(...desk.seen(), randomUUID(), { contactedAt: on(12) });
  desk.log(10);
  desk.save(onOtherDevice);
  assert.deepEqual(desk.story(), ['contact 12', 'contact 10', 'contact 3']);
  assert.deepEqual(desk.all('replacedVersion'), []);
});

test('"last contacted" is the newest entry, however entries are logged, backdated and deleted', () => {
  const day = fc.integer({ min: 1, max: 27 });
  const steps = fc.array(fc.tuple(fc.constantFrom('log', 'backdate', 'erase'), fc.nat(), day), { maxLength: 12 });
  fc.assert(
    fc.property(fc.option(day), steps, (legacy, taken) => {
      const desk = deskWith({ lastContactedAt: legacy && on(legacy) });
      const expected = legacy ? [on(legacy)] : [];
      for (const [step, pick, to] of taken) {
        const index = pick % expected.length;
        const entry = desk.entries()[index];
        if (step === 'log' || !entry) desk.log(to);
        else if (step === 'erase') desk.save(eraseEdits(...desk.seen(), entry));
        else desk.save(correctEdits(...desk.seen(), entry, { contactedAt: on(to) }));
        if (step !== 'log' && entry) expected.splice(index, 1);
        if (step !== 'erase' || !entry) expected.push(on(to));
        expected.sort().reverse();
        assert.deepEqual(
          desk.entries().map(({ contactedAt }) => contactedAt),
          expected,
        );
        assert.deepEqual(
          [desk.seen()[0].lastContactedAt, lastContacted(...desk.seen())],
          [expected[0] ?? null, expected[0] ?? null],
        );
      }
    }),
    { seed: 2027, numRuns: 150 },
  );
});

test('deleting an action leaves no blank record, and leaves the meeting that it was promised at', () => {
  const desk = deskWith({});
  desk.save([
    adding('meeting', randomUUID(), { contactId: desk.id, place: 'Hall 4', nextAction: 'Send our drawings' }),
    planEdit(randomUUID(), desk.id, { nextAction: 'Chase' }),
  ]);
  desk.save(desk.all('meeting').map((action) => actionEdit(action, NO_ACTION)));
  assert.deepEqual(
    desk.all('meeting').map((meeting) => [meeting.place, isBlank(meeting)]),
    [['Hall 4', false]],
  );
});

test('a deleted show takes its meetings, and leaves their open actions and the calls', () => {
  const desk = deskWith({});
  const exhibitionId = randomUUID();
  const met = (fields) => adding('meeting', randomUUID(), { contactId: desk.id, exhibitionId, discussion: 'Brass', ...fields });
  desk.save([
    adding('exhibition', exhibitionId, { name: 'Canton Fair', startDate: '2027-04-01', endDate: '2027-04-05' }),
    met({ nextAction: 'Send our drawings', nextActionDue: '2027-05-01' }),
    met({ nextAction: 'Old', nextActionDoneAt: on(6) }),
  ]);
  desk.log(3);
  const records = Object.fromEntries(
    ENTITY_NAMES.map((entity) => [entity, new Map(desk.all(entity).map((one) => [one.id, one]))]),
  );
  const removals = removingWithDependents(records, 'exhibition', records.exhibition.get(exhibitionId));
  desk.save(removals.concat(keepOpenActions(removals)));
  assert.deepEqual(desk.story(), ['contact 3']);
  assert.deepEqual(
    openActions(desk.all('meeting')).map(({ nextAction, nextActionDue }) => [nextAction, nextActionDue]),
    [['Send our drawings', '2027-05-01']],
  );
});

test('the chips offer the latest wordings once each, then the usual ones', () => {
  const written = ['Send drawings', 'chase reply', null, 'x'.repeat(80), 'Send drawings'].map((nextAction, day) => ({
    nextAction,
    createdAt: on(day + 1),
  }));
  assert.deepEqual(recentWordings(written), ['Send drawings', 'chase reply', 'Ask for a quote', 'Request samples', 'Call back']);
});
