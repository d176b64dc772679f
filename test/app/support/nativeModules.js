// Stand-ins for native code, which cannot run under Jest. SQLite is real.
import { AppState } from 'react-native';
import { openNodeSqlite } from '#test/support/nodeSqlite.js';
import { phone as mockPhone, subscribe as mockSubscribe } from './phone.js';

const mockOpenSqlite = openNodeSqlite;

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => (mockPhone.sqlite ??= mockOpenSqlite()) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `tradeshowcontacts://${path}`,
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-secure-store', () => {
  // As in the library's Android module, reading and writing need the keystore, and deleting does not.
  function unlocked() {
    if (mockPhone.keystoreFault) throw new Error(mockPhone.keystoreFault);
    return mockPhone.keychain;
  }
  return {
    getItemAsync: async (key) => (mockPhone.keychain.has(key) ? unlocked().get(key) : null),
    setItemAsync: async (key, value) => void unlocked().set(key, value),
    deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
  };
});
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.isOnline }),
  addNetworkStateListener: (listener) => mockSubscribe(mockPhone.networkListeners, listener),
}));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({ __esModule: true, default: 'Icon' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const mock = require('react-native-reanimated/mock');
  // A real shared value lasts across renders.
  return { ...mock, useSharedValue: (value) => require('react').useState(mock.useSharedValue(value))[0] };
});

// Nothing is laid out under Jest, so lists are told that they are a phone's size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

afterEach(() => void (mockPhone.keystoreFault = null));

AppState.addEventListener = (_event, listener) => mockSubscribe(mockPhone.appStateListeners, listener);
