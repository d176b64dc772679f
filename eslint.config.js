import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

export default [
  { ignores: ['dist/', '.expo/', 'android/', 'ios/'] },
  ...expo,
  {
    languageOptions: { globals: globals.node },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }], 'prefer-const': 'error' },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  // The peers are installed only by those who run that benchmark.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['common/**', 'mobile/src/db/**', 'mobile/src/sync/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|node:)', message: 'This code also runs in Node.' }] },
      ],
    },
  },
];
