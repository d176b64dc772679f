import { Migrator } from 'kysely';
import { MIGRATIONS } from '../migrations/index.js';

const NEWER_RELEASE = 'This database belongs to a newer release, and was left untouched. Install that release or a later one.';

/** The migrations that an open SQLite file has had: none if it is not one of ours. */
export function migrationsIn(connection) {
  const isOurs = connection.prepare("select count(*) = 2 from sqlite_schema where name in ('kysely_migration', 'records')");
  return isOurs.pluck().get() ? connection.prepare('select name from kysely_migration order by name').pluck().all() : [];
}

export const isUpToDate = (connection) => String(migrationsIn(connection)) === String(Object.keys(MIGRATIONS));

export function refuseNewerRelease(connection) {
  if (migrationsIn(connection).some((name) => !MIGRATIONS[name])) throw new Error(NEWER_RELEASE);
}

/** Runs what is missing in one locked transaction, so that servers may start together. */
export async function migrate(database) {
  const { error } = await new Migrator({
    db: database.query,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) throw new Error(NEWER_RELEASE);
  if (error) throw error;
}
