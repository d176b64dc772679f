import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createFair } from '../../server/demo/fair.js';
import { daysFromNow } from '../support/samples.js';
import { seededRandom } from '../support/seeding.js';
import { LAPTOP, openWorld } from './harness.js';

const ROWS = 'button[aria-label*=", Booth "]';

async function openLargeShow(t, device) {
  const world = await openWorld(t);
  const account = await world.createAccount();
  const records = createFair({ contacts: 600, today: daysFromNow(0), random: seededRandom(5) });
  await account.seed(records);
  const phone = await world.signedIn(account, device);
  await phone.openCard('Guangzhou');
  return { phone, records };
}

test('a search typed faster than a slow phone draws it ends on the right rows', async (t) => {
  const { phone, records } = await openLargeShow(t);
  const { name, emails } = records.findLast(({ entity }) => entity === 'contact').fields;
  await phone.openTab('Contacts');
  const session = await phone.context.newCDPSession(phone.page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  // The first key widens one match to hundreds, and the second arrives at each stage of drawing them.
  for (let gapMs = 10; gapMs <= 150; gapMs += 10) {
    await phone.fill({ Search: emails[0] });
    await phone.see(name);
    await phone.page.waitForFunction(() => document.querySelectorAll('button[aria-label*=" · "]').length < 3);
    await phone.page.keyboard.press('Control+a');
    await Promise.all([phone.page.keyboard.press('s'), sleep(gapMs).then(() => phone.page.keyboard.press('a'))]);
    assert.equal(await phone.field('Search').inputValue(), 'sa');
  }
});

test('a list draws one screen of rows, and Tab or a scroll brings the rest', async (t) => {
  const { phone } = await openLargeShow(t);
  const rows = phone.page.locator(ROWS);
  await rows.first().focus();
  const atFirst = await rows.count();
  assert.ok(atFirst <= 7, `${atFirst} rows are drawn`);

  const visited = new Set();
  // Each row is followed by its tick.
  for (let step = 0; step < 2 * (atFirst + 3); step++) {
    visited.add(await phone.page.evaluate(() => document.activeElement.ariaLabel));
    await phone.page.keyboard.press('Tab');
    await sleep(200);
  }
  assert.equal([...visited].filter((label) => label.includes(', Booth ')).length, atFirst + 3);

  await phone.page.mouse.move(180, 450);
  await phone.page.mouse.wheel(0, 1_000_000);
  await phone.see(/Hall 16\.3/);
  await phone.fill({ Search: 'a' });
  await phone.see(/Hall 1\.1/);
});

test('on a laptop each of a show’s lists is a table with 15 rows in view, and stays one beside a record', async (t) => {
  const { phone: laptop } = await openLargeShow(t, LAPTOP);
  const rowsInView = () =>
    [...document.querySelectorAll('button[aria-label*=", "]')]
      .map((row) => row.getBoundingClientRect())
      .filter(({ width, bottom }) => width > 1000 && bottom <= innerHeight).length >= 15;
  // To axe, a row whose second line is below the window's edge has a label that differs from its text.
  function hideCutRows(isHidden) {
    for (const row of document.querySelectorAll('button[aria-label*=", "]'))
      row.style.visibility = isHidden && row.getBoundingClientRect().bottom > innerHeight ? 'hidden' : '';
  }
  for (const [tab, column] of Object.entries({ Exhibitors: 'Company', Contacts: 'Role', Products: 'Supplier' })) {
    await laptop.openTab(tab);
    await laptop.see(new RegExp(`^${column}$`));
    await laptop.page.waitForFunction(rowsInView);
    await laptop.page.evaluate(hideCutRows, true);
    await laptop.assertAccessible();
    await laptop.page.evaluate(hideCutRows, false);
  }
  await laptop.page.locator('button[aria-label*="5/5 interest"]').first().click();
  await laptop.button('Edit product').waitFor();
  await laptop.see(/^Follow-up$/);
  assert.equal(await laptop.page.locator('button[aria-current=true][aria-label*="5/5 interest"]').count(), 1);
});
