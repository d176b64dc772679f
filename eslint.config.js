import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each folder of the app may import those after it, and no others.
const LAYERS = ['navigation', 'screens', 'components', 'store', 'services', 'words', 'sync', 'db'].map(
  (name) => `mobile/src/${name}`,
);
const ONE_WAY = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: 'common', from: ['mobile', 'server'] },
  { target: 'server', from: 'mobile' },
  { target: 'mobile', from: 'server' },
].map((zone) => ({ ...zone, message: 'Imports run one way: see docs/architecture.md.' }));

const ITERATOR = 'CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]';
const ITERATOR_HELPER = '/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/';
const NOT_IN_HERMES = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Iterator"]',
  `MemberExpression[property.name=${ITERATOR_HELPER}] > ${ITERATOR}.object`,
].map((selector) => ({ selector, message: 'Hermes, which runs the phone app, lacks this.' }));

const NO_SQL = { selector: 'MemberExpression[property.name="connection"]', message: 'SQL belongs in mobile/src/db.' };

export default [
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'screenshots/'] },
  ...expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: ONE_WAY }],
    },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  // The peers are installed only by those who run that benchmark.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['common/**', 'mobile/src/db/**'], rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] } },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/db/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES, NO_SQL] },
  },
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
