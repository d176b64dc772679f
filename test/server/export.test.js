import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { ENTITY_NAMES } from '#common/records/entities.js';
import { exportData } from '#common/records/exportData.js';
import { readRecord } from '#common/records/reading.js';
import { createFair } from '../../server/demo/fair.js';
import { writeRecords } from '../../server/services/records.js';
import { assertRefused, onEachBackend, onEachDatabase, signUp } from '../support/backends.js';
import { contact, edit, exhibition, minute, pullAll, removal, upsert } from '../support/changes.js';

onEachBackend('Export', (backend) => {
  it("has an empty array for each entity of a new account, and nothing of another's", async () => {
    await (await signUp(backend)).push([contact()]);
    const { http, user } = await signUp(backend);
    assert.deepEqual((await http.get('/export')).data, {
      user,
      publicCard: null,
      ...Object.fromEntries(ENTITY_NAMES.map((name) => [name, []])),
    });
  });

  it('holds live records and replaced versions, with references to what is gone read as null', async () => {
    const { http, push } = await signUp(backend);
    const show = exhibition();
    const exhibitionId = show.entityId;
    const stand = upsert('exhibitor', { company: 'Lamps', exhibitionId });
    const person = upsert('contact', { name: 'Inês', exhibitionId, exhibitorId: stand.entityId });
    const lamp = upsert('product', {
      name: 'Lamp',
      exhibitionId,
      supplierExhibitorId: randomUUID(),
      price: '2.350',
      currency: 'USD',
    });
    const links = [lamp.entityId, randomUUID()].map((productId) =>
      upsert('contactProduct', { contactId: person.entityId, productId }),
    );
    await push([show, stand, person, lamp, ...links, removal(stand)], { deviceId: randomUUID() });
    await push([edit(person, { role: 'Buyer' }, { baseUpdatedAt: null })], { deviceId: randomUUID() });
    await http.put('/cards/me', { fields: { name: 'Dina' }, visibleKeys: ['name'], updatedAt: minute(0) });

    const { data } = await http.get('/export');
    assert.deepEqual(data.exhibitor, []);
    assert.deepEqual(
      data.contact.map((one) => [one.id, one.updatedAt, one.exhibitionId, one.exhibitorId]),
      [[person.entityId, minute(1), exhibitionId, null]],
    );
    assert.deepEqual([data.product[0].price, data.product[0].supplierExhibitorId], ['2.350', null]);
    assert.deepEqual(
      data.contactProduct.map(({ id }) => id),
      [links[0].entityId],
    );
    assert.deepEqual(
      data.replacedVersion.map(({ entityId }) => entityId),
      [person.entityId],
    );
    assert.deepEqual(data.publicCard.fields, { name: 'Dina' });
  });
});

onEachDatabase(
  'A streamed export',
  (backend) => {
    async function fairAccount() {
      const owner = await signUp(backend);
      const changes = createFair({ contacts: 500, today: '2027-04-15' }).map(({ entity, id, fields }) =>
        upsert(entity, fields, { entityId: id }),
      );
      for (let from = 0; from < changes.length; from += 1000) await owner.push(changes.slice(from, from + 1000));
      return { ...owner, changes };
    }

    it("is what the app would export, with a later release's entity and field", async () => {
      const owner = await fairAccount();
      await owner.push(owner.changes.filter((_, index) => index % 7 === 1).map((change) => removal(change)));
      const later = { entity: 'sampleOrder', entityId: randomUUID(), stamp: 1, payload: { size: '"L"\n灯' } };
      const { head } = (await owner.push([upsert('contact', { name: 'Inês', mood: { is: ['good'] } }), contact()])).data;
      await backend.database.write(async (transaction) => {
        const version = parseInt(head, 10);
        await transaction.deleteFrom('records').where('account_id', '=', owner.user.id).where('version', '=', version).execute();
        await writeRecords(transaction, owner.user, [{ ...later, version, writer: '', settled: {}, lineage: [] }]);
      });

      const byEntity = {};
      for (const { entity, entityId: id, updatedAt, payload } of (await pullAll(owner)).records)
        if (payload) (byEntity[entity] ??= []).push(readRecord(entity, { id, updatedAt, payload }));
      assert.equal(byEntity.sampleOrder.length, 1);
      assert.deepEqual((await owner.http.get('/export')).data, { user: owner.user, publicCard: null, ...exportData(byEntity) });
    });

    it('shows one moment, while the account keeps changing', async () => {
      const owner = await fairAccount();
      const people = owner.changes.filter(({ entity }) => entity === 'contact');
      const markEnds = (round) =>
        owner.push(
          [people[0], people[250], people.at(-1)].map((person) =>
            edit(person, { notes: `Round ${round}` }, { updatedAt: minute(round) }),
          ),
        );
      await markEnds(1);
      let exported;
      const exporting = owner.http.get('/export').then(({ data }) => (exported = data));
      for (let round = 2; !exported; round++) await markEnds(round);
      await exporting;
      const notes = exported.contact.flatMap((person) => person.notes ?? []);
      assert.deepEqual([exported.contact.length, notes.length, new Set(notes).size], [500, 3, 1]);
    });

    it('waits for readers that stall, of whom an account has two at most, and lets go when they hang up', async () => {
      const owner = await signUp(backend);
      // More than the sockets between the two can buffer.
      for (let round = 0; round < 4; round++)
        await owner.push(Array.from({ length: 300 }, () => upsert('contact', { name: 'Long', notes: 'n'.repeat(20_000) })));
      const stalled = [1, 2].map(() => get(`${backend.url}/export`, { headers: { Authorization: `Bearer ${owner.token}` } }));
      const answers = await Promise.all(stalled.map((request) => once(request, 'response')));
      assertRefused(await owner.http.get('/export'), 429, 'rate_limited');
      assert.equal((await (await signUp(backend)).http.get('/export')).status, 200);
      for (const [answer] of answers) answer.destroy();
      let answer;
      for (let tries = 0; tries < 100 && answer?.status !== 200; tries++)
        answer = await sleep(50).then(() => owner.http.get('/export'));
      assert.equal(answer.data.contact.length, 1200);
      assert.doesNotMatch(backend.server.output(), /failed/);
    });
  },
  { DEFAULT_PLAN: 'paid' },
);
