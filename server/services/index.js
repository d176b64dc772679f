import { randomBytes as secureRandomBytes } from 'node:crypto';
import { createAccounts } from './accounts.js';
import { createCards } from './cards.js';
import { exportAccount } from './exportAccount.js';
import { createPasswords } from './passwords.js';
import { DEFAULT_QUOTAS } from './quota.js';
import { createSessions } from './sessions.js';
import { createSigner } from './signer.js';
import { createSignIn } from './signIn.js';
import { createSync } from './sync.js';
import { createWaits } from './waits.js';

const SYSTEM_CLOCK = {
  now: () => Date.now(),
  setTimeout: (work, ms) => setTimeout(work, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

/** Everything that the server does, apart from HTTP. No account state is kept in memory, since other processes share the database. */
export async function createServices({
  database,
  defaultPlan = 'free',
  isSignUpOpen = true,
  quotas = DEFAULT_QUOTAS,
  version = 'unknown',
  plansUrl = null,
  contact = null,
  clock = SYSTEM_CLOCK,
  randomBytes = secureRandomBytes,
  passwordCost,
}) {
  const context = { database, clock, randomBytes, randomText: (bytes) => randomBytes(bytes).toString('base64url') };
  const passwords = createPasswords(passwordCost);
  const signer = await createSigner(context);
  const sessions = createSessions({ ...context, signer });
  const accounts = createAccounts({ ...context, passwords, sessions, defaultPlan });
  const waits = createWaits(context);
  return {
    about: { version, plansUrl, contact },
    waits,
    accounts,
    sessions,
    auth: createSignIn({ ...context, signer, passwords, sessions, accounts, isSignUpOpen }),
    sync: createSync({ ...context, sessions, waits, quotas }),
    cards: createCards(context),
    exportAccount: (account) => exportAccount(database, account),
    checkHealth: () => database.query.selectFrom('settings').select('name').limit(1).execute(),
  };
}
