const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gorhom',
  '@op-engineering',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60000,
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
  moduleNameMapper: {
    '^(dev|test)/(.*)$': '<rootDir>/$1/$2',
    // Metro resolves the package's `react-native` field, which names its source.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
