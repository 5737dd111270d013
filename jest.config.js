const preset = require('jest-expo/android/jest-preset');

const SHIPPED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@remix-run',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
  'kysely',
  'cookie',
];

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  testEnvironment: '<rootDir>/test/jest/environment.js',
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')}))`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
  // A cold run compiles for about a minute inside its first test.
  testTimeout: 240_000,
};
