// A delete that meets an edit or an addition from a device that had not seen it.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { keepOpenActions } from '#common/followUps/history.js';
import { linkEdit, removingWithDependents } from '#common/records/edits.js';
import { ENTITY_NAMES } from '#common/records/entities.js';
import { bringingBack, disputedDeletes, keeping, leavingDeleted, orphansOf, overruledDeletes } from '#common/review/deletes.js';
import { assertHolds } from './support/assertions.js';
import { EMAIL, FAIR, story, timeOut } from './support/story.js';

const KINDS = ['exhibition', 'exhibitor', 'product', 'contact', 'meeting', 'contactProduct'];
const countsOn = (device) => KINDS.map(device.count);
const WHOLE = [1, 1, 1, 1, 1, 1];

async function sharedShow({ phone, syncAll, time }) {
  const exhibitionId = await phone.add('exhibition', FAIR);
  const exhibitorId = await phone.add('exhibitor', { exhibitionId, company: 'Lamps' });
  const productId = await phone.add('product', { exhibitionId, name: 'Lamp' });
  const contactId = await phone.add('contact', { exhibitionId, name: 'Inês' });
  await phone.add('meeting', { exhibitionId, contactId, discussion: 'at the booth' });
  await phone.account.save([linkEdit(contactId, productId)]);
  await syncAll();
  await time.advance(5000);
  return { exhibitionId, exhibitorId, productId, contactId };
}

function disputesOn(device) {
  const records = device.records();
  return disputedDeletes(
    records,
    ENTITY_NAMES.flatMap((entity) => orphansOf(records, entity)),
  );
}

const everythingStored = async (scene) =>
  JSON.stringify([
    scene.phone.query('SELECT * FROM records'),
    scene.laptop.query('SELECT * FROM records'),
    await scene.onServer(),
  ]);

for (const first of ['phone', 'laptop']) {
  const syncBoth = (scene) => scene.syncAll(scene[first], scene.phone, scene.laptop);

  for (const [entity, fields] of [
    ['exhibition', { venue: 'Hall 9' }],
    ['contact', { role: 'Owner' }],
  ]) {
    it(
      `brings back all that went with a deleted ${entity} whose edit was later, when the ${first} syncs first`,
      story(async (scene) => {
        const id = (await sharedShow(scene))[`${entity}Id`];
        await scene.phone.remove(entity, id);
        await scene.time.advance(5000);
        await scene.laptop.edit(entity, id, fields);
        await syncBoth(scene);
        assert.deepEqual([countsOn(scene.phone), countsOn(scene.laptop)], [WHOLE, WHOLE]);
        assert.deepEqual([overruledDeletes(scene.phone.records()).length, scene.phone.review().length], [1, 1]);
      }),
    );

    it(
      `offers all that went with a deleted ${entity} whose edit was earlier, when the ${first} syncs first`,
      story(async (scene) => {
        const { phone, laptop } = scene;
        const id = (await sharedShow(scene))[`${entity}Id`];
        await laptop.edit(entity, id, fields);
        await scene.time.advance(5000);
        await phone.remove(entity, id);
        await syncBoth(scene);
        await phone.account.save(bringingBack(phone.records(), disputesOn(phone)[0]));
        assert.deepEqual(countsOn(phone), WHOLE);
        await scene.syncAll();
        assert.deepEqual([countsOn(laptop), laptop.review()], [WHOLE, []]);
        assertHolds(laptop.get(id), fields);
      }),
    );
  }

  it(
    `names a deleted contact that gained a meeting and a link, and brings them back, when the ${first} syncs first`,
    story(async (scene) => {
      const { phone, laptop } = scene;
      const { contactId, exhibitionId } = await sharedShow(scene);
      await phone.remove('contact', contactId);
      await laptop.add('meeting', { contactId, discussion: 'came late' });
      await laptop.account.save([linkEdit(contactId, await laptop.add('product', { exhibitionId, name: 'Shade' }))]);
      await syncBoth(scene);
      const [dispute, ...others] = disputesOn(phone);
      assert.deepEqual([dispute.fields.name, dispute.orphans.length, others], ['Inês', 2, []]);
      await phone.account.save(bringingBack(phone.records(), dispute));
      await scene.syncAll();
      assert.deepEqual([countsOn(laptop), laptop.review()], [[1, 1, 2, 1, 2, 2], []]);
    }),
  );
}

it(
  'does not double an open action that outlived its show, when the show comes back',
  story(async (scene) => {
    const { phone, laptop, time, syncAll } = scene;
    const { exhibitionId, contactId } = await sharedShow(scene);
    await phone.add('meeting', { exhibitionId, contactId, nextAction: 'Chase' });
    await syncAll();
    const removals = removingWithDependents(phone.records(), 'exhibition', phone.records().exhibition.get(exhibitionId));
    await phone.account.save([...removals, ...keepOpenActions(removals)]);
    await time.advance(5000);
    await laptop.edit('exhibition', exhibitionId, { venue: 'Hall 9' });
    await syncAll();
    const actions = [...phone.records().meeting.values()].map(({ nextAction }) => nextAction);
    assert.deepEqual(actions, [null, null, 'Chase']);
  }),
);

it(
  'leaves deleted what was deleted on its own, before or after',
  story(async (scene) => {
    const { phone, laptop, time, syncAll } = scene;
    const { exhibitionId, exhibitorId, productId } = await sharedShow(scene);
    await phone.remove('exhibitor', exhibitorId);
    await time.advance(5000);
    await phone.remove('exhibition', exhibitionId);
    await time.advance(5000);
    await laptop.edit('exhibition', exhibitionId, { venue: 'Hall 9' });
    await syncAll();
    await phone.remove('product', productId);
    await syncAll();
    assert.deepEqual(countsOn(laptop), [1, 0, 0, 1, 1, 0]);
  }),
);

it(
  'keeps what went with a show while the edit that overrules its delete waits for room in the plan',
  story(
    async (scene) => {
      const { phone, laptop, time, backend, syncAll } = scene;
      const { exhibitionId } = await sharedShow(scene);
      await phone.remove('exhibition', exhibitionId);
      await phone.add('exhibition', FAIR);
      await time.advance(5000);
      await laptop.edit('exhibition', exhibitionId, { venue: 'Hall 9' });
      await syncAll();
      assert.deepEqual(laptop.statuses(), ['exhibition over_limit']);
      await backend.setPlan(EMAIL, 'paid');
      await syncAll();
      assert.deepEqual(countsOn(phone), [2, 1, 1, 1, 1, 1]);
    },
    { plan: 'free' },
  ),
);

it(
  'erases a delete that nobody disputes, and one that is let stand',
  story(async (scene) => {
    const { phone, laptop, syncAll } = scene;
    const { contactId, productId } = await sharedShow(scene);
    await phone.remove('product', productId);
    await phone.remove('contact', contactId);
    await laptop.add('meeting', { contactId, discussion: 'came late' });
    await syncAll();
    assert.doesNotMatch(await everythingStored(scene), /Lamp\\?"/);
    await phone.account.save(leavingDeleted(phone.records(), disputesOn(phone)[0]));
    await syncAll();
    assert.doesNotMatch(await everythingStored(scene), /Inês|at the booth|came late/);
  }),
);

it(
  'holds nothing once the rest of a delete has arrived, after its first part looked disputed',
  story(async (scene) => {
    const { phone, laptop, syncAll } = scene;
    const { contactId } = await sharedShow(scene);
    await phone.remove('contact', contactId);
    phone.exec("UPDATE pending_changes SET status = 'rejected' WHERE entity != 'contact'");
    await syncAll();
    assert.equal(disputesOn(laptop).length, 1);
    phone.exec("UPDATE pending_changes SET status = 'queued'");
    await syncAll();
    assert.doesNotMatch(await everythingStored(scene), /Inês|at the booth/);
  }),
);

/** The device's sync gets this many answers. Its next request arrives, and is not answered. */
async function syncUntilCut(device, answers) {
  let sent = 0;
  device.link = async (config, send) => {
    const answer = sent <= answers && (await send(config));
    return sent++ < answers ? answer : timeOut();
  };
  await device.engine.syncNow();
  device.link = null;
}

for (const editsAgain of [false, true]) {
  it(
    `brings back the children of a show that was kept before its editor’s sync had ended${editsAgain ? ', and edited again' : ''}`,
    story(async (scene) => {
      const { phone, laptop, time, syncAll } = scene;
      const { exhibitionId } = await sharedShow(scene);
      await phone.remove('exhibition', exhibitionId);
      await phone.sync();
      await time.advance(5000);
      await laptop.edit('exhibition', exhibitionId, { venue: 'Hall 9' });
      await syncUntilCut(laptop, 0);
      await phone.sync();
      await phone.account.save(keeping(overruledDeletes(phone.records())[0].version));
      await phone.sync();
      if (editsAgain) await laptop.edit('exhibition', exhibitionId, { city: 'Milan' });
      await syncAll();
      assert.deepEqual([countsOn(phone), overruledDeletes(phone.records()), phone.review()], [WHOLE, [], []]);
    }),
  );
}

it(
  'brings back the children of a show that was brought back before its editor’s sync had ended',
  story(async (scene) => {
    const { phone, laptop, time, syncAll } = scene;
    const { exhibitionId } = await sharedShow(scene);
    await laptop.edit('exhibition', exhibitionId, { venue: 'Hall 9' });
    await time.advance(5000);
    await phone.remove('exhibition', exhibitionId);
    await phone.sync();
    await syncUntilCut(laptop, 1);
    await phone.sync();
    await phone.account.save(bringingBack(phone.records(), disputesOn(phone)[0]));
    await phone.sync();
    assert.equal(phone.count('exhibitor'), 0);
    await syncAll();
    assert.deepEqual([countsOn(phone), phone.review()], [WHOLE, []]);
  }),
);

const DRAFT_KEY = 'ExhibitionEdit';
const FORMS = {
  'an open form': ({ drafts }, { id }) => drafts.noteOpenForm([id]),
  async 'a draft'({ drafts }, original) {
    await drafts.write(DRAFT_KEY, { parts: { exhibition: { id: original.id, original, typed: { venue: 'Hall 9' } } } });
    return () => drafts.remove(DRAFT_KEY);
  },
};

for (const [form, open] of Object.entries(FORMS)) {
  for (const isSaved of [true, false]) {
    it(
      `keeps what went with a show under ${form}, which is ${isSaved ? 'saved' : 'given up'}`,
      story(async (scene) => {
        const { phone, laptop, time, syncAll } = scene;
        const { exhibitionId } = await sharedShow(scene);
        const original = laptop.records().exhibition.get(exhibitionId);
        const close = await open(laptop.account, original);
        await phone.remove('exhibition', exhibitionId);
        await syncAll();
        await time.advance(5000);
        if (isSaved) await laptop.edit('exhibition', exhibitionId, { venue: 'Hall 9' }, original);
        await close();
        await syncAll(laptop, phone);
        if (isSaved) assert.deepEqual([countsOn(phone), phone.review()], [WHOLE, []]);
        else assert.doesNotMatch(await everythingStored(scene), /Lamp|at the booth/);
      }),
    );
  }
}

for (const ending of ['overruled', 'brought back', 'let stand']) {
  it(
    `treats a note in Review like its record, when the delete of their show is ${ending}`,
    story(async (scene) => {
      const { phone, laptop, time, syncAll } = scene;
      const { exhibitionId, exhibitorId } = await sharedShow(scene);
      await phone.edit('exhibitor', exhibitorId, { notes: 'loser' });
      await time.advance(2000);
      await laptop.edit('exhibitor', exhibitorId, { notes: 'winner' });
      await syncAll();
      await phone.remove('exhibition', exhibitionId);
      await phone.sync();
      await time.advance(5000);
      if (ending === 'overruled') await laptop.edit('exhibition', exhibitionId, { venue: 'Hall 9' });
      else await laptop.add('product', { exhibitionId, name: 'Shade' });
      await syncAll(laptop, phone);
      const settle = { 'brought back': bringingBack, 'let stand': leavingDeleted }[ending];
      if (settle) await phone.account.save(settle(phone.records(), disputesOn(phone)[0]));
      await syncAll();
      if (ending === 'let stand') assert.doesNotMatch(await everythingStored(scene), /loser|winner/);
      else assert.deepEqual(laptop.notesInReview().filter(Boolean), ['loser']);
    }),
  );
}

for (const ending of ['sent', 'given up']) {
  it(
    `holds a deleted contact for a meeting that is over the limit, until that is ${ending}`,
    story(async (scene) => {
      const { phone, laptop, time, backend, syncAll } = scene;
      const { contactId } = await sharedShow(scene);
      await phone.remove('contact', contactId);
      await phone.sync();
      await time.advance(5000);
      // The free plan has room for one show, which the laptop learns too late.
      await backend.setPlan(EMAIL, 'free');
      const exhibitionId = await laptop.add('exhibition', FAIR);
      await laptop.add('meeting', { contactId, exhibitionId, discussion: 'came late' });
      await syncAll(laptop, phone);
      assert.deepEqual(laptop.statuses(), ['exhibition over_limit', 'meeting over_limit']);
      for (const device of [phone, laptop]) assert.equal(disputesOn(device)[0].fields.name, 'Inês');

      if (ending === 'sent') await backend.setPlan(EMAIL, 'paid');
      else await laptop.remove('exhibition', exhibitionId);
      await syncAll(laptop, phone);
      if (ending === 'given up') return assert.doesNotMatch(await everythingStored(scene), /Inês|at the booth/);
      assert.ok(phone.review().every(({ heldBy }) => !heldBy));
      await phone.account.save(bringingBack(phone.records(), disputesOn(phone)[0]));
      assert.deepEqual(countsOn(phone), [2, 1, 1, 1, 2, 1]);
    }),
  );
}
