// Installs the dependencies, unless they are in place already.
const {existsSync} = require('node:fs');
const {join} = require('node:path');
const wanted = require('../package-lock.json').packages;
const {npm, ROOT} = require('./npm');

// npm writes this last, so an interrupted install leaves none.
const INSTALL_RECORD = join(ROOT, 'node_modules/.package-lock.json');

function isInstalled() {
  if (!existsSync(INSTALL_RECORD)) {
    return false;
  }
  const installed = require(INSTALL_RECORD).packages;
  return Object.entries(wanted).every(
    ([path, {version, optional}]) =>
      path === '' || optional || installed[path]?.version === version,
  );
}

/** It does not after a change of Node's version. */
function sqliteAddonLoads() {
  try {
    require('better-sqlite3')().close();
    return true;
  } catch {
    return false;
  }
}

if (!isInstalled()) {
  npm('install --no-save --include=dev');
}
if (!sqliteAddonLoads()) {
  npm('rebuild');
}
