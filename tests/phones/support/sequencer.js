const { default: Sequencer } = require('@jest/test-sequencer');

/** Alternates the platforms, so that on a first run the two workers do not compile the same files. */
module.exports = class extends Sequencer {
  sort(tests) {
    return [...tests].sort((a, b) => a.path.localeCompare(b.path));
  }
};
