const path = require('node:path');

const { default: DefaultSequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/** Starts with the combined files. They take the longest, but Jest estimates a duration from the file size. */
module.exports = class extends DefaultSequencer {
  sort(tests) {
    return partition(super.sort(tests), (test) => path.dirname(test.path) === __dirname).flat();
  }
};
