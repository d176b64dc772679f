// The installed package does the main job, with nothing of the checkout.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { it } from 'node:test';
import { filesAt } from '../../scripts/lib/tools.js';
import { LAPTOP, openWorld } from '../browser/harness.js';
import { typeContact, untilWorker } from '../browser/offlineCopy.js';
import { PASSWORD } from '../support/seeding.js';
import { envWith } from '../support/serverProcess.js';
import { installFromGit, installFromTarball } from './installing.js';

const email = 'buyer@fair.example';

async function doMainJob(world) {
  const phone = await world.signedIn({ email });
  await phone.tap('Add');
  await phone.fill({ Name: 'Lighting Fair' });
  await phone.tap('Save');
  await phone.see('0 contacts');
  await phone.seeBadge('Synced');
  await untilWorker(phone.page, () => navigator.serviceWorker.controller);
  await world.server.kill();
  await phone.page.reload();
  await typeContact(phone, 'Mei Lin');
  await phone.fill({ 'Next action': 'Ask for a quote' });
  await phone.tap('Save');
  await phone.seeBadge('2 pending');
  await world.server.restart();
  await phone.foreground();
  await phone.seeBadge('Synced');

  const laptop = await world.signedIn({ email }, LAPTOP);
  await laptop.openTab('Follow-ups');
  await laptop.see('Ask for a quote');
}

for (const [source, install] of Object.entries({ 'npm pack': installFromTarball, 'a git address': installFromGit })) {
  it(`installed from ${source}, it does the main job and keeps its data in the user's folder`, async (t) => {
    const home = await mkdtemp(join(tmpdir(), 'trade-show-package-'));
    const { command, installedIn } = await install(home);
    const installedFiles = filesAt(installedIn);
    const settings = { DATA_DIR: '', HOME: home, XDG_DATA_HOME: '' };
    const world = await openWorld(t, settings, [command]);
    t.after(() => rm(home, { recursive: true }));

    execFileSync(command, ['create-account', email], { env: envWith(settings), cwd: home, input: PASSWORD });
    await doMainJob(world);

    const [, dataFile] = /The data is kept in (.*)/.exec(world.server.output());
    assert.ok(dataFile.startsWith(home) && existsSync(dataFile));
    assert.deepEqual(filesAt(installedIn), installedFiles);
  });
}
