import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { sql } from 'kysely';
import { onEachDatabase, signUp } from '../support/backends.js';
import { newContacts, openDevice } from './support/device.js';

const IS_WRITING = {
  async SQLite({ database }) {
    await sql`pragma busy_timeout = 0`.execute(database.query);
    return database.write(async () => false).catch((error) => (error.code === 'SQLITE_BUSY' ? true : Promise.reject(error)));
  },
  async PostgreSQL({ database }) {
    const writers = sql`select 1 from pg_stat_activity where datname = current_database() and backend_type = 'client backend' and backend_xid is not null`;
    return (await writers.execute(database.query)).rows.length > 0;
  },
};

onEachDatabase(
  'kill -9 on the server',
  (backend, kind) => {
    it('loses and doubles nothing when it strikes inside and after the transaction of a push', async () => {
      const session = await signUp(backend);
      const phone = await openDevice(backend.url, session);
      let interrupted = 0;

      for (const moment of ['inside', 'after', 'inside', 'after']) {
        await phone.save(newContacts(1200, { notes: 'Asked for samples. '.repeat(20) }));
        let isOver = false;
        const syncing = phone.sync().finally(() => (isOver = true));
        const until = async (isWriting) => {
          while (!isOver && (await IS_WRITING[kind](backend)) !== isWriting) await wait(1);
        };
        await until(true);
        if (moment === 'after') await until(false);
        await backend.server.kill('SIGKILL');
        if ((await syncing).error) interrupted++;
        await backend.server.restart();

        const witness = await openDevice(backend.url, session);
        assert.equal((await witness.sync()).error, null);
        const safe = new Set([...witness.idsOf('contact'), ...phone.pendingIds()]);
        assert.deepEqual([...safe].sort(), phone.idsOf('contact'));
      }
      assert.ok(interrupted > 0, 'a kill must land in mid-push');

      const laptop = await openDevice(backend.url, session);
      await phone.sync();
      await laptop.sync();
      assert.deepEqual([phone.pendingIds(), laptop.idsOf('replacedVersion'), laptop.idsOf('contact').length], [[], [], 4800]);
    });
  },
  { DEFAULT_PLAN: 'paid' },
);
