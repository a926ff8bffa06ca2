const {
  androidAppConfig,
  createProject,
  iosAppConfig,
  iosConfig,
  nodeConfig,
  runnerConfig,
  serverConfig,
} = require('./test/support/jest/configs');

module.exports = {
  ...runnerConfig,
  // Each worker has its own emulator stack.
  maxWorkers: 2,
  projects: [
    createProject('unit', nodeConfig, '{benchmarks,core,dev,functions,scripts}/**/*.test.ts'),
    createProject('app', iosConfig, 'app/**/*.test.{ts,tsx}'),
    createProject('rules', serverConfig, 'test/rules/**/*.test.ts'),
    createProject('functions', serverConfig, 'test/{functions,scripts}/**/*.test.ts'),
    createProject('screens', iosAppConfig, 'test/{api,dev,screens}/**/*.test.{ts,tsx}'),
    createProject('acceptance-ios', iosAppConfig, 'test/acceptance/*.test.tsx'),
    createProject('acceptance-android', androidAppConfig, 'test/acceptance/*.test.tsx'),
  ],
};
