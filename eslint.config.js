const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', '.artifacts'] },
  expoConfig,
  {
    // tsc checks imports, and these rules parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', '{dev,scripts,bench}/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      complexity: ['error', 15],
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 150, skipBlankLines: true, skipComments: true }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
            },
          ],
          patterns: [{ group: ['../*'], message: 'Use a path alias across directories.' }],
        },
      ],
      'import/no-default-export': 'error',
      'import/no-unresolved': 'off',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*Hint', '(sub)?title', 'description', 'placeholder'],
          },
        },
      ],
    },
  },
  {
    files: ['**/*.d.ts', '**/*.config.ts', 'plugins/**/*.ts'],
    rules: {
      'import/no-default-export': 'off',
      '@typescript-eslint/consistent-type-definitions': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  {
    files: TEST_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`),
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: {
      'max-lines': ['error', { max: 500, skipBlankLines: true }],
      'max-lines-per-function': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
]);
