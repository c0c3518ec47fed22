module.exports = {
  root: true,
  extends: '@react-native',
  parserOptions: { ecmaVersion: 'latest' },
  ignorePatterns: [
    'android/',
    'ios/',
    '/server/',
    'coverage/',
    'dist/',
    'playwright-report/',
    'test-results/',
    'src/api/schema.ts',
  ],
  overrides: [
    {
      files: ['index.tsx', 'App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/dev/**'],
                message: 'Only the dev entry points may import dev/.',
              },
            ],
          },
        ],
      },
    },
  ],
};
