import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { workbook } from '../import/support.js';
import { firstVisit } from './offlineCopy.js';

async function chooseFile(device, name, content) {
  const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.tap('Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('an exhibitor list comes in offline, only once, reaches the server, and leaves as a shortlist', async (t) => {
  const { account, device } = await firstVisit(t);
  const list = workbook({
    List: [
      ['Spring Fair'],
      ['Exhibitor', 'Booth', 'Country'],
      ['=Lumo', { stored: 7, format: '000' }, '德国'],
      ['Lux', '3-1'],
      ['', 'B9'],
    ],
  });
  await device.setOffline(true);
  await device.openCard('Lighting Fair');
  await device.tap('Import');
  await chooseFile(device, 'list.pdf', '%PDF-1.7');
  await device.see(/This is a PDF/);
  await device.tap('Change');
  await chooseFile(device, 'list.xlsx', list);
  await device.see(/Row 5, not imported/);
  await device.assertAccessible();
  await device.tap('Import 2 exhibitors');
  await device.seeBadge('2 pending');

  await device.tap('Share these exhibitors');
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.tap('Share as CSV')]);
  assert.match(await readFile(await download.path(), 'utf8'), /^"'=Lumo","'007","Germany","Lighting Fair"/m);

  await device.tap('Import');
  await chooseFile(device, 'list.xlsx', list);
  await device.see('2 known');
  assert.ok(await device.button('Nothing to import').isDisabled());
  await device.setOffline(false);
  await device.seeBadge('Synced');
  assert.deepEqual((await account.stored('exhibitor')).map(({ booth }) => booth).sort(), ['007', '3-1']);
});

test('pasted rows outlive a reload, and a large import can be cancelled', async (t) => {
  const { device } = await firstVisit(t);
  await device.openTab('Settings');
  await device.tap('Import');
  await device.fill({ Rows: 'Ada\tada@lumo.example' });
  await device.openTab('Exhibitions');
  await device.see('Unsaved import');
  await device.page.reload();
  await device.tap('Continue');
  assert.equal(await device.field('Rows').inputValue(), 'Ada\tada@lumo.example');

  await chooseFile(
    device,
    'many.csv',
    ['Name', ...Array.from({ length: 20_000 }, (_none, index) => `Visitor ${index}`)].join('\n'),
  );
  await device.tap('Import 20,000 contacts');
  await device.tap('Cancel');
  await device.button('Import 20,000 contacts').waitFor();
  await device.page.reload();
  await device.seeBadge('Synced');
});
