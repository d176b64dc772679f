// Shared steps of the tests on the web app's offline copy.
import { show } from '../support/samples.js';
import { LAPTOP, openWorld } from './harness.js';

export const PROFILE = { ...LAPTOP, profile: 'kept' };

/** Waits in the page, where `check` may be async. It is given the service worker's registration. */
export const untilWorker = (page, check) =>
  page.evaluate(`(async () => {
    const deadline = Date.now() + 60000;
    while (!(${check})(await navigator.serviceWorker.getRegistration())) {
      if (Date.now() > deadline) throw new Error('The service worker did not get there.');
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  })()`);

/** A first visit: signed in to an account with one show, and the offline copy complete. */
export async function firstVisit(t) {
  const world = await openWorld(t);
  const account = await world.createAccount();
  await account.seed([show({ name: 'Lighting Fair' })]);
  const device = await world.signedIn(account, PROFILE);
  await untilWorker(device.page, () => navigator.serviceWorker.controller);
  return { world, account, device };
}

/** From the list of shows to a new contact's form, filled and unsaved. Saving it queues two records: the contact and its meeting. */
export async function typeContact(device, name) {
  await device.openCard('Lighting Fair');
  await device.openTab('Contacts');
  await device.tap('Add contact');
  await device.fill({ Name: name });
}
