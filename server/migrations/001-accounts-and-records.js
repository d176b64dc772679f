// Times are milliseconds, and structured values are JSON text, so that both databases read them alike.
const required = (column) => column.notNull();
const primary = (column) => column.notNull().primaryKey();
const unique = (column) => column.notNull().unique();
const zero = (column) => column.notNull().defaultTo(0);
const owner = (column) => column.notNull().references('accounts.id').onDelete('cascade');

export async function up({ schema }) {
  await schema.createTable('settings').addColumn('name', 'text', primary).addColumn('value', 'text', required).execute();

  await schema
    .createTable('accounts')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', unique)
    .addColumn('display_name', 'text', required)
    .addColumn('password_hash', 'text', required)
    .addColumn('failed_attempts', 'integer', zero)
    .addColumn('first_failed_at', 'bigint', zero)
    .addColumn('plan', 'text', required)
    .addColumn('live_counts', 'text', required)
    .addColumn('head', 'bigint', zero)
    .addColumn('mark', 'text', required)
    .addColumn('card_token', 'text', unique)
    .addColumn('card', 'text')
    .addColumn('card_version', 'bigint', zero)
    .addColumn('created_at', 'bigint', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('account_id', 'text', owner)
    .addColumn('id', 'text', required)
    .addColumn('used_at', 'bigint', required)
    .addPrimaryKeyConstraint('sessions_key', ['account_id', 'id'])
    .execute();

  await schema
    .createTable('commits')
    .addColumn('account_id', 'text', owner)
    .addColumn('head', 'bigint', required)
    .addColumn('mark', 'text', required)
    .addPrimaryKeyConstraint('commits_key', ['account_id', 'head'])
    .execute();

  // The key is "account/entity/id" in one column, which leaves a query planner no scan to prefer for a long list of keys.
  await schema
    .createTable('records')
    .addColumn('key', 'text', primary)
    .addColumn('account_id', 'text', owner)
    .addColumn('version', 'bigint', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('stamp', 'bigint', required)
    .addColumn('writer', 'text', required)
    .addColumn('settled', 'text', required)
    .addColumn('edits', 'text', required)
    .addColumn('payload', 'text')
    .execute();
  await schema.createIndex('records_in_order').on('records').columns(['account_id', 'version', 'bytes']).execute();
}
