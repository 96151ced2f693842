import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', '*/test/**'];
const APP_LAYERS = ['app', 'modules', 'domain', 'services', 'shared'].map((layer) => `mobile/src/${layer}`);

const zones = [
  { target: 'core', from: ['mobile', 'server', 'dev', 'test'] },
  { target: 'server', from: ['mobile', 'dev', 'test', 'server/test'] },
  { target: 'mobile', from: ['server', 'dev', 'test', 'mobile/test'] },
  { target: 'dev', from: ['test', 'server/test', 'mobile/test'] },
  ...APP_LAYERS.map((target, depth) => ({ target, from: [...APP_LAYERS.slice(0, depth), 'mobile/src/device'] })),
  { target: 'mobile/src/device', from: APP_LAYERS.slice(0, 3) },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', 'screenshots']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.recommended.map((config) => config.rules)),
  },
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc checks what these do, and they parse every dependency to do it.
    rules: Object.fromEntries(
      ['namespace', 'default', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { project: ['*/tsconfig*.json'], tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      // Metro does not shake trees: each of these would put a whole library into the bundle.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['@kinkeli/core/api', '@expo/vector-icons', 'date-fns', 'date-fns/locale'].map((name) => ({
            name,
            allowTypeImports: true,
          })),
        },
      ],
    },
  },
  // Playwright's fixtures call a function named `use`.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
