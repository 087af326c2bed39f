import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}'];
const view = ['screens', 'components', 'navigation', 'contexts', 'styles'];

const folders = (names, message) => ({
  regex: `^\\.{1,2}/(.*/)?(${names.join('|')})(/|$)`,
  message,
});
const tooling = folders(['dev', 'test', 'bench'], 'Nothing that ships imports tooling.');
const noReact = { regex: '^react(-native)?$', message: 'This layer runs without React.' };
const noPhone = folders(['services/(native|phone)'], 'Only index.js builds the phone services.');

const layer = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(['**/build/', '**/target/', 'dist/', '.cache/']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.tsx', 'src/hooks/**/*.ts'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  // The app keeps no log, so nothing private can end up in one.
  { files: ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },

  layer(['index.js', 'companion/**/*.{ts,tsx}']),
  layer(['App.tsx'], noPhone),
  layer(
    [`src/{${view},localization}/**/*.{ts,tsx}`],
    folders(['store', 'services'], 'Screens reach state through hooks.'),
  ),
  layer(
    ['src/hooks/**/*.{ts,tsx}'],
    folders(['screens', 'components'], 'Hooks know no screens.'),
    noPhone,
  ),
  layer(
    ['src/store/**/*.ts'],
    folders([...view, 'hooks'], 'The store knows no view.'),
    noReact,
    noPhone,
  ),
  layer(
    ['src/services/**/*.ts'],
    folders([...view, 'hooks', 'store'], 'Services sit below the store.'),
  ),
  layer(
    ['src/{types,utils}/**/*.ts'],
    folders([...view, 'hooks', 'store', 'services'], 'Types and rules use nothing above them.'),
    noReact,
  ),
  layer(
    ['companion/{core,protocol}/**/*.ts'],
    folders(
      ['linux', 'windows', 'cli', 'window'],
      'The core knows no operating system or front end.',
    ),
  ),
);
