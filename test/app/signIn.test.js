import { screen } from '@testing-library/react-native';
import { readServerAddress } from '#services/serverAddress.js';
import { show } from '../support/samples.js';
import { PASSWORD } from '../support/seeding.js';
import { launchApp, launchSignedIn, user } from './support/app.js';

async function addExhibitor(company) {
  await user.openCard('Canton Fair');
  await user.tap('Add exhibitor');
  await user.fill({ 'Company name': company });
  await user.tap('Save');
  await user.seeBadge('1 pending');
}

test('a slow or unreachable server gives a plain message, keeps what was typed, and can be retried', async () => {
  const app = await launchApp();
  const { email } = await app.createAccount();
  app.backend.failNext('timeout');
  await user.signIn(` ${email.toUpperCase()} `);
  await user.see(/The server took too long to answer/);
  app.backend.failNext('unreachable');
  await user.tap('Sign in');
  await user.see(/The server could not be reached/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  await user.tap('Sign in');
  await user.see('Add your first show');
});

test('bad input is explained beside its field', async () => {
  const app = await launchApp();
  const { email } = await app.createAccount();
  await user.fill({ Email: 'anna', 'Server address': 'not an address' });
  await user.tap('Sign in');
  await user.see(/“anna” is not an email address/);
  await user.see('Enter your password.');
  await user.see(/Enter the server’s address/);
  await user.fill({ Email: email, Password: 'not the password', 'Server address': 'localhost:3000' });
  await user.tap('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
});

test('a server address has one spelling, and a release takes plain HTTP only for localhost', () => {
  const read = (typed) => readServerAddress(typed, false);
  for (const typed of [' Contacts.Example ', 'HTTPS://contacts.example:443/'])
    expect(read(typed)).toEqual({ server: 'https://contacts.example' });
  expect(read('localhost:3000')).toEqual({ server: 'http://localhost:3000' });
  for (const typed of ['http://contacts.example', 'http://localhost.contacts.example'])
    expect(read(typed).error).toMatch(/https/);
  for (const typed of ['', 'ftp://contacts.example', 'http://localhost@contacts.example'])
    expect(read(typed).error).toMatch(/Enter/);
});

test('the app opens straight to its data and its queue with no network', async () => {
  const app = await launchSignedIn({ records: [show()] });
  await app.setOnline(false);
  await addExhibitor('Minghui Lighting');
  await app.restart();
  await user.seeBadge('1 pending');
  await user.openCard('Canton Fair');
  await user.see('Minghui Lighting');
});

test('a refused token keeps the queue for its own account, and hides it from another', async () => {
  const app = await launchSignedIn({ records: [show()] });
  await app.setOnline(false);
  await addExhibitor('Minghui Lighting');
  await app.backend.services.accounts.resetPassword(app.account.email, PASSWORD);
  await app.setOnline(true);
  await user.see(/Your session has ended/);
  await user.see('1 unsent change');

  const other = await app.createAccount();
  await user.signIn(other.email);
  await user.see('Add your first show');
  expect(await other.stored('exhibitor')).toEqual([]);
  await app.backend.services.accounts.resetPassword(other.email, PASSWORD);
  await app.foreground();

  await user.tap(`Remove ${other.email}`);
  await user.tap('Remove');
  await user.seeNo(other.email);
  await user.signIn(app.account.email);
  await user.seeBadge('Synced');
  expect(app.records('exhibitor')).toMatchObject([{ company: 'Minghui Lighting' }]);
});
