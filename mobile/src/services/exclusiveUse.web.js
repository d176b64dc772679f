const LOCK = 'database';
const PATIENCE_MS = 500;

/** Resolves once no other tab has the database, and keeps it until this tab closes. `onWaiting` hears when another has it. */
export function claimDatabase(onWaiting) {
  // On a reload the old page lets go a moment later, which is not worth a message.
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((claimed, refused) =>
    navigator.locks
      .request(LOCK, () => {
        claimed();
        return new Promise(() => {});
      })
      .catch(refused),
  ).finally(() => clearTimeout(timer));
}
