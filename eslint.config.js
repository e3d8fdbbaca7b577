const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');

const APP = ['app', 'components', 'hooks', 'repositories', 'contexts', 'services'];
const TOOLING = ['dev', 'test', 'bench', 'scripts'];

// Imports run one way: app → components → hooks → repositories → contexts → services → domain, and api → domain, theme.
const zones = [
  ...APP.map((layer, depth) => [layer, [...APP.slice(0, depth), 'api', ...TOOLING]]),
  // Screens reach the server only through hooks.
  ...['app', 'components'].map((layer) => [layer, ['repositories']]),
  ...['app', 'components', 'hooks'].map((layer) => [layer, ['domain/endpoints']]),
  ['domain', [...APP, 'api', 'theme', ...TOOLING]],
  ['theme', [...APP, 'api', ...TOOLING]],
  ['api', [...APP, ...TOOLING]],
  ['scripts', ['dev', 'test', 'bench']],
  ['dev', ['test', 'bench']],
].map(([target, from]) => ({ target, from }));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'test-results'] },
  expo,
  prettier,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
    },
  },
  {
    files: ['{app,components}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        '@tanstack/react-query',
        { name: '@/services/connection', importNames: ['http'] },
        { name: 'react-hook-form', importNames: ['useForm'], message: 'Use useAppForm.' },
      ],
    },
  },
  {
    files: ['{test,bench,dev,scripts}/**', '*.config.*'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  // These rules are about Metro's inlining of settings, and Node reads its own.
  { files: ['{api,dev,bench}/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  // Vitest and Playwright read a fixture's needs from its first parameter, which may be none.
  { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
]);
