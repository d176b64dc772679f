// How much one account may store.
import { storedBytes, textBytes } from './records.js';

export const MEGABYTE = 1_000_000;
export const DEFAULT_QUOTAS = { free: 20 * MEGABYTE, paid: 1000 * MEGABYTE };

// Even a delete leaves a little behind. A full account must be able to tidy up, yet not grow for ever by doing so.
export const MOST_OVERDRAFT_BYTES = 2 * MEGABYTE;

const inWords = (bytes) => (bytes >= 1000 * MEGABYTE ? `${bytes / (1000 * MEGABYTE)} GB` : `${bytes / MEGABYTE} MB`);

const addsText = (stored, record, loser) => textBytes(record) + textBytes(loser?.payload) > textBytes(stored);

/** Counts one push. `claim` is the `claimSpace` of common/sync/pushRules.js, and `columns()` is what the account then holds. */
export function openQuota(account, quotas) {
  const quota = quotas[account.plan];
  let used = account.stored_bytes;
  let overdraft = account.overdraft_bytes;

  return {
    claim(stored, record, loser) {
      const growth = storedBytes(record) + storedBytes(loser) - storedBytes(stored);
      const isOver = used + growth > quota;
      if (isOver && growth > 0 && (addsText(stored, record, loser) || overdraft + growth > MOST_OVERDRAFT_BYTES))
        return `This account has filled its ${inWords(quota)} on the server. Delete what you no longer need, or ask for more room.`;
      used += growth;
      overdraft = isOver ? Math.max(0, overdraft + growth) : 0;
      return null;
    },
    columns: () => ({ stored_bytes: used, overdraft_bytes: overdraft }),
  };
}
