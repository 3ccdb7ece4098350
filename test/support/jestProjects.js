const path = require('node:path');

const ESM_ONLY_PACKAGES = ['@noble', 'birpc', 'mime', 'modern-tar', 'p-limit', 'pretty-bytes', 'yocto-queue'];

const REACT_NATIVE_PACKAGE_PREFIXES = [
  '@dr.pogodin',
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

const baseProject = {
  rootDir: path.resolve(__dirname, '../..'),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/android/'],
};

/** Plain TypeScript in Node, with no React Native. */
const nodeProject = {
  ...baseProject,
  displayName: 'node',
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
};

/** Components, the whole app and the Android adapters, transformed as for Android. */
const androidProject = {
  ...baseProject,
  displayName: 'android',
  preset: 'jest-expo/android',
  transform: { '\\.mjs$': '@swc/jest' },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setUpLibraryMocks.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${[...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGE_PREFIXES].join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

module.exports = { androidProject, nodeProject };
