import { isOutage } from './db/outage.js';

/** Leaves out the error's message, in which a database may quote the user's data. */
export function logFailure(what, error) {
  const summary = `${what} failed: ${error.code ?? error.name}`;
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  console.error(isOutage(error) ? `${summary} (the database is unavailable)` : [summary, ...frames].join('\n'));
}
