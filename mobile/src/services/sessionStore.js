import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

/** Keeps the session, as text, in the phone's keychain. */
export const sessionStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (text) => SecureStore.setItemAsync(KEY, text),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
