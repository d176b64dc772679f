import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { localDay } from '#common/days.js';
import { LIMITS } from '#common/limits.js';
import { createFair } from '../demo/fair.js';
import { withServices } from './withServices.js';

const CONTACTS_PER_SHOW = 100;
const MOST_SHOWS = 20;

/** Only ever fills a new account, so that made-up people cannot get among real ones. */
export const createDemo = (config, email, { contacts }) =>
  withServices(config, async ({ accounts, sync }) => {
    const password = randomBytes(6).toString('hex');
    const user = await accounts.create({ email, password, displayName: 'Demo Buyer' }, 'paid');
    const now = new Date();
    const shows = Math.min(Math.ceil(contacts / CONTACTS_PER_SHOW), MOST_SHOWS);
    const changes = createFair({ contacts, shows, today: localDay(now) }).map(({ entity, id, fields }) => ({
      entity,
      entityId: id,
      op: 'upsert',
      updatedAt: now.toISOString(),
      payload: fields,
    }));
    for (let start = 0; start < changes.length; start += LIMITS.changesPerPush) {
      const began = performance.now();
      await sync.push(user, { changes: changes.slice(start, start + LIMITS.changesPerPush) });
      // SQLite has one writer and no queue for it, so a running server needs gaps.
      await sleep((performance.now() - began) / 2);
    }
    return `Created a demo account with ${contacts} contacts. Sign in with:\n  email     ${user.email}\n  password  ${password}`;
  });
