// The web app as an installed app: with no network, in two tabs, and where it cannot run.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { filesAt, ROOT } from '../../scripts/lib/tools.js';
import { LAPTOP, openWorld, OTHER_HOST } from './harness.js';
import { firstVisit, PROFILE, typeContact } from './offlineCopy.js';

it('opens with no network in a browser that was closed with a change pending, and sends it later', async (t) => {
  const { world, account, device } = await firstVisit(t);
  await world.server.kill();
  await typeContact(device, 'Mei Lin');
  await device.tap('Save');
  await device.seeBadge('2 pending');
  await device.close();

  const reopened = await world.openDevice({ ...PROFILE, offline: true, path: '/exhibitions' });
  await reopened.seeBadge('2 pending');
  await reopened.openCard('Lighting Fair');
  await reopened.openTab('Contacts');
  await reopened.page.reload();
  await reopened.see('Mei Lin');
  const fonts = await reopened.page.evaluate(() => document.fonts.ready.then((all) => [...all].map(({ status }) => status)));
  assert.deepEqual(fonts, ['loaded']);
  // An icon that was cut from the font is drawn as a question mark.
  assert.equal(await reopened.page.getByText('?', { exact: true }).count(), 0);

  await world.server.restart();
  await reopened.setOffline(false);
  await reopened.seeBadge('Synced');
  assert.deepEqual(
    (await account.stored('contact')).map(({ name }) => name),
    ['Mei Lin'],
  );
});

it('keeps every file of the build after one visit, and leaves the API to the server', async (t) => {
  const { world, device } = await firstVisit(t);
  const built = filesAt('dist')
    .filter((file) => !/(\.gz|\.br|\.sources|sw\.js)$/.test(file))
    .map((file) => file.slice(`${ROOT}/dist`.length).replaceAll('\\', '/'));
  const kept = await device.page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => decodeURIComponent(new URL(url).pathname));
  });
  assert.ok(built.some((path) => path.endsWith('.wasm')));
  assert.deepEqual(kept.sort(), built.sort());
  assert.deepEqual(await (await device.page.goto(`${world.server.url}/health`)).json(), { status: 'ok' });
});

it('can be installed, and asks for storage that is never cleared', async (t) => {
  const { context, page, see } = await (await openWorld(t)).openDevice(LAPTOP);
  await context.addInitScript(() => (navigator.storage.persist = async () => (window.wasAsked = true)));
  await page.reload();
  await see('Sign In');
  assert.equal(await page.evaluate(() => window.wasAsked), true);
  assert.equal(await page.getByAltText('Loading').count(), 0);

  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  assert.equal(JSON.parse(data).display, 'standalone');
  assert.deepEqual((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors, []);
});

it('tells a second tab to wait, and gives it the data when the first closes', async (t) => {
  const { world, device } = await firstVisit(t);
  const page = await device.context.newPage();
  await page.goto(world.server.url);
  const second = world.actionsOn(page);
  await second.see('The app is open in another tab');
  await device.page.close();
  await second.see('Lighting Fair');
});

it('says that it needs HTTPS over plain HTTP on another host', async (t) => {
  const world = await openWorld(t);
  const device = await world.openDevice({ ...LAPTOP, path: '/health' });
  await device.page.goto(world.server.url.replace('127.0.0.1', OTHER_HOST));
  await device.see('This app needs HTTPS');
});
