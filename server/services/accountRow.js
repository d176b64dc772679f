// Reading the account row, which every service starts from.
import { fromShared } from '#common/cards/ownCard.js';
import { makeToken } from '#common/cards/token.js';
import { Refusal } from '../refusal.js';

export const accountGone = () =>
  new Refusal('unauthorized', { message: 'This account no longer exists.', details: { accountDeleted: true } });

async function existing(select) {
  const account = await select.executeTakeFirst();
  if (!account) throw accountGone();
  return account;
}

/** A deleted account keeps a row until its records have been erased. */
export const liveAccounts = (query) => query.selectFrom('accounts').selectAll('accounts').where('deleted_at', 'is', null);

const selectAccount = (query, id) => liveAccounts(query).where('id', '=', id);

/** Runs `work(transaction, account)` under a lock on the account, with its row as it is then, and tells its waiting devices. */
export async function changeAccount(database, { id }, work) {
  const result = await database.write(async (transaction) =>
    work(transaction, await existing(database.locking(selectAccount(transaction, id)))),
  );
  database.news.announce(id);
  return result;
}

/** Runs `work(transaction, account)` on one moment of the database. */
export const readAccount = (database, { id }, work) =>
  database.read(async (transaction) => work(transaction, await existing(selectAccount(transaction, id))));

export const updateAccount = (query, { id }, columns) =>
  query.updateTable('accounts').set(columns).where('id', '=', id).execute();

export const toUser = (account) => ({
  id: account.id,
  email: account.email,
  displayName: account.display_name,
  plan: account.plan,
  createdAt: new Date(account.created_at).toISOString(),
  cardToken: currentToken(account),
});

/** The stored card, with the times and secrets that only its owner's devices get. */
export const ownersCardOf = (account) => JSON.parse(account.card);

export function cardOf(account) {
  const card = ownersCardOf(account);
  return card && { fields: card.fields, visibleKeys: card.visibleKeys, updatedAt: card.updatedAt };
}

function currentToken(account) {
  const card = ownersCardOf(account);
  return card?.secrets ? makeToken(account.card_token, { ...fromShared(card), secret: card.secrets[0] }) : account.card_token;
}
