import { onConnectivity, onForeground } from './connectivity.js';

// A hall's Wi-Fi starts and stops working with no word from the system.
const EVERY_MS = 15_000;

/** Calls `attempt` whenever the server may have come within reach, at once if there is a network. Gives a function that stops it. */
export function onChanceToConnect(attempt) {
  const timer = setInterval(attempt, EVERY_MS);
  const stoppers = [onConnectivity((isOnline) => isOnline && attempt()), onForeground(attempt), () => clearInterval(timer)];
  return () => stoppers.forEach((stop) => stop());
}
