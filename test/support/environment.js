const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/**
 * Adds the global `setTimeZone(name)`. Test code sees a copy of `process.env`, so only the
 * environment can change the time zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
    process.env.TZ = DEFAULT_TIME_ZONE;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
