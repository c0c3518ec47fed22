// Packages that publish ES modules or untranspiled source, matched by name prefix.
const TRANSFORMED_PACKAGES = [
  '@dr.pogodin',
  '@expo',
  '@invertase',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 30_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: {
    // The React Native build needs XMLHttpRequest, which Jest lacks.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
