const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A feature imports only the features that precede it in this list, so no cycle is possible. */
const FEATURE_LAYERS = {
  foundation: ['auth', 'attachments', 'notifications', 'receipts'],
  registry: ['clubs', 'skaters', 'claims', 'directory', 'people'],
  competition: ['events', 'circulars', 'entryList', 'checkIn', 'entries', 'payments'],
  administration: [
    'approvals',
    'clubAdministration',
    'districts',
    'eventEditor',
    'refunds',
    'ledger',
    'records',
    'audit',
    'imports',
  ],
  overview: ['onboarding', 'skaterProfile', 'account', 'home', 'manage'],
};

const featureNames = Object.values(FEATURE_LAYERS).flat();
const unlistedNames = readdirSync(`${__dirname}/src/features`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !featureNames.includes(entry.name))
  .map(({ name }) => name);
if (unlistedNames.length > 0)
  throw new Error(`Features missing from FEATURE_LAYERS: ${unlistedNames.join(', ')}`);

/** Imports go app → features → core → shared, and one feature reaches another through its index.ts only. */
const IMPORT_ZONES = [
  { target: './src/shared', from: ['./src/core', './src/features', './src/app'] },
  { target: './src/core', from: ['./src/features', './src/app'] },
  { target: './src/features', from: './src/app' },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './server'] },
  ...featureNames.map((featureName, index) => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [
      `./${featureName}`,
      ...featureNames.slice(0, index).map((otherName) => `./${otherName}/index.ts`),
    ],
    message: 'A feature imports only the index.ts of the features that precede it in FEATURE_LAYERS.',
  })),
];

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', '**/android', '**/ios', 'src/core/api/generated'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by path: Metro bundles the whole index.',
          })),
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=PagedList] > JSXAttribute[name.name=renderItem] > * > ArrowFunctionExpression',
          message: 'An inline renderItem re-renders every row: pass a module’s function or a useCallback.',
        },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    ignores: ['src/features/*/api.ts', '**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/core/api/apiClient', '**/core/api/pageRequests', '**/core/api/shareCsv'] },
            { group: ['**/core/api/useScreenQuery'] },
            { group: ['**/core/api/usePagedQuery'], importNames: ['usePagedQuery', 'usePageSelection'] },
            { group: ['@tanstack/react-query'], importNamePattern: '^use.*Quer(y|ies)$' },
          ].map((pattern) => ({
            ...pattern,
            message: 'Requests and queries belong in the feature’s api.ts.',
          })),
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixture callback `use` is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
