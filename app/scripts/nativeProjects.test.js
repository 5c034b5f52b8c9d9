/* eslint-env jest */
// What can be checked with no phone SDK: that the projects agree with node_modules.
const {execFileSync} = require('node:child_process');
const {existsSync, readFileSync} = require('node:fs');
const {basename, dirname, join} = require('node:path');

const appDir = dirname(__dirname);
const read = path => readFileSync(join(appDir, path), 'utf8');
const captured = (path, pattern) =>
  [...read(path).matchAll(pattern)].map(match => match[1]);

function expectToExist(folder, paths) {
  expect(paths).not.toEqual([]);
  expect(paths.filter(path => !existsSync(join(appDir, folder, path)))).toEqual(
    [],
  );
}

const XCODE_PROJECT = 'ios/VillageWalk.xcodeproj/project.pbxproj';

test('installing has patched react-native-health', () => {
  const library = '../node_modules/react-native-health';
  expect(read(`${library}/index.js`)).not.toContain('Object.assign');
  expect(
    read(`${library}/RCTAppleHealthKit/RCTAppleHealthKit.m`),
  ).not.toContain('setBridge:');
});

test('the packages and fonts that Gradle names are there', () => {
  expectToExist(
    'android',
    captured('android/settings.gradle', /includeBuild\(["'](.+?)["']/g),
  );
  expectToExist(
    '../node_modules',
    captured('android/app/build.gradle', /File\(nodeModules, "([^"%]+)/g),
  );
  expectToExist(
    '../node_modules/@expo-google-fonts/biz-udpgothic',
    captured('android/app/build.gradle', /File\(fonts, "(.+?)"/g),
  );
});

test('the files that Xcode names are there', () => {
  expectToExist(
    'ios',
    captured(XCODE_PROJECT, /path = "?((?:VillageWalk|\.\.)\/[^";]+)/g),
  );
});

test('iOS registers the fonts that it ships', () => {
  const shipped = captured(XCODE_PROJECT, /path = "(.+\.ttf)"/g).map(path =>
    basename(path),
  );
  expect(captured('ios/VillageWalk/Info.plist', />(.+\.ttf)</g)).toEqual([
    ...shipped,
    'MaterialDesignIcons.ttf',
  ]);
});

test('autolinking gives each phone its own health library', () => {
  const cli = join(appDir, '../node_modules/react-native/cli.js');
  const {dependencies} = JSON.parse(
    execFileSync(process.execPath, [cli, 'config'], {cwd: appDir}),
  );
  const notLinkedOn = platform =>
    Object.keys(dependencies).filter(
      name => !dependencies[name].platforms[platform],
    );
  expect(notLinkedOn('ios')).toEqual(['react-native-health-connect']);
  expect(notLinkedOn('android')).toEqual(['react-native-health']);
});
