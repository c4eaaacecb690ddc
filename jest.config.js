const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

process.env.TZ = process.env.TEST_TZ ?? 'Australia/Sydney';

const SOURCE = '\\.(mjs|[jt]sx?)$';

/** Packages that publish only untranspiled code for phones, by the start of their names. */
const UNTRANSPILED = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
  '@reduxjs',
  'react-redux',
  'immer',
  'nanoid',
];

const shared = {
  roots: ['common', 'dev', 'firebase', 'functions', 'mobile', 'test'].map((folder) => `<rootDir>/${folder}`),
  modulePathIgnorePatterns: ['<rootDir>/mobile/dist'],
};

function babel(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  return ['babel-jest', { presets: ['babel-preset-expo'], caller }];
}

const node = {
  ...shared,
  testEnvironment: '<rootDir>/test/support/jest/nodeEnvironment.js',
  transform: { [SOURCE]: babel('web') },
  transformIgnorePatterns: ['/node_modules/(?!expo/)'],
};

function phone({ watchPlugins, ...preset }) {
  const platform = preset.haste.defaultPlatform;
  return {
    ...preset,
    ...shared,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { [SOURCE]: babel(platform), ...preset.transform },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/@react-native/babel-preset/'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/phoneSetup.ts'],
  };
}

module.exports = {
  testTimeout: 300_000,
  projects: [
    { ...node, displayName: 'node', testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'] },
    { ...node, displayName: 'emulator', testMatch: ['**/*.emulator.test.ts'] },
    phone(ios),
    phone(android),
  ],
};
