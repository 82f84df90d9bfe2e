const preset = require('jest-expo/jest-preset');

// These reach Jest as ES modules, on top of those that the preset already transforms.
const ES_MODULES = [
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux-saga',
  '@redux-saga',
  'country-to-currency',
];
const [untransformed, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ...otherPatterns,
  ],
  clearMocks: true,
  // The first render of a test file also compiles React Native.
  testTimeout: 60_000,
};
