// Redraws the README's pictures from the running app and the demo fair.
import { setTimeout as sleep } from 'node:timers/promises';
import { localDay } from '../common/days.js';
import { createFair } from '../server/demo/fair.js';
import { LAPTOP, openWorld, PHONE } from '../test/browser/harness.js';
import { seededRandom } from '../test/support/seeding.js';
import { buildWebIfStale } from './lib/webBuild.js';

const ANIMATION_MS = 800;

async function shoot({ page }, name) {
  await page.mouse.move(0, 0);
  await sleep(ANIMATION_MS);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

await buildWebIfStale();
const world = await openWorld();
try {
  const account = await world.createAccount('buyer@example.com');
  await account.seed(createFair({ contacts: 120, shows: 2, today: localDay(new Date()), random: seededRandom(5) }));

  const laptop = await world.signedIn(account, { ...LAPTOP, viewport: { width: 1440, height: 760 } });
  await laptop.openTab('Follow-ups');
  await shoot(laptop, 'board-laptop');

  const phone = await world.signedIn(account, PHONE);
  await phone.setOffline(true);
  await phone.openCard('Guangzhou');
  await shoot(phone, 'show');
  await phone.tap('Add exhibitor');
  await phone.fill({ 'Company name': 'Zhongshan Minghui Lighting', Hall: '4.1', Booth: 'B12' });
  await phone.tap('Next: contact');
  await phone.fill({ Name: 'Amy Chen', Role: 'Export Manager', Email: 'amy@minghui.example', Phone: '+86 20 5550 0142' });
  await phone.seeNo('Exhibitor saved');
  await shoot(phone, 'capture');

  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.openTab('Follow-ups');
  await shoot(phone, 'board-phone');
  await phone.page
    .locator('[id^="card-"]')
    .first()
    .click({ position: { x: 60, y: 30 } });
  await shoot(phone, 'contact');
} finally {
  await world.close();
}
