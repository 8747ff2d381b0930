const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class ScreenTestEnvironment extends ReactNativeEnvironment {
  #timers = [];

  constructor(config, context) {
    super(config, context);
    // Expo's runtime replaces `fetch` with one that needs the phone.
    this.global.nodeFetch = fetch;
    // Babel inlines this variable, but does not transform COMPILED_MODULES.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    this.global.setTimeout = (...parameters) => {
      // A late response can set a timer after the teardown, and that must not keep the process alive.
      const timer = setTimeout(...parameters).unref();
      this.#timers.push(timer);
      return timer;
    };
  }

  /** The timer that evicts a query after 5 minutes would keep the file's modules in memory. */
  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
};
