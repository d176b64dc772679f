// Working the follow-up board in Chromium.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { contact, daysFromNow, meeting, show } from '../support/samples.js';
import { openWorld } from './harness.js';

const TRIES = 200;

export const fair = show();
export const due = (person, days) => meeting(person, { nextAction: 'Ask for a quote', nextActionDue: daysFromNow(days) });

/** People in New with their meetings, who stand in this order. The first is overdue, and the second due today. */
export const inOrder = (names) =>
  names.flatMap((name, index) => {
    const person = contact(fair, { name });
    return [person, due(person, index - 1)];
  });

export async function eventually(read, expected) {
  for (let tries = 0; tries < TRIES && !isDeepStrictEqual(await read(), expected); tries++) await sleep(100);
  assert.deepEqual(await read(), expected);
}

export async function centreOf(locator) {
  // A trial click waits until nothing is sliding.
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const steps = (from, to) =>
    [0.25, 0.5, 0.75, 1].map((share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }));
  let at;
  return {
    async hold(point) {
      await send('touchStart', (at = point));
      await page.getByText(/^Drag .*to a state/).waitFor();
    },
    async moveTo(point) {
      for (const step of steps(at, point)) await send('touchMove', step);
      at = point;
    },
    lift: () => send('touchEnd'),
    // Sent together, so that a slow machine cannot turn the swipe into a long press.
    swipe: (from, to) =>
      Promise.all([send('touchStart', from), ...steps(from, to).map((step) => send('touchMove', step)), send('touchEnd')]),
  };
}

/** A device on the board of a new account that holds `records`. */
export async function openBoard(test, records, options) {
  const world = await openWorld(test);
  const account = await world.createAccount();
  await account.seed(records);
  const device = await world.signedIn(account, options);
  await device.openTab('Follow-ups');
  const { page } = device;
  const column = (label) => page.getByRole('region', { name: label, exact: true });
  const namesIn = (label) =>
    column(label)
      .locator('[id^="card-"]')
      .evaluateAll((cards) => cards.map((card) => card.ariaLabel.split(',')[0]));
  return {
    ...device,
    world,
    account,
    column,
    namesIn,
    finger: await fingerOn(page),
    card: (name) => page.getByRole('button', { name: new RegExp(`^${name}, `) }),
    chip: (label) => page.getByRole('tab', { name: new RegExp(`^${label} \\d`) }),
    seeColumn: (label, names) => eventually(() => namesIn(label), names),
    seeFocusOn: (name) => eventually(() => page.evaluate(() => document.activeElement.ariaLabel?.split(',')[0]), name),
    async press(...keys) {
      for (const key of keys) await page.keyboard.press(key);
    },
    /** Waits until the server holds these values of a field, by contact's name. */
    seeStored: (field, expected) =>
      eventually(
        async () => Object.fromEntries((await account.stored('contact')).map((one) => [one.name, one[field]])),
        expected,
      ),
  };
}
