// An address names only the top screen. The stacks beneath recent ones are kept, so that Back and Save still lead where they
// did after a reload.
const KEY = 'screensByPath';
const MOST_KEPT = 30;

if (performance.getEntriesByType('navigation')[0]?.type !== 'reload') sessionStorage.removeItem(KEY);

const readAll = () => JSON.parse(sessionStorage.getItem(KEY)) ?? [];

export function rememberScreens(path, state) {
  const others = readAll().filter((entry) => entry.path !== path);
  sessionStorage.setItem(KEY, JSON.stringify([{ path, state }, ...others].slice(0, MOST_KEPT)));
}

export const recallScreens = (path) => readAll().find((entry) => entry.path === path)?.state;

/** Whoever signs in next starts at Exhibitions. */
export function forgetLocation() {
  sessionStorage.removeItem(KEY);
  window.history.replaceState(null, '', '/');
}
