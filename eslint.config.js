import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard';
import { hermesRules } from './frontend/eslint.hermes.js';

const APP_LAYERS = ['navigation', 'screens', 'containers', 'hooks', 'store', 'services'];
const SERVER_ENTRY_LAYERS = ['routes', 'realtime', 'jobs', 'admin'];
const FORBIDDEN_IN_APP = ['backend', 'dev', 'test'];
const FORBIDDEN_IN_SERVER = ['frontend', 'dev', 'test'];

/** Forbids `files` to import from any of `directories`, by relative path or by workspace name. */
function forbidImports(files, directories, extraPatterns = []) {
  const pattern = {
    regex: `^((\\.\\./)+(src/)?|@rookscout/)(${directories.join('|')})/`,
    message: 'This import breaks the layer rules in docs/architecture.md.',
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern, ...extraPatterns] }] },
  };
}

const importRules = [
  forbidImports(
    ['core/src/**'],
    ['frontend', 'backend', 'dev', 'test'],
    [{ regex: '^(node:|react)', message: 'core runs on Node and Hermes: no I/O and no React.' }],
  ),
  forbidImports(['backend/**'], FORBIDDEN_IN_SERVER),
  forbidImports(['backend/src/lib/**'], [...FORBIDDEN_IN_SERVER, ...SERVER_ENTRY_LAYERS]),
  forbidImports(['backend/db/**'], [...FORBIDDEN_IN_SERVER, ...SERVER_ENTRY_LAYERS, 'lib']),
  forbidImports(['frontend/**'], FORBIDDEN_IN_APP),
  ...APP_LAYERS.map((layer, index) =>
    forbidImports(
      [`frontend/src/${layer}/**`],
      [...FORBIDDEN_IN_APP, ...APP_LAYERS.slice(0, index)],
    ),
  ),
  forbidImports(
    ['frontend/src/screens/*/*.js'],
    [...FORBIDDEN_IN_APP, 'navigation'],
    [{ regex: '^\\.\\./[^./]+/', message: 'Screen directories do not import one another.' }],
  ),
  forbidImports(
    ['frontend/src/{components,theme,i18n,utils,config}/**'],
    [...FORBIDDEN_IN_APP, ...APP_LAYERS],
  ),
];

const standardRules = neostandard({
  noStyle: true,
  // Codegen reads the native modules' specs, whose Flow annotations ESLint cannot parse.
  ignores: [
    ...resolveIgnoresFromGitignore(),
    'frontend/assets/generated/',
    'frontend/native/specs/',
  ],
});
const jsxRules = standardRules.find((config) => config.name === 'neostandard/jsx');

export default [
  ...standardRules,
  // neostandard expects JSX only in .jsx files.
  {
    ...jsxRules,
    files: ['{frontend,dev}/**/*.js'],
    ignores: [],
  },
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Handlers such as navigation.goBack are passed under their own names.
    rules: { 'react/jsx-handler-names': 'off' },
  },
  ...importRules,
  { files: ['core/src/**', 'frontend/src/**', 'dev/phone/**'], rules: hermesRules },
  {
    files: ['frontend/**', 'dev/browser/**', 'dev/phone/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: {
      globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' },
    },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['bench/screens/observePage.js', 'dev/browser/**', 'test/{e2e,tour}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/**'],
    ignores: ['test/{e2e,tour}/**'],
    languageOptions: { globals: globals.jest },
  },
];
