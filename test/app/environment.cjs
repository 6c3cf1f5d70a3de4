const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The preset replaces `fetch` with a stub, so Node's own is kept for reaching the real server. */
module.exports = class extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;

    // A timer that a closed app left running must not fire into a dismantled environment.
    this.timers = [];
    const { setTimeout } = this.global;
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
