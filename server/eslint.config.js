import { readdirSync } from 'node:fs';

import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** A feature imports only the features that precede it here, so no cycle can form. */
const FEATURE_LAYERS = {
  foundation: ['users', 'auth', 'audit', 'files', 'notifications'],
  registry: ['districts', 'clubs', 'roles', 'clubRegistration', 'skaters'],
  competition: ['events', 'entries', 'refunds', 'payments', 'transfers', 'broadcasts'],
  workflows: [
    'memberships',
    'skaterManagement',
    'claims',
    'eventManagement',
    'circulars',
    'approvals',
    'rosters',
    'entryLists',
    'checkIns',
    'statements',
    'imports',
    'accountDeletion',
    'recovery',
  ],
  reports: ['overview', 'ledger', 'records', 'system', 'webPages'],
};

const featureNames = Object.values(FEATURE_LAYERS).flat();
for (const directoryName of readdirSync(`${import.meta.dirname}/src/features`)) {
  if (!featureNames.includes(directoryName)) {
    throw new Error(`Feature is missing from FEATURE_LAYERS: directoryName=${directoryName}`);
  }
}

const DEVELOPMENT_CODE = {
  regex: '/(dev|test|bench|scripts)/',
  message: 'src/ imports no development code.',
};
const APP_CODE = {
  regex: '/(app|features)/',
  message: 'Only src/app, src/cli and main.ts import this path.',
};
const SQL_TAG = { regex: '^sql-template-tag$', message: 'SQL belongs in a queries file.' };
const QUERIES = { regex: 'queries[.]js$', message: 'A route calls a service, which authorizes the request.' };

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
  };
}

/** For each file, the last matching entry applies. */
function restrictFeatureImports(featureName, featureIndex) {
  const directory = `src/features/${featureName}`;
  const laterFeatures = {
    regex: `^[.][.]/(${featureNames.slice(featureIndex + 1).join('|')})/`,
    message: `${featureName} imports only the features that precede it in FEATURE_LAYERS.`,
  };
  return [
    restrictImports([`${directory}/**`], [APP_CODE, laterFeatures, SQL_TAG]),
    restrictImports([`${directory}/{queries,*Queries}.ts`], [APP_CODE, laterFeatures]),
    restrictImports([`${directory}/routes.ts`], [APP_CODE, laterFeatures, SQL_TAG, QUERIES]),
  ];
}

export default defineConfig([
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['src/**'], [APP_CODE]),
  restrictImports(['src/{app,cli}/**', 'src/main.ts'], []),
  featureNames.flatMap(restrictFeatureImports),
]);
