// Stores what the server answered.
import { adoptRecords } from './adopt.js';
import { noteBasesNeeded } from './bases.js';
import { adoptCard } from './ownCard.js';
import { acknowledge, setStatus } from './pendingChanges.js';
import { renumber } from './restore/renumber.js';

async function settle(sql, account, batch, { results = [], hasMore }) {
  noteBasesNeeded(account, batch, results);
  await renumber(sql, account, batch, results);
  const withStatus = (...statuses) => batch.filter((_change, index) => statuses.includes(results[index].status));
  // An edit that lost stays queued until the pull has brought its Review entry, so that this device always holds a copy.
  await acknowledge(sql, account, hasMore ? withStatus('applied') : withStatus('applied', 'superseded'));
  for (const status of ['over_limit', 'rejected']) {
    for (const reason of new Set(results.flatMap((result) => (result.status === status ? [result.message] : [])))) {
      const refused = batch.filter((_change, index) => results[index].status === status && results[index].message === reason);
      await setStatus(sql, account, refused, status, reason);
    }
  }
}

/** Stores the results of a push and the page of a pull in one transaction, with the cursor that vouches for them. */
export const storeAnswer = (account, batch, answer, receivedAt) =>
  account.connection.write(async (sql) => {
    const { results = [], records, card, plan, cursor, hasMore, serverTime } = answer;
    await settle(sql, account, batch, answer);
    const standing = (wanted) => results.flatMap(({ status, record }) => (status === wanted && record) || []);
    // What beat a change is taken only once that is acknowledged, and so after its Review entry.
    await adoptRecords(sql, account, [...records, ...standing('superseded')], { inOrder: true });
    await adoptRecords(sql, account, standing('applied'));
    if (card) await adoptCard(sql, account, card);
    await account.update(sql, {
      ...(plan !== account.user.plan && { user: { ...account.user, plan } }),
      seen: cursor,
      hasMore,
      seenAt: serverTime,
      clockOffset: Date.parse(serverTime) - receivedAt,
    });
  });
