/** The AsyncStorage key of one of an account's small settings. */
export const accountSetting = (account, name) => `account/${account.id}/${name}`;

/** The pull cursor, kept in AsyncStorage and trusted only while the database says that it stored that very page. */
export function createCursor(account, storage) {
  const key = accountSetting(account, 'cursor');
  return {
    async read() {
      const cursor = await storage.getItem(key);
      return cursor === account.seen ? cursor : null;
    },
    write: (cursor) => storage.setItem(key, cursor),
  };
}
