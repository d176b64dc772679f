import { sql } from 'kysely';

const zero = (column) => column.notNull().defaultTo(0);

export async function up(query) {
  const accounts = query.schema.alterTable('accounts');
  await accounts.addColumn('stored_bytes', 'bigint', zero).execute();
  await accounts.addColumn('overdraft_bytes', 'bigint', zero).execute();
  await accounts.addColumn('deleted_at', 'bigint').execute();
  await accounts.addColumn('failures', 'text', (column) => column.notNull().defaultTo('[]')).execute();
  await accounts.dropColumn('failed_attempts').execute();
  await accounts.dropColumn('first_failed_at').execute();
  await query.schema.alterTable('records').addColumn('forked_at', 'bigint').execute();
  await query.schema
    .createIndex('accounts_to_erase')
    .on('accounts')
    .column('deleted_at')
    .where('deleted_at', 'is not', null)
    .execute();

  await sql`update accounts set stored_bytes = (
    select coalesce(sum(bytes + length(settled) + length(edits)), 0) from records where account_id = accounts.id
  )`.execute(query);

  // The last release may have been killed while it erased an account. An emptied row asks for one more erasure.
  await sql`insert into accounts (id, email, display_name, password_hash, plan, live_counts, mark, card_token, created_at, deleted_at)
    select 'erased', 'erased', '', '', 'free', '{}', '', 'erased', 0, 0 from settings where name = 'signing_secret'`.execute(
    query,
  );
}
