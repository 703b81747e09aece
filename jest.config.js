const SOURCE = '\\.(m?js|jsx|tsx?)$';

/** Beginnings of the names of packages that are published as ES modules or with JSX. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const common = {
  cacheDirectory: '<rootDir>/.cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

const unit = {
  ...common,
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/unit/**/*.test.js'],
  transform: { [SOURCE]: 'babel-jest' },
  setupFiles: ['<rootDir>/test/unit/seed.js'],
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.{js,jsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  resolver: '<rootDir>/test/screens/support/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/nativeModules.js'],
});

module.exports = { projects: [unit, phone('ios'), phone('android')] };
