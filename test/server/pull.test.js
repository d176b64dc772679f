import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { assertRefused, onEachBackend, signUp } from '../support/backends.js';
import { contact, contacts, edit, minute, namesIn, pullAll, removal, statusesOf, upsert } from '../support/changes.js';

const idsOf = (records) => records.map(({ entityId }) => entityId);

onEachBackend(
  'Pull',
  (backend) => {
    it('gives what changed since a cursor, in the order of commits and not of stamps', async () => {
      const { push, pull } = await signUp(backend);
      const empty = (await pull({ since: '' })).data;
      assert.deepEqual([empty.records, empty.hasMore, empty.plan], [[], false, 'paid']);
      const first = contact('First', { updatedAt: minute(9) });
      const { head } = (await push([first])).data;
      await push([contact('Second')]);
      assert.deepEqual(namesIn(await pull({ since: empty.cursor })), ['First', 'Second']);
      assert.deepEqual(namesIn(await pull({ since: head, seen: empty.cursor })), ['Second']);
      await push([edit(first, { name: 'Edited' }, { updatedAt: minute(10) })]);
      assert.deepEqual(namesIn(await pull({ since: head })), ['Second', 'Edited']);
    });

    it('gives a deleted record without its payload', async () => {
      const { push, pull } = await signUp(backend);
      const person = contact();
      await push([person]);
      await push([removal(person)]);
      assert.deepEqual((await pull()).data.records, [
        { entity: 'contact', entityId: person.entityId, updatedAt: minute(2), deleted: true },
      ]);
    });

    it('bounds a page at about 1 MB, which maxBytes cannot raise', async () => {
      const owner = await signUp(backend);
      const long = Array.from({ length: 40 }, () => upsert('contact', { name: 'Long', notes: '灯'.repeat(20_000) }));
      await owner.push(long);
      const { pages, records } = await pullAll(owner, { maxBytes: 1e9 });
      assert.equal(pages.length, 3);
      for (const page of pages) assert.ok(Buffer.byteLength(JSON.stringify(page)) < 1_010_000);
      assert.deepEqual(idsOf(records), idsOf(long));
    });

    it('gives at least one record, however small maxBytes is', async () => {
      const owner = await signUp(backend);
      await owner.push(contacts(3).map((person) => removal(person)));
      assert.deepEqual(
        (await pullAll(owner, { maxBytes: 1 })).pages.map(({ records }) => records.length),
        [1, 1, 1],
      );
      for (const maxBytes of ['lots', 0, -1, 1.5]) assertRefused(await owner.pull({ maxBytes }), 400, 'invalid');
    });

    it("misses nothing that changes after a push's partial page", async () => {
      const owner = await signUp(backend);
      const people = contacts(3);
      await owner.push(people);
      const first = await owner.push([contact('Own')], { since: null, maxBytes: 1 });
      assert.deepEqual([namesIn(first), first.data.hasMore], [['Person 0'], true]);
      await owner.push([edit(people[0], { name: 'Edited' })]);
      assert.deepEqual(namesIn(await owner.pull({ since: first.data.cursor })), ['Person 1', 'Person 2', 'Own', 'Edited']);
    });

    it('refuses a cursor that it did not give out, and applies nothing', async () => {
      const { push, pull } = await signUp(backend);
      const { head } = (await push([contact('Kept')])).data;
      const mark = head.split('.')[1];
      for (const cursor of [
        'nonsense',
        minute(0),
        '1.AAAAAAAA',
        `0.${mark}`,
        `2.${mark}`,
        `${head}.2`,
        `${'9'.repeat(40)}.${mark}`,
        "1'; --\0",
        7,
      ]) {
        assertRefused(await pull({ since: cursor }), 410, 'cursor_unknown');
        assertRefused(await pull({ since: head, seen: cursor }), 410, 'cursor_unknown');
        assertRefused(await push([contact()], { since: cursor }), 410, 'cursor_unknown');
        assertRefused(await push([contact()], { seen: cursor }), 410, 'cursor_unknown');
      }
      assert.deepEqual(namesIn(await pull()), ['Kept']);
    });

    it('takes 1,000 changes that all conflict, and refuses 1,001', async () => {
      const owner = await signUp(backend);
      const people = contacts(1000);
      assertRefused(await owner.push([...people, contact()]), 413, 'too_large');
      await owner.push(people, { deviceId: randomUUID() });
      const answer = await owner.push(
        people.map((person) => edit(person, { role: 'Buyer' }, { baseUpdatedAt: null })),
        { deviceId: randomUUID() },
      );
      assert.deepEqual(new Set(statusesOf(answer)), new Set(['applied']));
      assert.equal((await pullAll(owner)).records.length, 2000);
    });
  },
  { defaultPlan: 'paid' },
);
