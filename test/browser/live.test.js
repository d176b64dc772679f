// Two browsers stay in step through a proxy that keeps cutting, and half a download says so.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { openLink } from '../../bench/peers/link.js';
import { contact, show } from '../support/samples.js';
import { LAPTOP, openWorld, PHONE } from './harness.js';

/** A device that has loaded the app from a proxy, and so syncs through it. */
async function behindProxy(t, world, options) {
  const link = await openLink({ port: 0, target: Number(new URL(world.server.url).port) });
  t.after(link.close);
  const device = await world.openDevice({ ...options, serviceWorkers: 'block', path: '/health' });
  await device.page.goto(link.url);
  await device.see('Sign In');
  return Object.assign(device, { link });
}

it('shows each save on the other browser by itself, while all connections are reset every 1.5 s', async (t) => {
  const world = await openWorld(t);
  const account = await world.createAccount();
  await account.seed([show({ name: 'Lighting Fair' })]);
  const devices = [await behindProxy(t, world, PHONE), await behindProxy(t, world, LAPTOP)];
  for (const device of devices) {
    await device.signIn(account.email);
    await device.openCard('Lighting Fair');
    device.link.reshape({ roundTripMs: 100, bitsPerSecond: 400_000, cutEveryMs: 1500 });
  }

  for (const [turn, company] of ['Aurora', 'Bright', 'Corona', 'Dawn'].entries()) {
    const [writer, reader] = [devices[turn % 2], devices[(turn + 1) % 2]];
    await writer.tap('Add exhibitor');
    await writer.fill({ 'Company name': company });
    await writer.tap('Save');
    await reader.see(company);
    await writer.tap('Back');
  }
  for (const { link, seeBadge } of devices) {
    await seeBadge('Synced');
    assert.ok(link.cuts() > 0);
  }
});

it('says that a download is unfinished, also after a restart, and then finishes it', async (t) => {
  const world = await openWorld(t);
  const account = await world.createAccount();
  const fair = show({ name: 'Lighting Fair' });
  await account.seed([...Array.from({ length: 60 }, () => contact(fair, { notes: 'x'.repeat(20_000) })), fair]);
  const device = await world.openDevice({ ...PHONE, serviceWorkers: 'block' });
  await device.context.route(/\/sync\/pull.*since=/, (route) => route.abort('connectionreset'));
  await device.signIn(account.email);
  await device.seeBadge('Incomplete');
  await device.page.reload();
  await device.seeBadge('Incomplete');
  await device.see('This device has not finished downloading');
  await device.seeNo('Add your first show');
  await device.screenshot('download-unfinished');

  await device.context.unrouteAll();
  await device.foreground();
  await device.seeBadge('Synced');
  await device.see('Lighting Fair');
});
