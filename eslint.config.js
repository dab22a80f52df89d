import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Imports point one way: dev → mobile and server → core. */
function forbidImports(workspaces, paths = []) {
  const group = workspaces.flatMap((name) => [`@keva/${name}`, `**/../${name}/**`]);
  const patterns = [
    { group, message: 'Imports point from dev to mobile and server, then to core.' },
  ];
  return { 'no-restricted-imports': ['error', { patterns, paths }] };
}

const RAW_COMPONENTS = {
  name: 'react-native',
  importNames: ['Text', 'Pressable', 'Alert'],
  message: 'Use the kit in components/ui.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '*/ios', '*/android']),
  { files: ['mobile/**', 'dev/preview/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      'no-nested-ternary': 'error',
      // The compiler checks imports, and knows each workspace's paths.
      'import/no-unresolved': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['core/**'], rules: forbidImports(['dev', 'mobile', 'server']) },
  { files: ['server/**'], rules: forbidImports(['dev', 'mobile']) },
  { files: ['mobile/**'], rules: forbidImports(['dev', 'server'], [RAW_COMPONENTS]) },
  { files: ['mobile/components/ui/**'], rules: forbidImports(['dev', 'server']) },
);
