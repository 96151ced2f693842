/** Packages that are published as ES modules or as source. Each name is a prefix. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'axios',
  '@noble',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: module.path,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['module:expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/../test/seed-properties.ts'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // The first test of a file waits while Babel compiles React Native.
  testTimeout: 120_000,
};
