// Runs the whole native app on real SQLite, against the in-memory backend.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { localNoon } from '#common/days.js';
import { App } from '../../../mobile/src/App.js';
import { createAppStore } from '#store/index.js';
import { createFakeBackend } from '#test/support/fakeBackend.js';
import { createAccount, PASSWORD } from '#test/support/seeding.js';
import { phone, setAppState, setOnline } from './phone.js';

export const SERVER = 'http://localhost:3000';

configure({ asyncUtilTimeout: 20_000 });

// The database and the sync engine finish their work between a test's steps, as they do between a user's taps.
const reportError = console.error;
console.error = (message, ...rest) =>
  /not wrapped in act|not configured to support act/.test(message) || reportError(message, ...rest);

const startingWith = (title) => new RegExp(`^${title.replace(/[^\p{L}\d :]/gu, '.')}`);
const press = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

/** What a person does, by the words on screen. */
export const user = {
  tap: (name) => press(name),
  toggle: (name) => press(name, 'switch'),
  // On iOS the tab bar's items are buttons.
  async openTab(name) {
    const isTab = ({ props }) => props.role === 'tab' || props.accessibilityLargeContentTitle === name;
    const findTab = () => screen.getAllByRole(/^(tab|button)$/, { name: startingWith(name) }).findLast(isTab);
    await waitFor(() => expect(findTab()).toBeDefined());
    await fireEvent.press(findTab());
  },
  /** Opens the card whose label starts with this. */
  openCard: async (title) => fireEvent.press((await screen.findAllByLabelText(startingWith(title)))[0]),
  async fill(values) {
    for (const [label, value] of Object.entries(values)) fireEvent.changeText(await screen.findByLabelText(label), value);
  },
  async choose(label, value) {
    await press(startingWith(`${label}:`));
    fireEvent(await screen.findByTestId('wheel'), 'valueChange', value);
    await press('Done');
  },
  async pickDate(label, day) {
    await press(startingWith(`${label}:`));
    fireEvent(await screen.findByTestId('calendar'), 'valueChange', {}, localNoon(day));
    await press('Done');
  },
  see: async (words) => (await screen.findAllByText(words))[0],
  seeNo: (words) => waitFor(() => expect(screen.queryAllByText(words)).toHaveLength(0)),
  seeScreen: (title) => screen.findAllByRole('heading', { name: title }),
  seeBadge: (label) => screen.findByLabelText(`Sync status: ${label}`),
  async signIn(email) {
    await user.fill({ Email: email, Password: PASSWORD });
    await user.tap('Sign in');
  },
};

let backend;

afterEach(async () => {
  await backend?.close();
  await AsyncStorage.clear();
  phone.keychain.clear();
  Object.assign(phone, { sqlite: null, isOnline: true });
});

/** Starts the app on a new phone, at Sign In. */
export async function launchApp({ plan = 'paid' } = {}) {
  backend = await createFakeBackend({ defaultPlan: plan });
  const adapter = (request) => (phone.isOnline ? backend.adapter(request) : Promise.reject(new Error('Airplane mode')));
  const app = {
    backend,
    store: null,
    /** An account, as seen from another device that is always online. */
    createAccount: (email) => createAccount({ server: SERVER, adapter: backend.adapter }, email),
    setOnline: (isOnline) => act(async () => setOnline(isOnline)),
    foreground: () => act(async () => setAppState('active')),
    background: () => act(async () => setAppState('background')),
    /** The live records of an entity on this phone. */
    records: (entity) => [...app.store.getState().records[entity].values()],
    async restart() {
      if (app.store) screen.unmount();
      app.store = createAppStore({ adapter });
      render(<App store={app.store} />);
      await waitFor(() => expect(app.store.getState().session.phase).not.toBe('starting'));
    },
  };
  await app.restart();
  return app;
}

/** Starts the app signed in to a new account that holds `records`. */
export async function launchSignedIn({ records = [], ...options } = {}) {
  const app = await launchApp(options);
  const account = await app.createAccount();
  await account.seed(records);
  await user.signIn(account.email);
  await user.seeBadge('Synced');
  return Object.assign(app, { account });
}

/** Passes each call to `url`, a path or a pattern, through `intercept(send, request)`. */
export function interceptCalls({ backend }, url, intercept) {
  const { adapter } = backend;
  backend.adapter = (request) => (request.url.match(url) ? intercept(() => adapter(request), request) : adapter(request));
}
