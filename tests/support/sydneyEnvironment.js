const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test cannot set the time zone itself, because Jest gives it a copy of process.env. */
module.exports = class SydneyEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  setup() {
    process.env.TZ = 'Australia/Sydney';
    return super.setup();
  }

  teardown() {
    process.env.TZ = this.originalTimeZone;
    return super.teardown();
  }
};
