import { acknowledge, enqueue, setStatus } from '#db/pendingChanges.js';
import { adoptRecords } from './adopt.js';
import { adoptCard } from './card.js';

/** A phone restored from its own backup can reuse numbers, which the server takes for repeats. Those changes go again. */
async function renumber(sql, account, batch, results) {
  const outdated = batch.filter((_change, index) => results[index].lastSeq);
  if (!outdated.length) return;
  account.saveNumbers.skipPast(Math.max(...results.map(({ lastSeq = 0 }) => lastSeq)));
  await enqueue(sql, account, outdated);
}

async function settle(sql, account, batch, { results = [], hasMore }) {
  await renumber(sql, account, batch, results);
  const withStatus = (...statuses) => batch.filter((_change, index) => statuses.includes(results[index].status));
  // An edit that lost stays queued until the pull has brought its Review entry, so that this device always holds a copy.
  await acknowledge(sql, account, hasMore ? withStatus('applied') : withStatus('applied', 'superseded'));
  await setStatus(sql, account, withStatus('over_limit'), 'over_limit');
  for (const [index, { status, message }] of results.entries()) {
    if (status === 'rejected') await setStatus(sql, account, [batch[index]], 'rejected', message);
  }
}

/** Stores the results of a push and the page of a pull in one transaction, with the cursor that vouches for them. */
export const storeAnswer = (account, batch, answer, receivedAt) =>
  account.connection.write(async (sql) => {
    const { results = [], records, card, plan, cursor, serverTime } = answer;
    await settle(sql, account, batch, answer);
    await adoptRecords(sql, account, records, { inOrder: true });
    await adoptRecords(
      sql,
      account,
      results.flatMap(({ record }) => record ?? []),
    );
    if (card) await adoptCard(sql, account, card);

    const state = {
      user: { ...account.user, plan },
      seen: cursor,
      seenAt: serverTime,
      clockOffset: Date.parse(serverTime) - receivedAt,
    };
    await sql.run(
      'UPDATE accounts SET user = ?, seen = ?, seen_at = ?, clock_offset = ? WHERE id = ?',
      JSON.stringify(state.user),
      state.seen,
      state.seenAt,
      state.clockOffset,
      account.id,
    );
    sql.afterCommit(() => {
      const planChanged = plan !== account.user.plan;
      Object.assign(account, state);
      if (planChanged) account.emit({ user: account.user });
    });
  });
