// The limit on wrong passwords. It is per account, because a whole hall shares one address. Strangers share one
// allowance, and each device that has signed in before has its own, so that no one can lock the owner out.
import { Refusal } from '../refusal.js';

const MOST_FAILURES = 10;
// Whoever once knew the password may have collected device keys, so those from before its last change share this.
const MOST_FROM_EARLIER_DEVICES = 30;
const WINDOW_MS = 15 * 60_000;

export const STRANGER = null;
export const asEarlier = (device) => `earlier ${device}`;
export const isEarlier = (device) => device !== STRANGER && device.startsWith('earlier ');
export const NO_FAILURES = { failures: '[]' };

const recentFailures = (account, now) => JSON.parse(account.failures).filter(({ at }) => at + WINDOW_MS > now);

const lockedUntil = (failures, most) => (failures.length < most ? 0 : failures.at(-most).at + WINDOW_MS);

export function refuseIfLockedOut(account, device, now) {
  const recent = recentFailures(account, now);
  const own = recent.filter((failure) => failure.device === device);
  const shared = isEarlier(device) ? recent.filter((failure) => isEarlier(failure.device)) : [];
  const retryAfterMs = Math.max(lockedUntil(own, MOST_FAILURES), lockedUntil(shared, MOST_FROM_EARLIER_DEVICES)) - now;
  if (retryAfterMs <= 0) return;
  throw new Refusal('rate_limited', {
    message: `Too many wrong passwords. Try again in ${Math.ceil(retryAfterMs / 60_000)} min.`,
    retryAfterMs,
  });
}

/** The account's columns after an attempt. The right password clears only the failures of its own device. */
export function afterAttempt(account, device, isRight, now) {
  const recent = recentFailures(account, now);
  const failures = isRight ? recent.filter((failure) => failure.device !== device) : [...recent, { device, at: now }];
  return { failures: JSON.stringify(failures) };
}
