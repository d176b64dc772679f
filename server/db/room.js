// Whether the database can still take writes. Reads go on working on a full disk, so they cannot tell.
import { randomBytes } from 'node:crypto';
import { LIMITS } from '#common/limits.js';
import { isOutOfRoom } from './outage.js';

const PROBE_BYTES = 750_000;

const probe = async (transaction) => {
  const name = `probe ${randomBytes(8).toString('hex')}`;
  await transaction
    .insertInto('settings')
    .values({ name, value: randomBytes(PROBE_BYTES).toString('base64') })
    .execute();
  await transaction.deleteFrom('settings').where('name', '=', name).execute();
};

/** Adds `checkRoom()`, which throws from a write that found no room until there is room again. */
export function watchingRoom(database) {
  let hasRunOut = false;
  return {
    ...database,
    write: (work) =>
      database.write(work).catch((error) => {
        hasRunOut ||= isOutOfRoom(error);
        throw error;
      }),
    async checkRoom() {
      if (database.freeBytes?.() < LIMITS.requestBytes) throw Object.assign(new Error('The disk is full.'), { code: 'ENOSPC' });
      // A load balancer sends no more writes to a server that is not healthy, so it has to try one itself.
      if (hasRunOut) await database.write(probe);
      hasRunOut = false;
    },
  };
}
