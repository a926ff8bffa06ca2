const path = require('node:path');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Keeps Node's fetch, which reaches the emulators, in place of Expo's native implementation.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'UTC';

/** Packages that publish only ES modules, at least under the React Native export conditions. */
const ES_MODULE_PACKAGES = '@neaps|@rapideditor|flatqueue|geokdbush|kdbush|tinyqueue';
const REACT_NATIVE_PACKAGES =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@rnmapbox|@shopify/flash-list|@gorhom';

const sharedConfig = {
  rootDir: path.resolve(__dirname, '../../..'),
  roots: ['app', 'benchmarks', 'core', 'dev', 'functions', 'scripts', 'test'],
  // This package declares no `require` export, so Jest's CommonJS resolver needs its path.
  moduleNameMapper: { '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor' },
};

const nodeConfig = {
  ...sharedConfig,
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
};

const serverConfig = {
  ...nodeConfig,
  globalSetup: './test/support/jest/startEmulators.ts',
  globalTeardown: './test/support/jest/stopEmulators.ts',
  setupFilesAfterEnv: ['./test/support/jest/setUpServerTests.ts'],
};

function createPhoneConfig(preset) {
  const platform = preset.haste.defaultPlatform;
  return {
    ...sharedConfig,
    // Projects with one id share a transform cache.
    id: `reefcall-${platform}`,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'cjs', 'mjs'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...sharedConfig.moduleNameMapper },
    resolver: './test/support/jest/resolver.js',
    testEnvironment: './test/support/jest/phoneEnvironment.js',
    transform: {
      '\\.m?[jt]sx?$': ['./test/support/jest/phoneTransformer.js', { platform }],
      ...preset.transform,
    },
    transformIgnorePatterns: [`/node_modules/(?!@?firebase/|${ES_MODULE_PACKAGES}|${REACT_NATIVE_PACKAGES})`],
    setupFiles: [...preset.setupFiles, './test/support/jest/mockNativeModules.ts'],
  };
}

function createAppConfig(preset) {
  return {
    ...createPhoneConfig(preset),
    globalSetup: './test/support/jest/startEmulatorsForApp.ts',
    globalTeardown: serverConfig.globalTeardown,
    setupFilesAfterEnv: ['./test/support/jest/setUpAppTests.ts'],
  };
}

function createProject(displayName, config, pattern) {
  return { ...config, displayName, testMatch: [`<rootDir>/${pattern}`] };
}

const runnerConfig = {
  rootDir: sharedConfig.rootDir,
  testTimeout: 90_000,
};

module.exports = {
  runnerConfig,
  nodeConfig,
  serverConfig,
  iosConfig: createPhoneConfig(iosPreset),
  iosAppConfig: createAppConfig(iosPreset),
  androidAppConfig: createAppConfig(androidPreset),
  createProject,
};
