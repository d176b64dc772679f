import { randomBytes as secureRandomBytes } from 'node:crypto';
import { liveAccounts } from './accountRow.js';
import { createAccounts } from './accounts.js';
import { createCards } from './cards.js';
import { createErasure } from './erasure.js';
import { createExporter } from './exportAccount.js';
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
  const erasure = createErasure(context);
  const waits = createWaits(context);
  return {
    about: { version, plansUrl, contact },
    accounts,
    sessions,
    auth: createSignIn({ ...context, signer, passwords, sessions, accounts, isSignUpOpen }),
    sync: createSync({ ...context, sessions, waits, quotas }),
    cards: createCards(context),
    exportAccount: createExporter(context),
    erasure,
    async checkHealth() {
      await liveAccounts(database.query).limit(1).execute();
      await database.checkRoom?.();
    },
    /** Ends the waits and the work in the background. */
    stop: () => Promise.all([waits.close(), erasure.stop()]),
  };
}
