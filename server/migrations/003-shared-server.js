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
}
