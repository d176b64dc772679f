import assert from 'node:assert/strict';
import { it } from 'node:test';
import { signUp, startRealBackend } from '../support/backends.js';
import { startServer } from '../support/serverProcess.js';
import { DATABASE_KINDS } from '../support/testDatabase.js';
import { newContacts, openDevice } from './support/device.js';

const WRITERS = 6;
const ROUNDS = 25;
const skip = !DATABASE_KINDS.includes('PostgreSQL') && 'needs PostgreSQL: npm run test:postgres';

const syncs = async (device) => assert.equal((await device.sync()).error, null);

it('lets a reader miss nothing while writers race through two servers on one PostgreSQL', { skip }, async (t) => {
  const backend = await startRealBackend('PostgreSQL', { DEFAULT_PLAN: 'paid' });
  const second = await startServer(backend.storage.env);
  t.after(() => second.stop().then(backend.close));
  const session = await signUp(backend);
  const open = (index) => openDevice([backend.url, second.url][index % 2], session);
  const [reader, ...writers] = await Promise.all(Array.from({ length: WRITERS + 1 }, (_, index) => open(index)));

  const [shared] = newContacts(1);
  const written = [shared.id];
  let isWriting = true;
  const writing = Promise.all(
    writers.map(async (writer, index) => {
      await writer.save([{ ...shared, fields: { name: 'Shared', notes: `writer ${index}` } }]);
      for (let round = 0; round < ROUNDS; round++) {
        const contacts = newContacts(1 + ((round + index) % 4) * 10);
        written.push(...contacts.map(({ id }) => id));
        await writer.save(contacts);
        await syncs(writer);
      }
    }),
  ).finally(() => (isWriting = false));

  // The reader only ever moves its cursor forward, so a commit that it passed over would stay missing.
  const reading = async () => {
    while (isWriting) await syncs(reader);
  };
  await Promise.all([writing, reading()]);

  for (const device of [reader, ...writers]) {
    await syncs(device);
    assert.deepEqual(device.idsOf('contact'), written.toSorted());
    const notes = device.column(
      "SELECT coalesce(payload ->> '$.notes', payload ->> '$.payload.notes') AS note FROM records WHERE note NOT NULL",
    );
    assert.deepEqual(
      notes.sort(),
      writers.map((_, index) => `writer ${index}`),
    );
  }
});
