// The setting of a story: one account on the fake server, a phone and a laptop, in virtual time.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { removingWithDependents } from '#common/records/edits.js';
import { createApi } from '#services/api.js';
import { createFakeBackend } from '#test/support/fakeBackend.js';
import { createPhone, SERVER } from './phone.js';
import { createVirtualTime, settle } from './virtualTime.js';

export const EMAIL = 'buyer@lamps.example';
export const PASSWORD = 'a long password';
export const FAIR = { name: 'Lighting Fair', startDate: '2027-04-15', endDate: '2027-04-19' };
export const HOUR = 3_600_000;

export const timeOut = () => Promise.reject(Object.assign(new Error('No answer.'), { code: 'ECONNABORTED' }));
export const foreignPage = (status) => async (config) => ({ status, headers: {}, data: '<html>Hall Wi-Fi</html>', config });

function storyMoves(device, time) {
  const live = (entity) => device.rows().filter((row) => row.entity === entity && !row.deleted);
  return {
    async add(entity, fields) {
      const id = randomUUID();
      await device.edit(entity, id, fields);
      return id;
    },
    async addContacts(count, fields) {
      const edits = Array.from({ length: count }, (_, at) => ({
        entity: 'contact',
        id: randomUUID(),
        original: null,
        fields: { name: `Person ${at}`, ...fields },
      }));
      await device.account.save(edits);
      return edits.map(({ id }) => id);
    },
    /** Edits the record as it is now, or as it was when a form opened on the `original`. */
    edit: (entity, id, fields, original = device.get(id) ?? null) =>
      device.account.save([{ entity, id, fields, original, revives: true }]),
    remove(entity, id) {
      const records = device.records();
      return device.account.save(removingWithDependents(records, entity, records[entity].get(id)));
    },
    /** Syncs a moment later, and must succeed. */
    async sync() {
      await time.advance(10);
      assert.equal((await device.engine.syncNow()).error, null);
    },
    /** Starts a sync and stops its first answer on the way. Gives a function that lets the sync finish. */
    async syncUpToAnswer() {
      let release;
      device.link = async (config, send) => {
        device.link = null;
        const answer = await send(config);
        await new Promise((resolve) => (release = resolve));
        return answer;
      };
      const finished = device.engine.syncNow();
      await settle();
      return () => (release(), finished);
    },
    get: (id) => device.rows().find((row) => row.id === id && !row.deleted)?.payload,
    count: (entity) => live(entity).length,
    statuses: () => device.pending().map(({ entity, status }) => `${entity} ${status}`),
    /** The entries, but for those that only note a delete that was taken back. */
    review: () =>
      live('replacedVersion')
        .map(({ id, payload }) => ({ id, ...payload }))
        .filter(({ isHeld, payload }) => payload || !isHeld),
    notesInReview: () =>
      device
        .review()
        .map(({ payload }) => payload?.notes)
        .sort(),
  };
}

/** A device notes each of its `requests`, and apart from those its `waits`. Its `link(config, send)`, when set, stands between it and the server. */
export async function startStory(t, { plan = 'paid' } = {}) {
  const time = createVirtualTime();
  const backend = await createFakeBackend({ clock: time, defaultPlan: plan });
  const devices = [];
  t.after(() => (devices.forEach((device) => device.kill()), backend.close()));
  const { auth } = createApi({ server: SERVER, adapter: backend.adapter });
  const session = await auth.signUp({ email: EMAIL, password: PASSWORD });

  async function addDevice(options) {
    const [requests, waits] = [[], []];
    function adapter(config) {
      (config.params?.wait ? waits : requests).push({
        at: time.now(),
        url: config.url,
        text: config.data ?? '',
        ...config.params,
        ...JSON.parse(config.data ?? '{}'),
      });
      return device.link ? device.link(config, backend.adapter) : backend.adapter(config);
    }
    const device = await createPhone({ time, adapter, session, newId: randomUUID, ...options });
    devices.push(device);
    return Object.assign(device, { requests, waits }, storyMoves(device, time));
  }

  const [phone, laptop] = [await addDevice(), await addDevice()];
  return {
    time,
    backend,
    auth,
    session,
    phone,
    laptop,
    addDevice,
    /** Syncs the devices in this order, twice over. */
    async syncAll(...chosen) {
      const order = chosen.length ? chosen : [phone, laptop];
      for (const device of [...order, ...order]) await device.sync();
    },
    /** A contact that both devices hold. */
    async sharedContact(fields) {
      const id = await phone.add('contact', { name: 'Inês', notes: 'first', ...fields });
      await phone.sync();
      await laptop.sync();
      return id;
    },
    onServer: async (email = EMAIL) =>
      json(backend.services.exportAccount(await backend.services.accounts.find(email), () => {})),
  };
}

/** Gives a test its story. */
export const story = (tell, options) => async (t) => tell(await startStory(t, options), t);
