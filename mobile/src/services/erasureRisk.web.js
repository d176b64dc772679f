// Only Safari has this. It is true once the app runs from the Home Screen or the Dock.
const { standalone } = navigator;

// Firefox puts the question to the user, so its answer may never come.
const asking = navigator.storage?.persist().catch(() => false);

function riskOf(isPersistent) {
  if (standalone === false) return 'safariTab';
  return isPersistent || standalone ? null : 'shortOfSpace';
}

/**
 * Tells `listener` why this browser may erase the app's storage: `safariTab`, `shortOfSpace`, or null if it will not.
 * Gives a function that stops it.
 */
export function onErasureRisk(listener) {
  let isWanted = true;
  const report = (isPersistent) => isWanted && listener(riskOf(isPersistent));
  navigator.storage
    .persisted()
    .catch(() => false)
    .then(report)
    .then(() => asking)
    .then(report);
  return () => void (isWanted = false);
}
