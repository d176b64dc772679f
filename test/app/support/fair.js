// Ways through the sample show.
import { user } from './app.js';

export async function openList(tab) {
  await user.openCard('Canton Fair');
  await user.openTab(tab);
}

export async function editPerson(values = {}) {
  await openList('Contacts');
  await user.openCard('Inês Silva');
  await user.tap('Edit contact');
  await user.fill(values);
}
