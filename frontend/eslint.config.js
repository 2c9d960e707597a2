const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'src/services/api/generated.ts'] },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/**'], rules: { 'no-restricted-imports': ['error', { patterns: ['./*', '../*'] }] } },
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './modules', './index.ts'], from: ['./dev', './e2e', './tests'] },
            { target: './src/features', from: './src/app' },
            {
              target: [
                './src/components',
                './src/constants',
                './src/hooks',
                './src/services',
                './src/store',
                './src/utils',
              ],
              from: ['./src/app', './src/features'],
            },
            { target: './src/components', from: ['./src/services', './src/store'] },
          ],
        },
      ],
    },
  },
]);
