export const cursorKey = (account) => `cursor/${account.id}`;

/** The pull cursor, kept in AsyncStorage and trusted only while the database says that it stored that very page. */
export function createCursor(account, storage) {
  const key = cursorKey(account);
  return {
    async read() {
      const cursor = await storage.getItem(key);
      return cursor === account.seen ? cursor : null;
    },
    write: (cursor) => storage.setItem(key, cursor),
  };
}
