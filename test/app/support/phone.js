// The state of the phone under the app: what survives a restart, and what the system reports.
export const phone = {
  /** The real SQLite database, kept open across restarts. */
  sqlite: null,
  keychain: new Map(),
  /** The message with which the keystore fails, if it does. */
  keystoreFault: null,
  isOnline: true,
  networkListeners: new Set(),
  appStateListeners: new Set(),
};

export function setOnline(isOnline) {
  phone.isOnline = isOnline;
  for (const listener of phone.networkListeners) listener({ isConnected: isOnline });
}

export function setAppState(state) {
  for (const listener of phone.appStateListeners) listener(state);
}

export function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
