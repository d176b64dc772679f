// An account's order of commits. `head` is the last version given out. Each commit has a random `mark`,
// because a server restored from a backup gives out the same numbers again.
import { Refusal } from '../refusal.js';
import { updateAccount } from './accountRow.js';

const CURSOR = /^(\d{1,15})\.([\w-]{8})(?:\.(\d{1,15}))?$/;
// A device further behind than this is treated as after a restore, and loses nothing.
const COMMITS_KEPT = 100_000;
const VERSIONS_BETWEEN_TRIMS = 1000;

export const newMark = (randomText) => randomText(6);

/** "head.mark", and ".position" if the reader has not reached the head. */
export const toCursor = ({ head, mark }, position = head) =>
  position === head ? `${head}.${mark}` : `${head}.${mark}.${position}`;

async function isInHistory(query, account, head, mark) {
  if (head >= account.head) return head === account.head && mark === account.mark;
  const commit = await query
    .selectFrom('commits')
    .select('mark')
    .where('account_id', '=', account.id)
    .where('head', '=', head)
    .executeTakeFirst();
  return commit?.mark === mark;
}

/** The version up to which a cursor has read, or 0 with none. Refuses one that this history did not give out. */
export async function positionOf(query, account, cursor) {
  if (cursor == null || cursor === '') return 0;
  const [, head, mark, position = head] = (typeof cursor === 'string' && CURSOR.exec(cursor)) || [];
  if (!mark || Number(position) > Number(head) || !(await isInHistory(query, account, Number(head), mark)))
    throw new Refusal('cursor_unknown');
  return Number(position);
}

function trimHistory(transaction, { id }) {
  const oldestKept = transaction
    .selectFrom('commits')
    .select('head')
    .where('account_id', '=', id)
    .orderBy('head', 'desc')
    .limit(1)
    .offset(COMMITS_KEPT - 1);
  return transaction.deleteFrom('commits').where('account_id', '=', id).where('head', '<', oldestKept).execute();
}

const stretchOf = (head) => Math.floor(head / VERSIONS_BETWEEN_TRIMS);

/** Moves a locked account to `columns.head`, and gives its new row. */
export async function commit(transaction, account, columns, randomText) {
  const mark = newMark(randomText);
  await transaction.insertInto('commits').values({ account_id: account.id, head: columns.head, mark }).execute();
  await updateAccount(transaction, account, { ...columns, mark });
  if (columns.head > COMMITS_KEPT && stretchOf(columns.head) > stretchOf(account.head)) await trimHistory(transaction, account);
  return { ...account, ...columns, mark };
}
