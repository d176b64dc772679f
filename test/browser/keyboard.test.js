import { test } from 'node:test';
import { show } from '../support/samples.js';
import { openWorld, PHONE } from './harness.js';

const KEYBOARD_TOP = 420;

/** As Safari and Chrome on a phone do it: the page keeps its size, and only the visual viewport shrinks. */
const raiseKeyboard = ({ page }) =>
  page.evaluate((height) => {
    Object.defineProperty(window.visualViewport, 'height', { value: height });
    window.visualViewport.dispatchEvent(new Event('resize'));
  }, KEYBOARD_TOP);

const seeAboveKeyboard = async ({ page }, control) =>
  page.waitForFunction(
    ([element, top]) => element.getBoundingClientRect().bottom <= top,
    [await control.last().elementHandle(), KEYBOARD_TOP],
  );

test('Save, the next step and a dialog’s buttons stay above the keyboard, also when it was up first', async (t) => {
  const world = await openWorld(t);
  const account = await world.createAccount();
  await account.seed([show()]);
  const phone = await world.signedIn(account, PHONE);
  await phone.openCard('Canton Fair');
  await phone.tap('Add exhibitor');
  await phone.fill({ 'Company name': 'Minghui Lighting', Notes: 'Far down the form' });
  await raiseKeyboard(phone);
  await seeAboveKeyboard(phone, phone.button('Save'));
  await seeAboveKeyboard(phone, phone.field('Notes'));

  await phone.page.getByRole('button', { name: /^Next/ }).click();
  await phone.fill({ Name: 'Wei Chen' });
  await seeAboveKeyboard(phone, phone.button('Save'));

  await phone.openTab('Settings');
  await phone.tap('Change password');
  await seeAboveKeyboard(phone, phone.button('Change'));
});
