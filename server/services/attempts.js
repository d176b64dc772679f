// The limit on wrong passwords. It is per account, because a whole hall shares one address.
import { Refusal } from '../refusal.js';

const MOST_FAILURES = 10;
const WINDOW_MS = 15 * 60_000;

export const NO_FAILURES = { failed_attempts: 0, first_failed_at: 0 };

const timeLeft = (account, now) => (account.failed_attempts ? account.first_failed_at + WINDOW_MS - now : 0);

export function refuseIfLockedOut(account, now) {
  const retryAfterMs = timeLeft(account, now);
  if (account.failed_attempts < MOST_FAILURES || retryAfterMs <= 0) return;
  throw new Refusal('rate_limited', {
    message: `Too many wrong passwords. Try again in ${Math.ceil(retryAfterMs / 60_000)} min.`,
    retryAfterMs,
  });
}

/** The account's columns after one more wrong password. */
export const oneMoreFailure = (account, now) =>
  timeLeft(account, now) > 0 ? { failed_attempts: account.failed_attempts + 1 } : { failed_attempts: 1, first_failed_at: now };
