module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'e2e/output/', 'src/services/api/generated/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**', 'dev/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                message: 'Import lucide-react-native/icons/<name>: the index adds 1.9 MB.',
              },
            ],
            patterns: ['**/dev/**', '**/test/**'],
          },
        ],
      },
    },
  ],
};
