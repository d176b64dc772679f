import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApi } from '#services/api.js';
import { firstVisit, typeContact } from './offlineCopy.js';

async function removeAndSignOut(device) {
  await device.openTab('Settings');
  await device.tap('Sign out');
  await device.toggle('Remove my data from this device');
  await device.tap('Remove and sign out');
  await device.seeScreen('Sign In');
}

test('an offline sign-out says that it is not finished, also after a reload, and revokes its token on reconnecting', async (t) => {
  const { world, device } = await firstVisit(t);
  const { token } = await device.page.evaluate(() => JSON.parse(localStorage.getItem('session')));
  const asThatDevice = createApi({ server: world.server.url, token }).account;
  await typeContact(device, 'Half typed');
  await device.setOffline(true);
  await removeAndSignOut(device);
  await device.see('Signing out is not finished');
  assert.equal(await device.text(/draft/).count(), 0);
  await device.page.reload();
  await device.see('Signing out is not finished');
  await asThatDevice.me();

  await device.setOffline(false);
  await device.seeNo('Signing out is not finished');
  await assert.rejects(asThatDevice.me(), { code: 'unauthorized' });
  assert.deepEqual(await device.page.evaluate(() => Object.keys(localStorage)), ['preferences']);
});

test('no name reaches the browser’s history, by a title or an address', async (t) => {
  const { device } = await firstVisit(t);
  await typeContact(device, 'Wei Chen');
  await device.tap('Save');
  await device.openCard('Wei Chen');
  await device.seeScreen('Wei Chen');
  const { entries } = await (await device.context.newCDPSession(device.page)).send('Page.getNavigationHistory');
  const history = entries.map(({ title, url }) => `${title} ${url}`).join('\n');
  assert.match(history, /Contact · /);
  assert.doesNotMatch(history, /Chen|Lighting/);
});
