// Builds each part of dist/ that is older than its sources.
const {readdirSync, statSync} = require('node:fs');
const {join} = require('node:path');
const {npm, ROOT} = require('./npm');

const SHARED_SOURCES = ['core', 'package.json', 'package-lock.json'];
const PARTS = [
  {output: 'server/worker.js', sources: ['server'], script: 'build:server'},
  {
    output: 'console/index.html',
    sources: ['console'],
    script: 'build -w console',
  },
  {
    output: 'preview/index.html',
    sources: ['app/src', 'app/web'],
    script: 'build -w app',
  },
];

function lastChange(path) {
  const stats = statSync(path, {throwIfNoEntry: false});
  const inside = stats?.isDirectory() ? readdirSync(path) : [];
  return Math.max(
    stats?.mtimeMs ?? 0,
    ...inside
      .filter(name => name !== 'node_modules')
      .map(name => lastChange(join(path, name))),
  );
}

for (const {output, sources, script} of PARTS) {
  const builtAt = lastChange(join(ROOT, 'dist', output));
  const isStale = [...SHARED_SOURCES, ...sources].some(
    source => lastChange(join(ROOT, source)) > builtAt,
  );
  if (isStale) {
    npm(`run ${script}`);
  }
}
