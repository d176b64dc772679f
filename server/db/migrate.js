import { Migrator } from 'kysely';
import { MIGRATIONS } from '../migrations/index.js';

/** Runs what is missing in one locked transaction, so that servers may start together. */
export async function migrate(database) {
  const { error } = await new Migrator({
    db: database.query,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error('This database belongs to a newer release, and was left untouched. Install that release or a later one.');
  }
  if (error) throw error;
}
