const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@rapideditor',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  fakeTimers: { enableGlobally: true },
  // The first render in a test file includes the transformation of React Native's modules.
  testTimeout: 60_000,
};
