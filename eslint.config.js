import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const packages = ['app', 'server', 'contract', 'places', 'spec-reader', 'acceptance'];
const tests = [
  '**/*.test.{ts,tsx}',
  '**/testing/**',
  '{acceptance,device-tests}/**',
  '**/*.config.{js,ts}',
];

const deviceLibraries = {
  regex:
    '^(expo-(?!router|status-bar|font)|@react-native-|@rnmapbox/|@sentry/|react-native-webview|idb-keyval)',
  message: 'Only platform/ imports device libraries.',
};
const httpClient = { group: ['ofetch'], message: 'Only api/ makes requests.' };

/** Lets `files` in a package import the `allowed` packages, by name, and no others of ours. */
function boundary(name, allowed, { files = `${name}/**`, alsoForbid = [] } = {}) {
  const forbidden = packages.filter((other) => other !== name && !allowed.includes(other));
  const message = `${name} may import only: ${allowed.join(', ') || 'itself'}.`;
  const patterns = [
    { regex: `^@leads/(${forbidden.join('|')})(/|$)`, message },
    { regex: `^(\\.\\./)+(${packages.join('|')})/src/`, message },
    ...alsoForbid,
  ];
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const notInHermes = 'Hermes lacks this, which neither Jest nor a browser shows.';
const hermesIntl = ['Collator', 'DateTimeFormat', 'NumberFormat'];

const sharedWithApp = ['contract', 'places'];

export default defineConfig(
  globalIgnores(['**/dist', '**/generated', '**/.expo', '**/test-results', '.data']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Metro resolves fonts and other assets only through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|png|html)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{app,contract,places}/src/**'],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: notInHermes }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: notInHermes },
        { object: 'Intl', allowProperties: hermesIntl, message: notInHermes },
      ],
    },
  },
  boundary('contract', []),
  boundary('places', ['contract']),
  boundary('spec-reader', ['contract']),
  boundary('server', ['contract', 'places', 'spec-reader']),
  boundary('acceptance', ['contract']),
  boundary('app', sharedWithApp, { alsoForbid: [deviceLibraries, httpClient] }),
  boundary('app', sharedWithApp, { files: 'app/src/api/**', alsoForbid: [deviceLibraries] }),
  boundary('app', sharedWithApp, { files: 'app/src/platform/**', alsoForbid: [httpClient] }),
  boundary('app', [...sharedWithApp, 'acceptance'], {
    files: 'app/**/{*.test.ts,*.test.tsx,testing/**}',
  }),
);
