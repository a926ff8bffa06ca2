const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/**
 * Cancels a test file's pending timeouts when it ends, as the end of the app's process does.
 * TanStack Query keeps one per cached query, and Firestore one per closed connection. They would
 * retain the file's copy of the app and keep the worker from exiting.
 */
module.exports = class extends ReactNativeEnvironment {
  #timeouts = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      this.#timeouts.push(new WeakRef(timeout));
      return timeout;
    };
  }

  async teardown() {
    for (const timeout of this.#timeouts) clearTimeout(timeout.deref());
    await super.teardown();
  }
};
