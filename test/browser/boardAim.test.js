// An action reaches the person whom the user meant.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contact, meeting } from '../support/samples.js';
import { centreOf, due, eventually, fair, inOrder, openBoard } from './boardActions.js';
import { LAPTOP, PHONE } from './harness.js';

const TRIO = ['Ana', 'Ben', 'Cem'];
const finishedOf = async ({ account }) => {
  const names = new Map((await account.stored('contact')).map(({ id, name }) => [id, name]));
  return (await account.stored('meeting')).flatMap(({ contactId, nextActionDoneAt }) =>
    nextActionDoneAt ? names.get(contactId) : [],
  );
};

test('keys stay with one person: through L and D, through Undo, past an emptied column and a hidden selection', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder([...TRIO, 'Dee'])], LAPTOP);
  await board.card('Ana').waitFor();
  await board.press('ArrowDown', 'l', 'd');
  await eventually(() => finishedOf(board), ['Ana']);

  await board.press('ArrowDown', '5', 'Control+z', '4');
  await board.seeStored('followUpState', { Ana: 'Contacted', Ben: 'Won', Cem: 'New', Dee: 'New' });

  await board.card('Cem').focus();
  await board.press('x', 'ArrowDown', 'x');
  await board.see('2 selected');
  await board.press('/');
  await board.page.keyboard.type('ana');
  await board.seeColumn('New', []);
  await board.press('ArrowDown', '4');
  await board.seeStored('followUpState', { Ana: 'Won', Ben: 'Won', Cem: 'New', Dee: 'New' });
  await board.press('Escape');
  await board.seeColumn('New', ['Cem', 'Dee']);
  await board.press('Escape');
  await board.seeNo('2 selected');

  await board.card('Cem').focus();
  await board.press('3', '3', '5', '5', 'Control+z');
  await board.see('Undone: Dee moved to In Talks');
  await board.seeStored('followUpState', { Ana: 'Won', Ben: 'Won', Cem: 'InTalks', Dee: 'New' });
});

test('keys work on a Russian and a French layout, and Escape in a word being composed leaves the dialog open', async (t) => {
  const board = await openBoard(t, [fair, ...inOrder(TRIO)], LAPTOP);
  const session = await board.context.newCDPSession(board.page);
  async function strike(key, code, more) {
    await session.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key, code, ...more });
    await session.send('Input.dispatchKeyEvent', { type: 'keyUp', key, code, ...more });
  }
  await board.card('Ana').focus();
  await strike('д', 'KeyL');
  await board.see('Contact with Ana logged');
  await strike('я', 'KeyZ', { modifiers: 2 });
  await board.see('Undone: Contact with Ana logged');
  await strike('é', 'Digit2');
  await board.see('Ana moved to Contacted');

  await board.seeFocusOn('Ben');
  await board.press('a');
  await board.seeFocusOn('What they said');
  await session.send('Input.imeSetComposition', { text: 'ni', selectionStart: 2, selectionEnd: 2 });
  await strike('Escape', 'Escape', { windowsVirtualKeyCode: 229 });
  await session.send('Input.imeSetComposition', { text: '', selectionStart: 0, selectionEnd: 0 });
  await board.field('What they said').waitFor();
  assert.equal(await board.text(/or discard it/).count(), 0);
  await board.press('Escape');
  await board.seeNo('Answer from Ben');
});

test('a mixed selection dropped on the held card’s own column moves the others, and the keys follow a contact opened beside', async (t) => {
  const dee = contact(fair, { name: 'Dee', followUpState: 'Contacted' });
  const board = await openBoard(t, [fair, ...inOrder(TRIO), dee, due(dee, 9)], LAPTOP);
  for (const name of ['Ana', 'Dee']) await board.card(name).click({ modifiers: ['Control'] });
  const { x, y } = await centreOf(board.card('Ana'));
  await board.page.mouse.move(x, y);
  await board.page.mouse.down();
  await board.page.mouse.move(x, y + 200, { steps: 4 });
  await board.page.mouse.up();
  await board.see('Dee moved to New');

  await board.card('Ana').click();
  await board.seeScreen('Ana');
  await board.press('ArrowDown');
  await board.seeScreen('Ben');
  await board.press('4');
  await board.see('Ben moved to Won');
  await board.seeScreen('Cem');
  await board.press('Escape');
  await board.seeNo('Get in touch');
});

test('by touch: Log contact then Done, a drop after the page has turned, and double taps', async (t) => {
  const records = inOrder(TRIO);
  const second = meeting(records[2], { nextAction: 'Send our drawings' });
  const board = await openBoard(t, [fair, ...records, second], { ...PHONE, viewport: { width: 390, height: 844 } });
  const tapAt = ({ x, y }) => board.page.touchscreen.tap(x, y);
  const [log, done] = [await centreOf(board.button('Log contact: Ana')), await centreOf(board.button('Done: Ana'))];
  await tapAt(log);
  await board.see('Contact with Ana logged');
  await tapAt(done);
  await eventually(() => finishedOf(board), ['Ana']);

  await board.card('Ben').tap();
  await board.button('Done').first().dblclick({ delay: 40 });
  await board.see('Ben: “Ask for a quote” done');
  await board.tap('Back');

  await board.tap(/^Move or reach Cem/);
  await board.button('Move to Won').dblclick({ delay: 40 });
  await board.see('Cem moved to Won');
  assert.equal(await board.text('Get in touch').count(), 0);
  assert.deepEqual((await finishedOf(board)).sort(), ['Ana', 'Ben']);

  await board.finger.hold(await centreOf(board.card('Ben')));
  await board.finger.moveTo({ x: 380, y: 400 });
  await board.see('Move to Contacted');
  await board.finger.lift();
  await board.seeStored('followUpState', { Ana: 'Contacted', Ben: 'Contacted', Cem: 'Won' });
});
