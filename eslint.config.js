import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import prettier from 'eslint-plugin-prettier/recommended';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { HERMES_LINT_RULES } from './scripts/hermesLintRules.js';

const APP_FOLDERS = ['components', 'device', 'hooks', 'locales', 'network', 'scenes', 'screens'];
const APP_FILES = ['App.js', 'Navigation.js', 'i18n.js', 'index.js'];
const SHIPPED = [...APP_FOLDERS, ...APP_FILES, 'constants', 'libs', 'server'];
const NODE_FILES = ['{__tests__,benchmarks,dev,e2e,scripts,server}/**', '*.config.{js,cjs}'];

const onlyNetworkUsesAxios = { group: ['axios'], message: 'Only network/ talks to the server.' };
const libsArePure = {
  regex: '^(react|expo|zustand|i18next|@expo|@react-|@sentry|node:)',
  message: 'libs/ is pure logic that runs anywhere.'
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'coverage/', 'dev/.data/', 'test-results/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  prettier,
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    languageOptions: {
      ecmaVersion: 'latest',
      globals: {
        ...globals['shared-node-browser'],
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly'
      }
    },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: SHIPPED, from: 'dev', message: 'Nothing shipped imports dev/.' },
            { target: 'libs', from: [...APP_FOLDERS, ...APP_FILES, 'assets', 'server'] }
          ]
        }
      ]
    }
  },
  {
    ignores: [...NODE_FILES, 'network/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [onlyNetworkUsesAxios] }] }
  },
  {
    files: ['libs/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [onlyNetworkUsesAxios, libsArePure] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Pass randomness in.' },
        { object: 'Date', property: 'now', message: 'Pass the clock in.' }
      ]
    }
  },
  { ignores: NODE_FILES, rules: HERMES_LINT_RULES },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: ['{benchmarks,dev,e2e,scripts}/**'], languageOptions: { globals: globals.browser } },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } }
];
