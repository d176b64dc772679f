// The owner's card, which is stored and queued like a record, and merged key by key.
import { fromShared, mergeCards, toShared, withTimes } from '#common/cards/ownCard.js';
import { OWN_CARD } from '#common/cards/publicCard.js';
import { sameContent } from '#common/records/validation.js';
import { acknowledge, enqueue, readChanges } from './pendingChanges.js';
import { readRows, writeRows } from './rows.js';

export const queuedCard = (account) =>
  account.connection.read((sql) => readChanges(sql, account, { status: 'queued', cards: true }));

/** What the server has not been told: the values that are off. */
const unsentPart = (card) => ({
  ...card,
  changedAt: Object.fromEntries(Object.entries(card.changedAt).filter(([key]) => !card.visibleKeys.includes(key))),
  switchedAt: {},
});

/** Takes the server's card, and queues what it lacks. A waiting card is left alone: its answer will bring this too. */
async function adopt(sql, account, served, { isAnswer, lostSince = null }) {
  const [row] = (await readRows(sql, account, [OWN_CARD])).values();
  if (row?.seq) return;
  const { updatedAt, secrets = [] } = served;
  const theirs = fromShared(served);
  const mine = row ? withTimes(row.payload, row.updatedAt) : theirs;
  const merged = mergeCards(theirs, isAnswer ? { ...unsentPart(mine), visibleKeys: theirs.visibleKeys } : mine);
  const payload = { ...merged, secret: mine.secret ?? secrets[0] };
  await writeRows(sql, account, [{ ...OWN_CARD, payload, deleted: false, updatedAt, baseUpdatedAt: updatedAt, lostSince }]);
  const isSecretLost = !isAnswer && payload.secret && !secrets.includes(payload.secret);
  if (isSecretLost || !sameContent(toShared(merged), toShared(theirs))) await enqueue(sql, account, [OWN_CARD]);
}

export const adoptCard = (sql, account, pulled) => adopt(sql, account, pulled, { isAnswer: false });

export const storeCardAnswer = (account, change, served) =>
  account.connection.write(async (sql) => {
    await acknowledge(sql, account, [change]);
    // This answer has no cursor, so until a pull shows the card, a restore could have lost it unnoticed.
    const lostSince = served.updatedAt === change.baseUpdatedAt ? null : served.updatedAt;
    await adopt(sql, account, served, { isAnswer: true, lostSince });
  });
