// What one account may store.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { sql } from 'kysely';
import { MOST_OVERDRAFT_BYTES } from '../../server/services/quota.js';
import { assertRefused, onEachDatabase, signUp } from '../support/backends.js';
import { edit, minute, pullAll, removal, statusesOf, upsert } from '../support/changes.js';

const QUOTA = 100_000;
const longNote = () => upsert('contact', { name: 'Sample Person', notes: '灯'.repeat(6000) });
const longNotes = (count) => Array.from({ length: count }, longNote);

onEachDatabase(
  'The storage quota',
  (backend) => {
    /** What the account is said to hold, which must be what its rows hold. */
    async function bytesOf({ user }) {
      const { rows } = await sql`select sum(bytes + length(settled) + length(edits)) as total
        from records where account_id = ${user.id}`.execute(backend.database.query);
      assert.equal((await backend.services.accounts.find(user.email)).stored_bytes, rows[0].total);
      return rows[0].total;
    }

    it('refuses growth past it with its own reason, and takes the same change once there is room', async () => {
      const owner = await signUp(backend);
      const changes = longNotes(6).map((change) => ({ ...change, seq: 1 }));
      const deviceId = randomUUID();
      const answer = await owner.push(changes, { deviceId });
      assertRefused(answer, 409, 'over_limit');
      assert.deepEqual(statusesOf(answer), [...Array(5).fill('applied'), 'over_limit']);
      for (const { message } of [answer.data, answer.data.results[5]]) assert.match(message, /filled its 0.1 MB/);
      assert.ok((await bytesOf(owner)) <= QUOTA);
      assert.deepEqual(statusesOf(await owner.push([removal(changes[0]), changes[5]], { deviceId })), ['applied', 'applied']);
      await bytesOf(owner);
    });

    it('counts the losers of conflicts, and what a losing change notes on its record', async () => {
      const owner = await signUp(backend);
      const person = { ...longNote(), updatedAt: minute(5) };
      await owner.push([person]);
      const before = await bytesOf(owner);
      await owner.push([edit(person, { role: 'Late' }, { seq: 1 })], { deviceId: randomUUID() });
      assert.ok((await bytesOf(owner)) > before);
      const losers = Array.from({ length: 9 }, (_, index) => edit(person, { role: `Role ${index}` }, { baseUpdatedAt: null }));
      assert.equal(statusesOf(await owner.push(losers)).at(-1), 'over_limit');
      assert.ok((await bytesOf(owner)) <= QUOTA);
    });

    it('lets an account that is above it keep, shorten and delete what it has, but not grow for ever by deletes', async () => {
      const owner = await signUp(backend);
      const people = longNotes(20);
      await backend.services.accounts.setPlan(owner.user.email, 'paid');
      await owner.push(people);
      await backend.services.accounts.setPlan(owner.user.email, 'free');
      assert.equal((await pullAll(owner)).records.length, 20);
      const changes = [
        edit(people[0], { role: 'Longer' }),
        edit(people[1], { notes: 'Shorter' }),
        edit(people[2], { name: 'Simple Person' }),
        removal(people[3], { baseUpdatedAt: null }),
        removal(longNote()),
      ];
      assert.deepEqual(statusesOf(await owner.push(changes)), ['over_limit', 'applied', 'applied', 'applied', 'applied']);

      const before = await bytesOf(owner);
      const neverStored = () => removal({ entity: 'meeting', entityId: randomUUID() });
      for (let round = 0; round < 16; round++) await owner.push(Array.from({ length: 1000 }, neverStored));
      assert.ok((await bytesOf(owner)) <= before + MOST_OVERDRAFT_BYTES);
      assert.deepEqual(statusesOf(await owner.push([removal(people[4])])), ['applied']);
    });

    it('keeps only the latest 100,000 commits', async () => {
      const owner = await signUp(backend);
      const { cursor: oldest } = (await owner.pull()).data;
      await sql`with recursive heads(head) as (select 1 union all select head + 1 from heads where head < 100999)
        insert into commits select ${owner.user.id}, head, 'abcdefgh' from heads`.execute(backend.database.query);
      await backend.database.query.updateTable('accounts').set({ head: 100_999 }).where('id', '=', owner.user.id).execute();
      await owner.push([longNote()]);
      for (const since of [oldest, '1000.abcdefgh']) assertRefused(await owner.pull({ since }), 410, 'cursor_unknown');
      assert.equal((await owner.pull({ since: '1001.abcdefgh' })).data.records.length, 1);
    });
  },
  { FREE_QUOTA_MB: '0.1' },
);
