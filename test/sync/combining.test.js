// Review knows what both edits began from, and so who changed what.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { combiningAll, combiningEdits, partsOf, replacedEdits } from '#common/review/replacedEdits.js';
import { assertHolds } from './support/assertions.js';
import { FAIR, story } from './support/story.js';

/** The phone edits first and the laptop later, neither having seen the other. */
async function editApart({ phone, laptop, time }, entity, id, earlier, later) {
  await phone.edit(entity, id, earlier);
  await time.advance(1000);
  await laptop.edit(entity, id, later);
}

const partsOn = (device) => replacedEdits(device.records()).map(({ version, standing }) => partsOf(version, standing));
const summaryOn = (device) =>
  partsOn(device).map((parts) => parts.map(({ name, isClash }) => `${name}${isClash ? '!' : ''}`).join());

function combineFirst(device, choices) {
  const [{ version, standing }] = replacedEdits(device.records());
  return device.account.save(combiningEdits(version, standing, partsOf(version, standing), choices));
}

for (const first of ['phone', 'laptop']) {
  it(
    `shows only what the loser changed, combines it and undoes that, when the ${first} syncs first`,
    story(async (scene) => {
      const { phone, laptop, syncAll } = scene;
      const id = await scene.sharedContact({ notes: 'Met at B12.', tags: ['LED', 'old'] });
      const earlier = { role: 'Owner', notes: 'Met at B12. Wants samples.', tags: ['LED'] };
      await editApart(scene, 'contact', id, earlier, {
        handle: 'ines',
        notes: 'Met at B12. MOQ 500.',
        tags: ['LED', 'old', 'OEM'],
      });
      await syncAll(scene[first], phone, laptop);
      const later = laptop.get(id);
      assert.deepEqual([later.role, summaryOn(laptop)], [null, ['role,tags,notes']]);

      const undo = await combineFirst(phone);
      await syncAll();
      const combined = { ...later, role: 'Owner', notes: 'Met at B12. MOQ 500. Wants samples.', tags: ['LED', 'OEM'] };
      assert.deepEqual([laptop.get(id), laptop.review()], [combined, []]);
      await phone.account.save(undo);
      await syncAll();
      assert.deepEqual([laptop.get(id), summaryOn(laptop)], [later, ['role,tags,notes']]);
    }),
  );

  it(
    `bothers nobody when either side changed only bookkeeping, when the ${first} syncs first`,
    story(async (scene) => {
      const logged = { lastContactedAt: '2027-04-16T09:00:00.000Z' };
      const ids = [await scene.sharedContact(), await scene.sharedContact()];
      await editApart(scene, 'contact', ids[0], logged, { notes: 'words' });
      await editApart(scene, 'contact', ids[1], { notes: 'words' }, logged);
      await scene.syncAll(scene[first], scene.phone, scene.laptop);
      for (const id of ids) assertHolds(scene.phone.get(id), { ...logged, notes: 'words' });
      assert.deepEqual(scene.phone.review(), []);
    }),
  );
}

it(
  'sends a base only once the server has found a conflict, and erases it with the acknowledgement',
  story(async (scene) => {
    const { phone, laptop, syncAll } = scene;
    const [calm, disputed] = [await scene.sharedContact({ notes: 'calm base' }), await scene.sharedContact()];
    await laptop.edit('contact', calm, { notes: 'no conflict' });
    await editApart(scene, 'contact', disputed, { role: 'Owner' }, { notes: 'later' });
    await syncAll();
    const sent = laptop.requests.flatMap(({ changes = [] }) => changes.map(({ before }) => before));
    assert.deepEqual(sent, [undefined, undefined, { notes: 'first' }]);
    assert.doesNotMatch(JSON.stringify([phone, laptop].map((device) => device.query('SELECT * FROM records'))), /calm base/);
  }),
);

it(
  'keeps nothing when the later edit has all that the earlier one changed',
  story(async (scene) => {
    const id = await scene.sharedContact();
    await editApart(scene, 'contact', id, { followUpState: 'Contacted' }, { followUpState: 'Contacted', role: 'Owner' });
    await scene.syncAll();
    assert.deepEqual([scene.phone.get(id).role, scene.phone.review()], ['Owner', []]);
  }),
);

it(
  'does not take what a winner never saw for something that it removed',
  story(async (scene) => {
    const { phone, laptop, time, syncAll } = scene;
    const id = await scene.sharedContact();
    await editApart(scene, 'contact', id, { role: 'Owner' }, { handle: 'ines' });
    await phone.sync();
    await laptop.sync();
    await time.advance(1000);
    await phone.edit('contact', id, { company: 'Lamps' });
    await syncAll();
    await phone.account.save(combiningAll(replacedEdits(phone.records())).edits);
    await combineFirst(phone);
    assertHolds(phone.get(id), { role: 'Owner', handle: 'ines', company: 'Lamps' });
  }),
);

it(
  'keeps two next actions, and never puts one edit’s price in the other’s currency',
  story(async (scene) => {
    const { phone, syncAll } = scene;
    const meeting = await phone.add('meeting', { contactId: await scene.sharedContact(), nextAction: 'Call' });
    const exhibitionId = await phone.add('exhibition', FAIR);
    const product = await phone.add('product', { exhibitionId, name: 'Lamp', price: '2.35', currency: 'USD' });
    await syncAll();
    await editApart(
      scene,
      'meeting',
      meeting,
      { nextAction: 'Send drawings', nextActionDue: '2027-05-01' },
      { nextAction: 'Chase' },
    );
    await editApart(scene, 'product', product, { price: '2.10' }, { currency: 'CNY' });
    await syncAll();
    assert.deepEqual([summaryOn(phone), combiningAll(replacedEdits(phone.records())).count], [['nextAction!', 'price!'], 0]);
    await combineFirst(phone);
    await combineFirst(phone, { price: 'lost' });
    const actions = [...phone.records().meeting.values()].map(
      ({ nextAction, nextActionDue }) => `${nextAction} ${nextActionDue}`,
    );
    assert.deepEqual(actions, ['Chase null', 'Send drawings 2027-05-01']);
    assertHolds(phone.get(product), { price: '2.10', currency: 'USD' });
  }),
);

it(
  'combines 500 conflicts in one save, and leaves the one that clashes',
  story(async ({ phone, laptop, time, syncAll }) => {
    const ids = await phone.addContacts(501);
    await syncAll();
    const editAll = (device, fieldsAt) =>
      device.account.save(
        [...device.records().contact.values()].map((original, at) => ({
          entity: 'contact',
          id: original.id,
          original,
          fields: fieldsAt(at),
        })),
      );
    await editAll(phone, () => ({ role: 'Owner' }));
    await time.advance(1000);
    await editAll(laptop, (at) => (at ? { company: 'Lamps' } : { role: 'Buyer' }));
    await syncAll();
    await phone.account.save(combiningAll(replacedEdits(phone.records())).edits);
    await syncAll();
    assert.deepEqual(summaryOn(laptop), ['role!']);
    assert.equal(
      [...laptop.records().contact.values()].filter(({ role, company }) => role === 'Owner' && company).length,
      ids.length - 1,
    );
  }),
);

it(
  'keeps an Undo whose first save had arrived with no answer',
  story(async ({ phone, laptop, time, backend, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const undo = await phone.edit('contact', id, { followUpState: 'Won' });
    backend.failNext('lost_answer');
    await phone.engine.syncNow();
    await laptop.sync();
    await laptop.edit('contact', id, { notes: 'second' });
    await time.advance(1000);
    await phone.account.save(undo);
    await syncAll(laptop, phone);
    assert.deepEqual([laptop.get(id).followUpState, laptop.notesInReview()], ['New', ['second']]);
  }),
);

it(
  'takes no tag for removed that an open form had from an edit which then lost',
  story(async (scene) => {
    const { phone, syncAll } = scene;
    const id = await scene.sharedContact();
    await editApart(scene, 'contact', id, { tags: ['LED'] }, { tags: ['OEM'] });
    const opened = phone.get(id);
    await syncAll();
    await phone.remove('replacedVersion', phone.review()[0].id);
    await phone.edit('contact', id, { tags: ['LED', 'CE'] }, opened);
    await combineFirst(phone);
    assert.deepEqual(phone.get(id).tags, ['LED', 'CE', 'OEM']);
  }),
);

it(
  'keeps each product’s own MOQ when notes are combined, and leaves a doubt to a person',
  story(async (scene) => {
    const { phone, sharedContact, syncAll } = scene;
    const [added, changed] = [await sharedContact({ notes: null }), await sharedContact({ notes: 'Lamp\nMOQ 500' })];
    await editApart(scene, 'contact', added, { notes: 'Fan\nMOQ 500\nUSD 9' }, { notes: 'Lamp\nMOQ 500\nUSD 4' });
    await editApart(scene, 'contact', changed, { notes: 'Lamp\nMOQ 500\nFan\nMOQ 500' }, { notes: 'Lamp\nMOQ 800' });
    await syncAll();
    await phone.account.save(combiningAll(replacedEdits(phone.records())).edits);
    assert.deepEqual([phone.get(added).notes, summaryOn(phone)], ['Lamp\nMOQ 500\nUSD 4\nFan\nMOQ 500\nUSD 9', ['notes!']]);
    await combineFirst(phone);
    assert.equal(phone.get(changed).notes, 'Lamp\nMOQ 800\nFan\nMOQ 500');
  }),
);

const [WORDS, DATE] = [{ nextAction: 'Send samples' }, { nextActionDue: '2027-06-01' }];

for (const [name, earlier, later, summary, expected] of [
  ['new words with a later new date', WORDS, DATE, 'nextAction', ['Send samples 2027-06-01']],
  ['a new date with later new words', DATE, WORDS, 'nextAction', ['Send samples 2027-06-01']],
  [
    'new words where both set a date',
    { ...WORDS, nextActionDue: '2027-05-20' },
    DATE,
    'nextAction!',
    ['Send samples 2027-06-01'],
  ],
  [
    'new words open where the old were done',
    WORDS,
    { nextActionDoneAt: '2027-04-16T09:00:00.000Z' },
    'nextAction!',
    ['Send samples 2027-05-01'],
  ],
]) {
  it(
    `keeps an action’s ${name}`,
    story(async (scene) => {
      const { phone, sharedContact, syncAll } = scene;
      const id = await phone.add('meeting', {
        contactId: await sharedContact(),
        nextAction: 'Send quote',
        nextActionDue: '2027-05-01',
      });
      await syncAll();
      await editApart(scene, 'meeting', id, earlier, later);
      await syncAll();
      assert.deepEqual(summaryOn(phone), [summary]);
      await combineFirst(phone);
      const open = [...phone.records().meeting.values()].filter(({ nextActionDoneAt }) => !nextActionDoneAt);
      assert.deepEqual(
        open.map(({ nextAction, nextActionDue }) => `${nextAction} ${nextActionDue}`),
        expected,
      );
    }),
  );
}

it(
  'does not combine away, unseen, words that an open form had from an edit which then lost',
  story(async (scene) => {
    const { phone, syncAll } = scene;
    const id = await scene.sharedContact();
    await editApart(scene, 'contact', id, { role: 'Owner' }, { role: 'Sales' });
    const opened = phone.get(id);
    await syncAll();
    await phone.edit('contact', id, { role: 'Agent' }, opened);
    await combineFirst(phone, { role: 'lost' });
    assert.deepEqual([phone.get(id).role, summaryOn(phone)], ['Owner', ['role!']]);
  }),
);
