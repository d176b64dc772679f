import { sql } from 'kysely';

// Every token of an account starts with the same eight characters.
export const up = (database) =>
  sql`CREATE INDEX accounts_by_card_handle ON accounts (substr(card_token, 1, 8))`.execute(database);
