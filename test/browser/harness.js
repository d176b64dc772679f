// Drives the production web build in Chromium, against the real server.
import assert from 'node:assert/strict';
import { accessSync, constants } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { createAccount, PASSWORD } from '../support/seeding.js';
import { startServer } from '../support/serverProcess.js';

export const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true, deviceScaleFactor: 2 };
export const LAPTOP = { viewport: { width: 1440, height: 900 } };

/** To the browser this is another machine, though it leads to this one. */
export const OTHER_HOST = 'contacts.test';

const WAIT_MS = 20_000;
const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function isRunnable(file) {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** A browser's program, by the names that it has on PATH, or by the environment's `setting`. */
export function findBrowser(names, setting) {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));
  const found = process.env[setting] ?? onPath.find(isRunnable);
  if (!found) throw new Error(`${names[0]} is not on PATH. Install it, or set ${setting} to its path.`);
  return found;
}

/** What a person does, by the words on screen. Screens further down a stack stay in the page, hidden. */
function actionsOn(page) {
  const shown = (locator) => locator.filter({ visible: true });
  const exactly = (name) => ({ name, exact: true });
  const actions = {
    button: (name) => page.getByRole('button', exactly(name)),
    field: (label) => shown(page.getByLabel(label, { exact: true })),
    text: (words) => shown(page.getByText(words)),
    tap: (name) => actions.button(name).last().click(),
    toggle: (name) => page.getByRole('switch', exactly(name)).click(),
    openTab: (name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click(),
    /** Opens the card whose label starts with this. */
    openCard: (title) =>
      page
        .getByRole('button', { name: new RegExp(`^${title.replace(/[^\p{L}\d ]/gu, '.')}`) })
        .first()
        .click(),
    choose: (label, option) => actions.field(label).selectOption({ label: option }),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await actions.field(label).fill(value);
    },
    see: (words) => actions.text(words).first().waitFor(),
    seeNo: (words) => actions.text(words).first().waitFor({ state: 'detached' }),
    seeScreen: (title) => page.getByRole('heading', { ...exactly(title), level: 1 }).waitFor(),
    seeBadge: (label) => actions.button(`Sync status: ${label}`).waitFor(),

    async signIn(email) {
      await actions.fill({ Email: email, Password: PASSWORD });
      await actions.tap('Sign in');
    },

    /** Syncs as coming to the foreground does. */
    foreground: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

    async screenshot(name) {
      await mkdir('screenshots', { recursive: true });
      await page.screenshot({ path: `screenshots/${name}.png` });
    },

    async assertAccessible() {
      await page.evaluate(await readFile(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8'));
      const { violations } = await page.evaluate(() => window.axe.run());
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      assert.deepEqual(
        serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`),
        [],
      );
    },
  };
  return actions;
}

/**
 * A server, and browser profiles that use it. `close` fails if a page threw an error or called another host.
 * Pass a test's context to have it closed after that test.
 */
export async function openWorld(test, serverSettings = { DEFAULT_PLAN: 'paid' }, commandLine) {
  const server = await startServer(serverSettings, commandLine);
  const root = await mkdtemp(join(tmpdir(), 'trade-show-browser-'));
  const contexts = [];
  const faults = [];

  /** `profile` names a folder that a later device can open again. `prepare(context)` runs before the app loads. Other options are Playwright's. */
  async function openDevice({ profile = `profile-${contexts.length}`, args = [], path = '/', prepare, ...options } = PHONE) {
    const context = await chromium.launchPersistentContext(join(root, profile), {
      executablePath: findBrowser(['chromium', 'chromium-browser', 'google-chrome'], 'CHROMIUM'),
      args: [
        ...QUIET_FLAGS,
        `--host-resolver-rules=MAP ${OTHER_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
        ...args,
      ],
      ...options,
    });
    contexts.push(context);
    context.setDefaultTimeout(WAIT_MS);
    context.on('weberror', (event) => faults.push(event.error().stack));
    context.on(
      'request',
      (request) =>
        /^https?:\/\/(?!127\.0\.0\.1|localhost|contacts\.test)/.test(request.url()) && faults.push(`Called ${request.url()}`),
    );
    const [page] = context.pages();
    await prepare?.(context);
    await page.goto(server.url + path);
    return {
      context,
      page,
      ...actionsOn(page),
      setOffline: (isOffline) => context.setOffline(isOffline),
      close: () => context.close(),
    };
  }

  const world = {
    server,
    openDevice,
    actionsOn,
    createAccount: (email) => createAccount({ server: server.url }, email),

    /** A device that has signed in and finished its first sync. */
    async signedIn(account, options) {
      const device = await openDevice(options);
      await device.signIn(account.email);
      await device.seeBadge('Synced');
      return device;
    },

    async close() {
      await Promise.all(contexts.map((context) => context.close()));
      await server.stop();
      await rm(root, { recursive: true, force: true, maxRetries: 5 });
      assert.deepEqual(faults, []);
    },
  };
  test?.after(world.close);
  return world;
}
