const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

// A test's own process.env is a copy, which Date does not follow.
function setTimeZone(zone) {
  process.env.TZ = zone;
}

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone('Asia/Tokyo');
  }

  async teardown() {
    setTimeZone(machineZone);
    await super.teardown();
  }
};
