import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localDay } from '#common/days.js';
import { createFair } from '../../server/demo/fair.js';
import { seededRandom } from '../support/seeding.js';
import { centreOf, eventually, fair, inOrder, openBoard } from './boardActions.js';
import { LAPTOP, PHONE } from './harness.js';

const CROWD = Array.from({ length: 40 }, (_none, index) => `Person ${index + 1}`);

test('check 6: "Log contact" moves New to Contacted and sets lastContactedAt', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder(['Ana'])], PHONE);
  await board.card('Ana').tap();
  await board.seeScreen('Ana');
  await board.tap('Log contact');
  await board.see('Contacted today');
  assert.equal(await board.field('Follow-up state').inputValue(), 'Contacted');
  await board.seeStored('followUpState', { Ana: 'Contacted' });
  assert.match((await board.account.stored('contact'))[0].lastContactedAt, /^\d{4}-.+Z$/);
  await board.tap('Back');
  await board.seeColumn('Contacted', ['Ana']);
});

test('a swipe over cards scrolls and drags nothing', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder(CROWD)], PHONE);
  const from = await centreOf(board.card('Person 3'));
  await board.finger.swipe(from, { x: from.x, y: from.y - 350 });
  const isScrolled = (column) => [...column.querySelectorAll('div')].some(({ scrollTop }) => scrollTop > 0);
  await eventually(() => board.column('New').evaluate(isScrolled), true);
  await board.finger.swipe({ x: 300, y: 400 }, { x: 40, y: 400 });
  await eventually(() => board.chip('New').getAttribute('aria-selected'), 'false');
  assert.equal(await board.chip('New').getAttribute('aria-label'), 'New 40, 1 overdue');
  assert.equal(await board.text(/selected|moved to/).count(), 0);
});

test('offline, a long press drags a card to a chip, or past the edge to the next pages, without scrolling', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder(CROWD)], PHONE);
  await board.setOffline(true);
  const [top, won] = [await centreOf(board.card('Person 1')), await centreOf(board.chip('Won'))];
  await board.finger.hold(await centreOf(board.card('Person 3')));
  await board.finger.moveTo(won);
  await board.see('Move to Won');
  await board.finger.lift();
  await board.see('Person 3 moved to Won');
  assert.deepEqual(await centreOf(board.card('Person 1')), top);

  await board.finger.hold(top);
  await board.finger.moveTo({ x: 350, y: 400 });
  await eventually(() => board.chip('Dormant').getAttribute('aria-selected'), 'true');
  await board.see('Move to Dormant');
  await board.finger.lift();
  await board.seeColumn('Dormant', ['Person 1']);
  await board.seeBadge('2 pending');
});

test('a long press selects, and the selection moves from the bar', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder(['Ana', 'Ben', 'Cem'])], PHONE);
  await board.finger.hold(await centreOf(board.card('Ana')));
  await board.finger.lift();
  await board.see('1 selected');
  await board.card('Ben').tap();
  await board.tap('Move selected');
  await board.tap('Move to Contacted');
  await board.seeColumn('Contacted', ['Ana', 'Ben']);
  await board.seeColumn('New', ['Cem']);
});

test('searching a scrolled column returns to its top, and the search box keeps the keys', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder(CROWD)], PHONE);
  await board.card('Person 1').hover();
  await board.page.mouse.wheel(0, 3000);
  await board.card('Person 21').waitFor();
  await board.field('Search contacts').press('p');
  await board.card('Person 1').waitFor();
  await board.page.keyboard.type('erson 37', { delay: 30 });
  await board.seeColumn('New', ['Person 37']);
});

test('going back from a contact keeps the column and the place in it', async (t) => {
  const talking = inOrder(CROWD).map((one) =>
    one.entity === 'contact' ? { ...one, fields: { ...one.fields, followUpState: 'InTalks' } } : one,
  );
  const board = await openBoard(t, [fair, ...talking], PHONE);
  await board.chip('In Talks').tap();
  await centreOf(board.card('Person 1'));
  await board.page.mouse.move(150, 400);
  await board.page.mouse.wheel(0, 3000);
  const place = await centreOf(board.card('Person 21'));
  assert.ok((await board.namesIn('In Talks')).length < 15);
  await board.card('Person 21').tap();
  await board.seeScreen('Person 21');
  await board.tap('Back');
  await board.seeScreen('Follow-ups');
  const { x, y, width, height } = await board.card('Person 21').boundingBox();
  assert.deepEqual({ x: x + width / 2, y: y + height / 2 }, place);
});

for (const [name, options] of Object.entries({
  'a phone in the light': PHONE,
  'a laptop in the dark': { ...LAPTOP, colorScheme: 'dark' },
})) {
  test(`axe finds nothing serious on the board, its dialogs or a contact, on ${name}`, async (t) => {
    const board = await openBoard(
      t,
      createFair({ contacts: 240, today: localDay(new Date()), random: seededRandom(1) }),
      options,
    );
    const first = (pattern) => board.page.getByRole('button', { name: pattern }).first();
    await first(/^Move or reach/).waitFor();
    await board.assertAccessible();
    for (const opener of [/^Move or reach/, /^Snooze/, /^Filters/]) {
      await first(opener).click();
      await board.page.getByRole('dialog').waitFor();
      await board.assertAccessible();
      await board.press('Escape');
    }
    await board.tap('Select cards');
    await board.page.locator('[id^="card-"]').first().click();
    await board.assertAccessible();
    await board.tap(/Stop selecting$/);
    await board.page.locator('[id^="card-"]').first().click();
    await board.see('Get in touch');
    await board.assertAccessible();
  });
}
