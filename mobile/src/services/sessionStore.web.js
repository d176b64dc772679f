const KEY = 'session';

/** A browser has no keychain. Its storage is private to the app's own address. */
export const sessionStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
