// For `npm install --global git+URL`, npm runs a second install in a temporary
// clone to get the build tools. That one inherits --global: it installs nothing,
// sets the real destination aside, and leaves a link to the doomed clone in its
// place. This puts the destination back and installs the tools.
const {execSync} = require('node:child_process');
const fs = require('node:fs');
const {dirname, join} = require('node:path');
const {name} = require('../package.json');
const {npm, ROOT} = require('./npm');

function moveFiles(from, to) {
  for (const path of fs.readdirSync(from, {recursive: true})) {
    if (fs.statSync(join(from, path)).isFile()) {
      fs.mkdirSync(dirname(join(to, path)), {recursive: true});
      fs.renameSync(join(from, path), join(to, path));
    }
  }
}

function restoreDestination() {
  const globalRoot = execSync('npm root', {encoding: 'utf8'}).trim();
  const destination = join(globalRoot, name);
  const setAside = fs
    .readdirSync(globalRoot)
    .find(entry => entry.startsWith(`.${name}-`));
  if (!setAside || fs.realpathSync(destination) !== ROOT) {
    return;
  }
  fs.unlinkSync(destination);
  fs.renameSync(join(globalRoot, setAside), destination);
  // The first install went on unpacking dependencies through the link.
  const strays = join(ROOT, 'node_modules');
  if (fs.existsSync(strays)) {
    moveFiles(strays, join(destination, 'node_modules'));
  }
}

const isSecondInstall = '_PACOTE_NO_PREPARE_' in process.env;
if (isSecondInstall && process.env.npm_config_global === 'true') {
  restoreDestination();
  npm('ci --ignore-scripts');
}
