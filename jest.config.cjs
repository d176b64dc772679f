const SHIPPED_AS_ESM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  '@shopify/flash-list',
  '@exodus/bytes',
  'node-diff3',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test/app'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/nativeModules.js', '<rootDir>/test/app/support/hardware.js'],
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_ESM.join('|')}))`],
  testTimeout: 120_000,
};
