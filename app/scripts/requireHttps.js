// Gradle and Xcode run this before a release build.
const {serverAddress} = require('../app.json');

if (!/^https:\/\/[^\s/?#][^\s?#]*$/.test(serverAddress)) {
  console.error(
    `error: A release build needs an address like https://walk.example.jp as serverAddress in app/app.json, not "${serverAddress}".`,
  );
  process.exit(1);
}
