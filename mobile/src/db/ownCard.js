// The owner's card, which is stored and queued like a record, and merged key by key.
import { fromShared, instantAfter, mergeCards, toShared, withTimes } from '#common/cards/ownCard.js';
import { OWN_CARD } from '#common/cards/publicCard.js';
import { sameContent } from '#common/records/validation.js';
import { acknowledge, enqueue, readChanges } from './pendingChanges.js';
import { readRows, writeRows } from './rows.js';

export const queuedCard = (account) =>
  account.connection.read((sql) => readChanges(sql, account, { status: 'queued', cards: true }));

/** What the server cannot know of a card that it has just been sent: the values that either of the two has off. */
function unsentPart(card, { visibleKeys }) {
  const isHeld = ([key]) => card.visibleKeys.includes(key) && visibleKeys.includes(key);
  const changedAt = Object.fromEntries(Object.entries(card.changedAt).filter((entry) => !isHeld(entry)));
  return { values: card.values, visibleKeys, changedAt, switchedAt: {} };
}

/** An empty box elsewhere erases no value that is off here: its owner there has never seen it. */
function sparingHidden(theirs, mine, keysOn) {
  const isSpared = (key) => !theirs.values[key] && mine.values[key] && !keysOn.includes(key);
  const later = Object.entries(theirs.changedAt).flatMap(([key, time]) => (isSpared(key) ? [[key, instantAfter(time)]] : []));
  return { ...mine, changedAt: { ...mine.changedAt, ...Object.fromEntries(later) } };
}

/** Takes the server's card, and queues what it lacks. A waiting card is left alone: its answer will bring this too. */
async function adopt(sql, account, served, { isAnswer, lostSince = null }) {
  const [row] = (await readRows(sql, account, [OWN_CARD])).values();
  if (row?.seq) return;
  const { updatedAt, secrets = [] } = served;
  const theirs = fromShared(served);
  const mine = row ? withTimes(row.payload, row.updatedAt) : theirs;
  const merged = mergeCards(theirs, sparingHidden(theirs, isAnswer ? unsentPart(mine, theirs) : mine, mine.visibleKeys));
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
