import * as SecureStore from 'expo-secure-store';

/** Keeps text in the phone's keychain. */
export const secrets = {
  read: (name) => SecureStore.getItemAsync(name),
  write: (name, text) => SecureStore.setItemAsync(name, text),
  remove: (name) => SecureStore.deleteItemAsync(name),
};
