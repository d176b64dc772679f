// What a phone's browser does to the app's storage.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { LIMITS } from '#common/limits.js';
import { openArchive } from '../support/archive.js';
import { openWorld, PHONE } from './harness.js';
import { firstVisit, typeContact } from './offlineCopy.js';

const inWorker = ({ page }, work, value) => page.workers().at(-1).evaluate(work, value);

/** Each of the worker's file handles is really closed, just before it is next used for `method`. */
const closeHandles = (device, method) =>
  inWorker(
    device,
    (name) => {
      const { prototype } = globalThis.FileSystemSyncAccessHandle;
      const use = prototype[name];
      prototype[name] = function closeAndUse(...values) {
        this.close();
        return use.apply(this, values);
      };
    },
    method,
  );

/** The database's worker runs `code` first. */
const withWorkerThatStarts = (code) => ({
  ...PHONE,
  serviceWorkers: 'block',
  prepare: (context) =>
    context.route('**/worker-*.js', async (route) =>
      route.fulfill({ contentType: 'text/javascript', body: `${code};${await (await route.fetch()).text()}` }),
    ),
});

async function useUpQuota({ context, page }) {
  const { usage, origin } = await page.evaluate(async () => ({
    ...(await navigator.storage.estimate()),
    origin: location.origin,
  }));
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage });
}

test('a save goes through, with its form, when the file handles were closed under the app', async (t) => {
  const { account, device } = await firstVisit(t);
  await typeContact(device, 'Wei Chen');
  for (const [name, method] of Object.entries({ 'Wei Chen': 'read', 'Inês Silva': 'write' })) {
    await device.fill({ Name: name });
    await device.page.getByText('Unsaved contact').waitFor({ state: 'attached' });
    await closeHandles(device, method);
    await device.tap('Save');
    await device.page.getByRole('button', { name: new RegExp(`^${name}`) }).waitFor();
    await device.tap('Add contact');
  }
  await device.seeBadge('Synced');
  assert.equal((await account.stored('contact')).length, 2);
});

test('a commit that is cut off half way is taken back whole, and the form saves at the next tap', async (t) => {
  const { account, device } = await firstVisit(t);
  await typeContact(device, 'Wei Chen');
  await device.page.getByText('Unsaved contact').waitFor({ state: 'attached' });
  await device.setOffline(true);
  await inWorker(device, () => {
    const { prototype } = globalThis.FileSystemSyncAccessHandle;
    const { write } = prototype;
    let journal;
    let pagesLeft = 3;
    prototype.write = function writeSomePages(...values) {
      journal ??= this;
      if (this !== journal && pagesLeft-- === 0) this.close();
      return write.apply(this, values);
    };
  });
  await device.tap('Save');
  await device.see('Not saved');
  await device.tap('Save');
  await device.seeBadge('2 pending');
  await device.page.reload();
  await device.seeBadge('2 pending');
  await device.setOffline(false);
  await device.seeBadge('Synced');
  assert.equal((await account.stored('contact')).length, 1);
});

test('the database is the file in which expo-sqlite’s own worker kept it, up to release 1.0.1', async (t) => {
  const { device } = await firstVisit(t);
  const paths = await device.page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const files = await Array.fromAsync(folder.values(), (entry) => entry.getFile());
    return Promise.all(files.map(async (file) => (await file.slice(0, 512).text()).replaceAll('\0', '')));
  });
  assert.deepEqual(paths.filter(Boolean).sort(), ['/contacts.db', '/contacts.db-journal']);
});

test('with no quota left the app opens, shows, exports and uploads its queue, and says why a long note is not saved', async (t) => {
  const { world, account, device } = await firstVisit(t);
  await device.setOffline(true);
  await typeContact(device, 'Wei Chen');
  await device.tap('Save');
  await device.seeBadge('2 pending');
  await device.page.goto(`${world.server.url}/manifest.json`);
  await device.page.evaluate(() => navigator.locks.request('database', () => {}));
  await useUpQuota(device);

  await device.page.goto(world.server.url);
  await device.see('1 contact');
  await device.openTab('Settings');
  await device.tap('Export');
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.tap('Export anyway')]);
  assert.equal(openArchive(await readFile(await download.path())).rows[0].Name, 'Wei Chen');
  await device.setOffline(false);
  await device.seeBadge('Synced');
  assert.equal((await account.stored('contact')).length, 1);

  await device.openTab('Exhibitions');
  await typeContact(device, 'Too long');
  await device.fill({ Notes: 'x'.repeat(LIMITS.notesLength) });
  await device.tap('Save');
  await device.see('this device is out of storage');
});

test('a first start that was cut short after one file does not keep the app shut', async (t) => {
  const world = await openWorld(t);
  const device = await world.openDevice({ ...PHONE, path: '/manifest.json' });
  await device.page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
    await folder.getFileHandle('first', { create: true });
  });
  await device.page.goto(world.server.url);
  await device.signIn((await world.createAccount()).email);
  await device.see('Add your first show');
});

test('a private window is told the cause in plain words, and can try again', async (t) => {
  const world = await openWorld(t);
  // As Firefox refuses.
  const device = await world.openDevice(
    withWorkerThatStarts('navigator.storage.getDirectory = () => Promise.reject(new DOMException("Denied", "SecurityError"))'),
  );
  await device.see('Open the app in a normal window.');
  await device.assertAccessible();
  await device.context.unrouteAll();
  await device.tap('Try again');
  await device.see('Sign In');
});

test('the advice to install shows before the first capture, and only where storage may be erased', async (t) => {
  const world = await openWorld(t);
  const open = ({ standalone, isPersistent }) =>
    world.openDevice({
      ...PHONE,
      prepare: (context) =>
        context.addInitScript(
          `navigator.standalone = ${standalone}; navigator.storage.persist = navigator.storage.persisted = async () => ${isPersistent}`,
        ),
    });
  await (await open({ standalone: false, isPersistent: false })).see(/Safari erases.*Add to Home Screen/);
  await (await open({ isPersistent: false })).see('This browser may erase unsent work');
  for (const safe of [{ isPersistent: true }, { standalone: true, isPersistent: false }]) {
    const device = await open(safe);
    await device.tap('Forgot your password?');
    await device.see('Ask whoever runs this server');
    assert.equal(await device.text(/unsent work/).count(), 0);
  }
});

test('a browser that is too old is told which ones work', async (t) => {
  const world = await openWorld(t);
  const device = await world.openDevice({
    ...PHONE,
    prepare: (context) => context.addInitScript('delete StorageManager.prototype.getDirectory'),
  });
  await device.see(/too old.*Safari or iOS 16\.4/);
});
