const baseConfig = require('../../jest.config');

/** Jest loads every module again for each file. In these projects, that takes about as long as the tests. */
const COMBINED_FILE_NAMES = {
  'acceptance-android': 'acceptance.test.ts',
  'acceptance-ios': 'acceptance.test.ts',
  rules: 'rules.test.ts',
};

function combineTestFiles(project) {
  const fileName = COMBINED_FILE_NAMES[project.displayName];
  return fileName ? { ...project, testMatch: [`<rootDir>/test/combined/${fileName}`] } : project;
}

module.exports = {
  ...baseConfig,
  testSequencer: './test/combined/sequencer.js',
  projects: baseConfig.projects.map(combineTestFiles),
};
