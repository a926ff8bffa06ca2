const { default: DefaultSequencer } = require('@jest/test-sequencer');
const { union, uniqBy } = require('es-toolkit');

/**
 * Starts with one file of each transform cache. On cold caches, two workers that start files of the
 * same platform would both transform all of React Native.
 */
module.exports = class extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstTestOfEachCache = uniqBy(sortedTests, (test) => test.context.config.id);
    return union(firstTestOfEachCache, sortedTests);
  }
};
