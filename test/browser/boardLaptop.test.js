import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contact, daysFromNow, edited, meeting } from '../support/samples.js';
import { centreOf, due, eventually, fair, inOrder, openBoard } from './boardActions.js';
import { LAPTOP } from './harness.js';

const FOUR = ['Ana', 'Ben', 'Cem', 'Dee'];

async function grab({ page, card }, name) {
  const { x, y } = await centreOf(card(name));
  await page.mouse.move(x, y);
  await page.mouse.down();
}

async function carryLowInto({ page, column }, label) {
  const { x, y, width, height } = await column(label).boundingBox();
  await page.mouse.move(x + width / 2, y + height - 20, { steps: 4 });
}

test('check 7: a contact due yesterday in In Talks is flagged overdue, and dragging it to Won clears the flag', async (t) => {
  const ana = contact(fair, { name: 'Ana', followUpState: 'InTalks' });
  const board = await openBoard(t, [fair, ana, due(ana, -1)], LAPTOP);
  await board.column('In Talks').getByText('Overdue 1 day').waitFor();
  await board.page.getByRole('tab', { name: 'Follow-ups, 1 overdue' }).waitFor();

  await grab(board, 'Ana');
  await carryLowInto(board, 'Won');
  await board.page.mouse.up();
  await board.seeColumn('Won', ['Ana']);
  await board.seeNo(/Overdue \d|\d overdue/);
  await board.page.getByRole('tab', { name: 'Follow-ups', exact: true }).waitFor();
});

test('offline, a card dropped low in a column moves once; Escape and Undo take moves back; syncing keeps the order', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder(FOUR)], LAPTOP);
  await board.setOffline(true);
  await grab(board, 'Ben');
  await carryLowInto(board, 'Won');
  await board.see('Move to Won');
  await board.press('Escape');
  await board.page.mouse.up();
  await board.seeNo(/^(Move|Drag) to/);

  await grab(board, 'Ben');
  await carryLowInto(board, 'Dormant');
  await board.page.mouse.up();
  await board.seeColumn('Dormant', ['Ben']);
  await board.seeBadge('1 pending');
  await board.tap('Undo');
  await board.seeColumn('New', FOUR);

  await board.tap(/^Move or reach Cem/);
  await board.tap('Move to In Talks');
  await board.seeColumn('In Talks', ['Cem']);
  await board.setOffline(false);
  await board.seeStored('followUpState', { Ana: 'New', Ben: 'New', Cem: 'InTalks', Dee: 'New' });
  await board.seeBadge('Synced');
  assert.deepEqual(await board.namesIn('New'), ['Ana', 'Ben', 'Dee']);
});

test('the keyboard works a column from the top, however fast it is typed on', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder([...FOUR, 'Eli', 'Fay'])], LAPTOP);
  await board.card('Ana').waitFor();
  await board.press('ArrowDown', '4', 'l', 'ArrowDown', '5');
  await board.seeFocusOn('Dee');
  await board.seeColumn('Won', ['Ana']);
  await board.seeColumn('Contacted', ['Ben']);
  await board.seeColumn('Dormant', ['Cem']);
  await board.press('Control+z');
  await board.seeColumn('New', ['Cem', 'Dee', 'Eli', 'Fay']);

  await board.press('ArrowDown', 'Shift+ArrowRight', 'Shift+ArrowRight');
  await board.seeColumn('In Talks', ['Dee']);
  await board.seeFocusOn('Dee');
  await board.press('s');
  await board.seeFocusOn('Tomorrow');
  await board.press('Enter');
  await board.column('In Talks').getByText('Due tomorrow').waitFor();
  await board.seeFocusOn('Dee');

  await board.press('/');
  await board.page.keyboard.type('eli', { delay: 20 });
  await board.seeColumn('New', ['Eli']);
  await board.press('ArrowDown');
  await board.seeFocusOn('Eli');
  await board.press('Enter');
  await board.seeScreen('Eli');
});

test('offline, a range of cards is tagged, dragged together and put back by one Undo', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder(FOUR)], LAPTOP);
  await board.setOffline(true);
  await board.card('Ana').click({ modifiers: ['Control'] });
  await board.card('Cem').click({ modifiers: ['Shift'] });
  await board.see('3 selected');
  await board.tap('More for selected');
  await board.tap('Add tags');
  await board.fill({ Tag: 'LED' });
  await board.tap('Add tag');
  await board.see('3 contacts tagged LED');

  await grab(board, 'Ben');
  await carryLowInto(board, 'Contacted');
  await board.page.mouse.up();
  await board.seeColumn('Contacted', ['Ana', 'Ben', 'Cem']);
  await board.see('3 contacts moved to Contacted');
  await board.seeNo('3 selected');
  await board.tap('Undo');
  await board.seeColumn('New', FOUR);
  await board.setOffline(false);
  await board.seeStored('tags', { Ana: ['LED'], Ben: ['LED'], Cem: ['LED'], Dee: [] });
});

test('filters combine, survive a reload and clear in one tap', async (t) => {
  const [ana, ...rest] = inOrder(['Ana', 'Ben', 'Cem']);
  const board = await openBoard(
    t,
    [fair, edited(ana, { tags: ['LED'] }), ...rest, contact(null, { name: 'Dee', tags: ['led'] })],
    LAPTOP,
  );
  await board.tap('Overdue (1)');
  await board.seeColumn('New', ['Ana']);
  await board.tap('Due today (1)');
  await board.seeColumn('New', ['Ana', 'Ben']);
  await board.tap('Clear filters');
  await board.tap('No next action (1)');
  await board.seeColumn('New', ['Dee']);
  await board.tap('Clear filters');

  await board.tap('Filters');
  await board.page.getByRole('dialog').getByRole('button', { name: /^led$/i }).click();
  await board.button('Show 2 contacts').waitFor();
  await board.choose('Exhibition', 'Canton Fair');
  await board.tap('Show 1 contact');
  await board.page.reload();
  await board.seeScreen(/^led · Canton Fair$/i);
  await board.seeColumn('New', ['Ana']);
  await board.tap('Clear filters');
  await board.seeColumn('New', FOUR);
});

test('finishing the last overdue card by key ends on "All caught up", from where the keys undo it', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder(FOUR)], LAPTOP);
  await board.tap('Overdue (1)');
  await board.seeColumn('New', ['Ana']);
  await board.press('ArrowDown', 'd', 'ArrowDown');
  await board.see('All caught up');
  await board.see('Ana: “Ask for a quote” done');
  await board.press('Control+z');
  await board.seeColumn('New', ['Ana']);
});

test('a due date set in Shanghai stands when saved again in Los Angeles, where midnight flags it', async (t) => {
  const ana = contact(fair, { name: 'Ana' });
  const day = daysFromNow(10);
  const shanghai = await openBoard(t, [fair, ana, meeting(ana)], { ...LAPTOP, timezoneId: 'Asia/Shanghai' });
  const storedAction = async () =>
    (await shanghai.account.stored('meeting'))
      .filter(({ nextAction }) => nextAction)
      .map(({ nextAction, nextActionDue }) => [nextAction, nextActionDue]);
  await shanghai.tap(/Set next action: Ana/);
  await shanghai.fill({ 'Next action': 'Call', 'Due date': day });
  await shanghai.tap('Save');
  await eventually(storedAction, [['Call', day]]);

  const west = await shanghai.world.signedIn(shanghai.account, { ...LAPTOP, timezoneId: 'America/Los_Angeles' });
  await west.openTab('Follow-ups');
  await west.tap(/^Snooze: Ana/);
  await west.tap('Correct the wording');
  await west.fill({ 'Next action': 'Call again' });
  await west.tap('Save');
  await eventually(storedAction, [['Call again', day]]);

  await west.page.clock.install({ time: await west.page.evaluate((text) => Date.parse(`${text}T23:50:00`), day) });
  await west.page.reload();
  await west.page.getByRole('region', { name: 'New' }).getByText('Due today').waitFor();
  await west.page.clock.fastForward('11:00');
  await west.see('Overdue 1 day');
});
