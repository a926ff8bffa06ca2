const { createProject, nodeConfig, runnerConfig } = require('../support/jest/configs');

module.exports = {
  ...runnerConfig,
  testTimeout: 900_000,
  projects: [createProject('phone-build', nodeConfig, 'test/phoneBuild/*.test.ts')],
};
