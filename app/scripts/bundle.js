// Makes each phone's release JavaScript as its native build does, with no phone SDK.
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync, statSync} = require('node:fs');
const {dirname, join} = require('node:path');

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const NOT_FOR_PHONES =
  /\/app\/(web\/|src\/testing\/|src\/.+\.web\.tsx?$)|\/node_modules\/(react-native-web|react-dom)\//;

const appDir = dirname(__dirname);
const packageDir = name => dirname(require.resolve(`${name}/package.json`));
const run = (program, args) =>
  execFileSync(program, args, {
    cwd: appDir,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function bundle(platform, script) {
  run(process.execPath, [
    join(packageDir('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${dirname(script)}`,
  ]);
}

function refusePreviewCode(script) {
  const {sources} = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  const strays = sources
    .map(source => source.replace(dirname(appDir), '').replaceAll('\\', '/'))
    .filter(source => NOT_FOR_PHONES.test(source));
  if (strays.length > 0) {
    throw new Error(
      `${script} holds preview or test code:\n${strays.join('\n')}`,
    );
  }
}

function compile(script, bytecode) {
  run(
    join(packageDir('hermes-compiler'), 'hermesc', HERMESC[process.platform]),
    ['-emit-binary', '-O', '-w', `-out=${bytecode}`, script],
  );
}

for (const platform of ['ios', 'android']) {
  const folder = join(appDir, 'build', platform);
  const script = join(folder, 'index.bundle');
  const bytecode = join(folder, 'index.hbc');
  mkdirSync(folder, {recursive: true});
  bundle(platform, script);
  refusePreviewCode(script);
  compile(script, bytecode);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode in ${bytecode}`);
}
