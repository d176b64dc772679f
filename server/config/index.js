import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { config as loadDotenv } from 'dotenv';
import { z } from 'zod';
import { PLANS } from '#common/plans.js';
import { DEFAULT_QUOTAS, MEGABYTE } from '../services/quota.js';

const PORT_RANGE = 'must be a number from 0 to 65535';
const SIZE = 'must be a number of megabytes, such as 20';

const quotaSchema = (plan) =>
  z.coerce
    .number(SIZE)
    .positive(SIZE)
    .transform((megabytes) => Math.round(megabytes * MEGABYTE))
    .default(DEFAULT_QUOTAS[plan]);

const settingsSchema = z.object({
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65535, PORT_RANGE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  DEFAULT_PLAN: z.enum(PLANS, 'must be free or paid').default('free'),
  FREE_QUOTA_MB: quotaSchema('free'),
  PAID_QUOTA_MB: quotaSchema('paid'),
  PLANS_URL: z.url({ protocol: /^https?$/, error: 'must be an address that begins with https://' }).optional(),
  CONTACT: z
    .string()
    .trim()
    .regex(/^.{1,200}$/, 'must be one line of at most 200 characters')
    .optional(),
  SIGN_UP: z.enum(['open', 'closed'], 'must be open or closed').default('open'),
  // "true" would let any caller choose its own address.
  TRUST_PROXY: z
    .string()
    .regex(/^(?!true$|false$)/, 'must be the number of proxies, or their addresses')
    .default('0'),
  WEB_DIR: z.string().default(fileURLToPath(new URL('../../dist', import.meta.url))),
});

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** Outside the install folder, so that an upgrade cannot take the data with it. */
function userDataDir(env) {
  if (process.platform === 'win32') return env.LOCALAPPDATA ?? join(homedir(), 'AppData', 'Local');
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Application Support');
  return env.XDG_DATA_HOME ?? join(homedir(), '.local', 'share');
}

/** Reads `overrides`, then the environment, then `.env`. An empty setting counts as unset. */
export function loadConfig(overrides = {}) {
  loadDotenv({ quiet: true });
  const env = Object.fromEntries([process.env, overrides].flatMap(Object.entries).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(env);
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR ?? join(userDataDir(env), 'trade-show-contacts')),
    databaseUrl: data.DATABASE_URL,
    defaultPlan: data.DEFAULT_PLAN,
    quotas: { free: data.FREE_QUOTA_MB, paid: data.PAID_QUOTA_MB },
    plansUrl: data.PLANS_URL,
    contact: data.CONTACT,
    isSignUpOpen: data.SIGN_UP === 'open',
    trustProxy: /^\d+$/.test(data.TRUST_PROXY) ? Number(data.TRUST_PROXY) : data.TRUST_PROXY,
    webDir: resolve(data.WEB_DIR),
  };
}
