const LOCK = 'database';
const PATIENCE_MS = 500;

/** Resolves once no other tab has the database, and keeps it until this tab closes. `onWaiting` hears when another has it. */
export function claimDatabase(onWaiting) {
  if (!window.isSecureContext) {
    throw new Error(
      'This app needs HTTPS to store your data in a browser. Open it at an https:// address, or at localhost on the computer that runs it.',
    );
  }
  // On a reload the old page lets go a moment later, which is not worth a message.
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((claimed) =>
    navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      claimed();
      return new Promise(() => {});
    }),
  );
}
