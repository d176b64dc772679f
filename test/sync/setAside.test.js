import assert from 'node:assert/strict';
import { it } from 'node:test';
import { FAIR, foreignPage, story, timeOut } from './support/story.js';

const FREE = { plan: 'free' };

/** The phone ends up with a 26th contact and its meeting. Gives the laptop's 25. */
async function overfill({ phone, laptop }) {
  const ids = await laptop.addContacts(25);
  await laptop.sync();
  await phone.add('meeting', { contactId: await phone.add('contact', { name: 'One too many' }) });
  await phone.sync();
  return ids;
}

it(
  'sets an over-limit contact aside with its meetings, and lets the rest go on',
  story(async (scene) => {
    const { phone } = scene;
    const [other] = await overfill(scene);
    await phone.add('meeting', { contactId: phone.pending()[0].id });
    await phone.edit('contact', other, { notes: 'goes on' });
    await phone.sync();
    assert.deepEqual(phone.statuses(), ['contact over_limit', 'meeting over_limit', 'meeting over_limit']);
    const { contact, meeting } = await scene.onServer();
    assert.deepEqual([phone.count('contact'), contact.length, meeting.length], [26, 25, 0]);
    assert.equal(contact.find(({ id }) => id === other).notes, 'goes on');
  }, FREE),
);

const ROOM = {
  'the plan is upgraded': ({ backend, session }) => backend.setPlan(session.user.email, 'paid'),
  'another device deletes a contact': ({ laptop }, id) => laptop.remove('contact', id).then(laptop.sync),
  'this device deletes a contact': ({ phone }, id) => phone.remove('contact', id),
};
for (const [event, makeRoom] of Object.entries(ROOM)) {
  it(
    `sends what was over the limit, unprompted, once ${event}`,
    story(async (scene) => {
      const [id] = await overfill(scene);
      await scene.phone.engine.start();
      await makeRoom(scene, id);
      await scene.time.advance(60_000);
      assert.deepEqual([scene.phone.pending(), (await scene.onServer()).meeting.length], [[], 1]);
    }, FREE),
  );
}

it(
  "holds an over-limit show's exhibitors, products and meetings, but never its contacts",
  story(async ({ phone, laptop }) => {
    await laptop.add('exhibition', FAIR);
    await laptop.sync();
    const exhibitionId = await phone.add('exhibition', FAIR);
    await phone.add('exhibitor', { exhibitionId, company: 'Lamps' });
    await phone.add('product', { exhibitionId, name: 'Lamp' });
    await phone.add('meeting', { exhibitionId, contactId: await phone.add('contact', { exhibitionId, name: 'Inês' }) });
    await phone.sync();
    await laptop.sync();
    assert.deepEqual(
      phone.statuses(),
      ['exhibition', 'exhibitor', 'product', 'meeting'].map((entity) => `${entity} over_limit`),
    );
    assert.equal(laptop.count('contact'), 1);
  }, FREE),
);

it(
  'lets an account that dropped to free edit and delete everything, but not add',
  story(async ({ phone, backend, session, onServer }) => {
    const [edited, removed] = await phone.addContacts(30);
    await phone.sync();
    await backend.setPlan(session.user.email, 'free');
    await phone.sync();
    await phone.edit('contact', edited, { notes: 'still mine' });
    await phone.remove('contact', removed);
    await assert.rejects(phone.add('contact', { name: 'New' }), { code: 'over_limit' });
    await phone.sync();
    assert.deepEqual([phone.pending(), (await onServer()).contact.length], [[], 29]);
  }),
);

it(
  'ends a sync against a server that refuses what the plan seems to allow',
  story(async ({ phone, backend }) => {
    await phone.add('contact', { name: 'Inês' });
    backend.setFault('over_limit');
    await phone.sync();
    assert.deepEqual([phone.statuses(), phone.requests.length], [['contact over_limit'], 2]);
  }),
);

it(
  'keeps the reason of a full server, offers it one change a sync, and sends all once that is taken',
  story(async ({ phone, onServer }) => {
    let isFull = true;
    phone.link = async (config, send) => {
      if (!isFull || !config.data) return send(config);
      const { changes, ...push } = JSON.parse(config.data);
      const answer = await send({ ...config, data: JSON.stringify({ ...push, changes: [] }) });
      const results = changes.map(() => ({ status: 'over_limit', message: 'Full.' }));
      return { ...answer, data: JSON.stringify({ ...JSON.parse(answer.data), results }) };
    };
    const [contactId] = await phone.addContacts(30);
    await phone.add('meeting', { contactId });
    await phone.sync();
    await phone.sync();
    assert.deepEqual(
      new Set(phone.pending().map(({ status, lastError }) => `${status} ${lastError}`)),
      new Set(['over_limit Full.']),
    );
    isFull = false;
    await phone.sync();
    assert.deepEqual(
      phone.requests.flatMap(({ changes }) => changes?.length ?? []),
      [31, 1, 1, 1, 30],
    );
    assert.deepEqual([phone.pending(), (await onServer()).meeting.length], [[], 1]);
  }),
);

it(
  'sets a rejected change aside with its reason, and sends it once corrected',
  story(async ({ phone, onServer }) => {
    const [bad] = await phone.addContacts(3);
    // As an older app with looser rules would have stored it.
    phone.exec(`UPDATE records SET payload = json_set(payload, '$.emails', json('["no address"]')) WHERE id = '${bad}'`);
    await phone.sync();
    assert.deepEqual([phone.statuses(), (await onServer()).contact.length], [['contact rejected'], 2]);
    assert.match(phone.pending()[0].lastError, /^Emails: /);
    await phone.edit('contact', bad, { emails: ['ines@lamps.example'] });
    await phone.sync();
    assert.deepEqual([phone.pending(), (await onServer()).contact.length], [[], 3]);
  }),
);

const narrowLink = (refuse) => (config, send) => (config.data?.length > 6000 ? refuse(config) : send(config));

it(
  'halves its batches after a 413 until they pass',
  story(async ({ phone, time, onServer }) => {
    await phone.addContacts(100);
    phone.link = narrowLink(foreignPage(413));
    await phone.engine.start();
    await time.advance(600_000);
    const [first, second] = phone.requests.map(({ changes }) => changes?.length);
    assert.ok(first === 100 && second >= 45 && second <= 55, `${first} changes, then ${second}`);
    assert.deepEqual([phone.pending(), (await onServer()).contact.length], [[], 100]);
  }),
);

it(
  'shrinks a batch of purged deletes, which have no payload',
  story(async ({ phone, backend, time }) => {
    const backup = await backend.snapshot();
    const ids = await phone.addContacts(100);
    await phone.account.save(ids.map((id) => ({ entity: 'contact', id, original: phone.get(id), remove: true })));
    await phone.sync();
    await backend.restore(backup);
    phone.link = narrowLink(timeOut);
    await phone.engine.start();
    await time.advance(600_000);
    assert.deepEqual([phone.pending(), phone.status.error], [[], null]);
  }),
);

it(
  'sets aside one record that is too large by itself, and sends the rest',
  story(async ({ phone, onServer }) => {
    await phone.add('contact', { name: 'Long', notes: 'x'.repeat(10_000) });
    await phone.addContacts(3);
    phone.link = narrowLink(foreignPage(413));
    await phone.sync();
    assert.deepEqual([phone.statuses(), (await onServer()).contact.length], [['contact rejected'], 3]);
  }),
);

it(
  'splits a queue that is over the limits of one push',
  story(async ({ phone, laptop }) => {
    await phone.addContacts(1100);
    await phone.addContacts(450, { notes: 'x'.repeat(20_000) });
    await phone.sync();
    await laptop.sync();
    assert.ok(phone.requests.every(({ changes = [], text }) => changes.length <= 1000 && text.length < 1_200_000));
    assert.equal(laptop.count('contact'), 1550);
  }),
);
