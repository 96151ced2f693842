import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', '*/test/**'];
const APP_LAYERS = ['app', 'modules', 'domain', 'services', 'shared'].map((layer) => `mobile/src/${layer}`);

/** Sibling folders and files, from the top. Each may import only those after it. */
const ORDERS = {
  'server/src': `main.ts app admin production bank sign-in schedules requests recalls transfers aliases recipients membership
    statements accounts alerts notifications identity messaging notices ledger store http context.ts outside.ts gateways
    database support settings.ts`,
  'mobile/src/modules': `home send history returns qr requests schedules notifications aliases settings signIn unlock common routes.ts`,
  'mobile/src/domain': `root sync home settings identity schedules requests returns qr recipients history notifications payments
    session accounts connection store`,
};

function orderedZones([root, list]) {
  const order = list.split(/\s+/);
  const unplaced = readdirSync(join(import.meta.dirname, root)).filter(
    (name) => !order.includes(name) && !/^\.|\.test\./.test(name),
  );
  if (unplaced.length > 0) throw new Error(`Give ${unplaced.join(', ')} a place in the order of ${root}.`);
  const paths = order.map((name) => `${root}/${name}`);
  return paths.slice(1).map((target, index) => ({ target, from: paths.slice(0, index + 1) }));
}

const zones = [
  ...Object.entries(ORDERS).flatMap(orderedZones),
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
