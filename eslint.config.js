import {defineConfig, globalIgnores} from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

// A feature imports only from features listed before it, which rules out cycles between features.
const SERVER_FEATURES = [
  'utils',
  'db',
  'http',
  'realtime',
  'schools',
  'notifications',
  'standings',
  'chat',
  'games',
  'leagues',
  'brackets',
  'results',
  'scheduling',
  'free-agents',
  'teams',
  'registrations',
  'stats',
  'announcements',
  'accounts',
];

const forbidImports = (target, from) => ({target, from});

const importZones = [
  forbidImports('contract', ['app', 'server', 'dev', 'e2e', 'bench']),
  forbidImports('app', ['server', 'dev', 'e2e', 'bench']),
  forbidImports('server', ['app', 'dev', 'e2e', 'bench']),
  forbidImports(['app/src', 'app/adapters', 'app/index.ts', 'dev'], 'app/test'),
  forbidImports(
    ['server/src', 'server/adapters', 'server/main.ts', 'server/cli.ts', 'dev'],
    'server/test',
  ),
  forbidImports(
    ['server/src', 'server/adapters', 'server/main.ts', 'server/cli.ts'],
    'server/tools',
  ),
  forbidImports('app/src', 'app/adapters'),
  forbidImports('server/src', 'server/adapters'),
  forbidImports('app/src/components', ['app/src/scenes', 'app/src/navigation']),
  forbidImports(
    ['app/src/repositories', 'app/src/networking', 'app/src/managers', 'app/src/redux'],
    ['app/src/scenes', 'app/src/components', 'app/src/navigation'],
  ),
  forbidImports('app/src/networking', 'app/src/repositories'),
  ...SERVER_FEATURES.slice(0, -1).map((feature, index) =>
    forbidImports(
      `server/src/${feature}`,
      SERVER_FEATURES.slice(index + 1).map(later => `server/src/${later}`),
    ),
  ),
];

/** Path zones do not see an import by workspace name. */
const forbidWorkspaces = (directory, names) => ({
  files: [`${directory}/**`],
  rules: {'no-restricted-imports': ['error', {patterns: names.map(name => `@pinnie/${name}`)}]},
});

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-phones', '**/.expo', '**/test-results']),
  expoConfig,
  forbidWorkspaces('contract', ['app', 'server', 'dev']),
  forbidWorkspaces('app', ['server', 'dev']),
  forbidWorkspaces('server', ['app', 'dev']),
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      // RTK Query types an endpoint without an argument or a result as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    settings: {'import/ignore': ['node_modules']},
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': ['error', {basePath: import.meta.dirname, zones: importZones}],
      'import/order': ['error', {alphabetize: {order: 'asc', caseInsensitive: true}}],
      // Text is never parsed as HTML, and copy reads better with its apostrophes.
      'react/no-unescaped-entities': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
);
