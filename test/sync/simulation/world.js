// Three phones, one account and the real server logic, in virtual time.
import { createApi } from '#services/api.js';
import { createFakeBackend } from '#test/support/fakeBackend.js';
import { openDisk } from '../support/disk.js';
import { createPhone, SERVER } from '../support/phone.js';
import { createVirtualTime } from '../support/virtualTime.js';
import { createNetwork } from './network.js';
import { createRandom } from './random.js';

export const EMAIL = 'buyer@lamps.example';

/** Hashing a password and laying out databases would cost more than a schedule, so worlds share them, one at a time. */
async function createTemplate() {
  const time = createVirtualTime();
  const random = createRandom(0);
  const backend = await createFakeBackend({ clock: time, random: random.next });
  const session = await createApi({ server: SERVER, adapter: backend.adapter }).auth.signUp({
    email: EMAIL,
    password: 'long enough',
  });
  return { session, server: await backend.snapshot(), disks: { A: openDisk(), B: openDisk(), C: openDisk() } };
}
let sharedTemplate;

/** The oracles read every disk at every step, and most have not changed. A transaction may yet be rolled back. */
function untilWritten(disk, read) {
  let last;
  return () => {
    if (disk.database.inTransaction) return read();
    const [{ writes }] = disk.query('SELECT total_changes() AS writes');
    if (writes !== last?.writes) last = { writes, value: read() };
    return last.value;
  };
}

/** `onHealing(phone, change)` hears of each version in doubt that a phone sends. */
export async function createWorld(random, log, onHealing) {
  const template = await (sharedTemplate ??= createTemplate());
  const time = createVirtualTime();
  const backend = await createFakeBackend({ clock: time, random: random.next, from: template.server });
  const account = await backend.services.accounts.find(EMAIL);

  function serve(config) {
    if (!world.pageBytes) return backend.adapter(config);
    const maxBytes = world.pageBytes;
    return backend.adapter(
      config.url === '/sync/push'
        ? { ...config, data: JSON.stringify({ ...JSON.parse(config.data), maxBytes }) }
        : { ...config, params: { ...config.params, maxBytes } },
    );
  }

  const network = createNetwork({ random, serve, log });
  const phones = [];
  for (const [name, disk] of Object.entries(template.disks)) {
    const send = network.adapterFor(name);
    function adapter(config) {
      if (config.data?.includes('"lostSince"'))
        for (const change of JSON.parse(config.data).changes) if (change.lostSince) onHealing(phone, change);
      return send(config);
    }
    const phone = await createPhone({ time, adapter, session: template.session, newId: random.id, disk });
    phones.push(Object.assign(phone, { name, rows: untilWritten(disk, phone.rows) }));
  }

  const world = {
    time,
    backend,
    network,
    phones,
    /** Bounds the server's pages, when set. */
    pageBytes: null,
    async serverRows() {
      const { records } = await backend.services.sync.pull(account, {});
      return records.map(({ entity, entityId: id, payload = null, deleted, updatedAt }) => ({
        entity,
        id,
        payload,
        deleted,
        updatedAt,
      }));
    },
    async close() {
      for (const phone of phones) phone.restore();
      await backend.close();
    },
  };
  return world;
}
