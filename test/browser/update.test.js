// A new release of the web app meets a browser that holds the old one.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { appendFile, cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { it } from 'node:test';
import { filesAt, ROOT } from '../../scripts/lib/tools.js';
import { writeServiceWorker } from '../../scripts/lib/webRelease.js';
import { HASHED_NAME } from '../../server/middleware/webApp.js';
import { firstVisit, typeContact, untilWorker } from './offlineCopy.js';

const releaseOf = (page) => page.evaluate(() => window.release ?? 'old');
// A browser may let the old worker finish and go idle first, which takes it up to five minutes.
const untilNewRelease = (page) => page.waitForFunction(() => window.release === 'new', null, { timeout: 330_000 });
const hashesIn = (names) => [...new Set(names.map((name) => HASHED_NAME.exec(name)?.[0].slice(1, -1)))].filter(Boolean);

/** The build again with every hashed file under another name, so that neither release can run on the other's files. */
async function makeNewRelease(t) {
  const folder = await mkdtemp(join(tmpdir(), 'trade-show-release-'));
  t.after(() => rm(folder, { recursive: true }));
  await cp(join(ROOT, 'dist'), folder, { recursive: true, filter: (file) => !/(\.gz|\.br|sw\.js)$/.test(file) });
  const oldHashes = new RegExp(hashesIn(filesAt(folder).map((file) => basename(file))).join('|'), 'g');
  const renamed = (text) => text.replace(oldHashes, (hash) => createHash('md5').update(hash).digest('hex'));
  for (const file of filesAt(folder)) {
    if (/\.(js|html)$/.test(file)) await writeFile(file, renamed(await readFile(file, 'utf8')));
    if (file.endsWith('.js')) await appendFile(file, "\nglobalThis.release = 'new';");
    await rename(file, join(dirname(file), renamed(basename(file))));
  }
  await writeServiceWorker(folder);
  return folder;
}

async function download(world, device, webDir) {
  await world.server.restart({ WEB_DIR: webDir });
  await device.foreground();
  await untilWorker(device.page, ({ waiting }) => waiting);
}

it('takes over at the next start, with no network, and keeps the queue and a draft', async (t) => {
  const { world, account, device } = await firstVisit(t);
  await download(world, device, await makeNewRelease(t));
  await world.server.kill();

  await typeContact(device, 'Queued Person');
  await device.tap('Save');
  await device.seeBadge('2 pending');
  await device.tap('Add contact');
  await device.fill({ Name: 'Half Typed' });
  await device.foreground();
  await device.openTab('Exhibitions');
  await device.see('Unsaved contact: Half Typed');
  assert.equal(await releaseOf(device.page), 'old');

  await device.page.reload({ waitUntil: 'commit' });
  await untilNewRelease(device.page);
  await device.seeBadge('2 pending');
  await device.tap('Continue');
  assert.equal(await device.field('Name').inputValue(), 'Half Typed');

  await world.server.restart();
  await device.foreground();
  await device.seeBadge('Synced');
  assert.equal((await account.stored('contact'))[0].name, 'Queued Person');
});

it('leaves the tab in use alone, and gives the new release to the tab that waited', async (t) => {
  const { world, device } = await firstVisit(t);
  await download(world, device, await makeNewRelease(t));
  await typeContact(device, 'Undisturbed');

  const page = await device.context.newPage();
  await page.goto(world.server.url);
  const second = world.actionsOn(page);
  await second.see('The app is open in another tab');
  assert.equal(await releaseOf(device.page), 'old');
  await device.tap('Save');
  await device.see('Undisturbed');

  await device.page.close();
  await untilNewRelease(page);
  await second.see('1 contact');
});

it("stays whole on the old release if a download meets another release's file", async (t) => {
  const { world, device } = await firstVisit(t);
  const mixed = await makeNewRelease(t);
  await cp(join(ROOT, 'dist', 'index.html'), join(mixed, 'index.html'));
  await world.server.restart({ WEB_DIR: mixed });
  const outcome = await device.page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.getRegistration()).update();
    await new Promise((resolve) => installing.addEventListener('statechange', resolve));
    return installing.state;
  });
  assert.equal(outcome, 'redundant');

  await world.server.kill();
  await device.page.reload();
  await device.see('Lighting Fair');
  assert.equal(await releaseOf(device.page), 'old');
});
