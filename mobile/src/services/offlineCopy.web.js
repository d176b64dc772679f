// The service worker holds one whole version of the app. A newer one downloads beside it, and takes over at the next start.
import { onForeground } from './connectivity.js';

const TAKEOVER_PATIENCE_MS = 3000;
const ignoreOffline = () => {};

// Missing over plain HTTP and in some private windows, where the app has no offline copy.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

// A takeover removes the old version's files, so a tab that is waiting for the database must start again too.
let controller = workers?.controller;
workers?.addEventListener('controllerchange', () => {
  if (controller) window.location.reload();
  controller = workers.controller;
});

/** The page reloads meanwhile. Should the browser be slow about it, the old version opens until then. */
function takeOver(waiting) {
  controller ??= waiting;
  waiting.postMessage({ type: 'SKIP_WAITING' });
  return new Promise((resolve) => setTimeout(resolve, TAKEOVER_PATIENCE_MS));
}

/** Call it after claiming the database and before opening it: then no tab has work under way that a takeover could disturb. */
export async function keepOfflineCopy() {
  if (!workers) return;
  const installed = await workers.getRegistration();
  if (installed?.active && installed.waiting) await takeOver(installed.waiting);
  const download = () =>
    workers
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(ignoreOffline);
  download();
  onForeground(download);
}
