import assert from 'node:assert/strict';
import { test } from 'node:test';
import { show } from '../support/samples.js';
import { PASSWORD } from '../support/seeding.js';
import { openFirefox } from './firefox.js';
import { openWorld } from './harness.js';
import { untilWorker } from './offlineCopy.js';

test(
  'the main job in Firefox: capture with no server, start again without it, sync, and follow up',
  { timeout: 240_000 },
  async (t) => {
    const { server, createAccount } = await openWorld(t);
    const account = await createAccount();
    await account.seed([show()]);
    const { page, faults, see, tap, fill } = await openFirefox(t, server.url);
    await fill({ Email: account.email, Password: `${PASSWORD}\n` });
    await see('Sync status: Synced');
    await untilWorker(page, () => navigator.serviceWorker.controller);

    await server.kill();
    await tap('Canton Fair');
    await tap('Add exhibitor');
    await fill({ 'Company name': 'Minghui Lighting', Hall: '4.1', Booth: 'B12' });
    await tap('Save');
    await see('Sync status: 1 pending');
    await tap('Add contact');
    await fill({ Name: 'Inês Silva', 'Next action': 'Ask for a quote' });
    await tap('Save');
    await see('Sync status: 3 pending');
    await page.reload();
    await see('Sync status: 3 pending');

    await server.restart();
    await see('Sync status: Synced');
    assert.equal((await account.stored('exhibitor'))[0].booth, 'B12');

    await tap('Follow-ups');
    await tap('Inês Silva');
    await tap('Log contact');
    while ((await account.stored('contact'))[0].followUpState !== 'Contacted') await see('Sync status: Synced');
    assert.deepEqual(faults, []);
  },
);
