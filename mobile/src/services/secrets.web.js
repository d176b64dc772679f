/** A browser has no keychain. Its storage is private to the app's own address. */
export const secrets = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, text) => localStorage.setItem(name, text),
  remove: async (name) => localStorage.removeItem(name),
};
