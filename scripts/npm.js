const {spawnSync} = require('node:child_process');
const {join} = require('node:path');

const ROOT = join(__dirname, '..');

/** Runs npm in this checkout, and ends the script if it fails. */
function npm(command) {
  const {status} = spawnSync(`npm ${command} --global=false`, {
    cwd: ROOT,
    shell: true,
    // Standard output stays clear for `npm pack`, which prints a file name there.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

module.exports = {ROOT, npm};
