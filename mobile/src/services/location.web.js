// An address names only the top screen. The stacks beneath it are kept for a reload, so that Back and Save still lead where they did.
const KEY = 'screens';

export function rememberScreens(navigationState) {
  if (navigationState) sessionStorage.setItem(KEY, JSON.stringify(navigationState));
}

export function recallScreens() {
  if (performance.getEntriesByType('navigation')[0]?.type !== 'reload') sessionStorage.removeItem(KEY);
  return JSON.parse(sessionStorage.getItem(KEY)) ?? undefined;
}

/** Whoever signs in next starts at Exhibitions. */
export function forgetLocation() {
  sessionStorage.removeItem(KEY);
  window.history.replaceState(null, '', '/');
}
