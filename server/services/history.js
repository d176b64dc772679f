// An account's order of commits. `head` is the last version given out. Each commit has a random `mark`,
// because a server restored from a backup gives out the same numbers again.
import { Refusal } from '../refusal.js';
import { updateAccount } from './accountRow.js';

const CURSOR = /^(\d{1,15})\.([\w-]{8})(?:\.(\d{1,15}))?$/;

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

/** Moves a locked account to `columns.head`, and gives its new row. */
export async function commit(transaction, account, columns, randomText) {
  const mark = newMark(randomText);
  await transaction.insertInto('commits').values({ account_id: account.id, head: columns.head, mark }).execute();
  await updateAccount(transaction, account, { ...columns, mark });
  return { ...account, ...columns, mark };
}
