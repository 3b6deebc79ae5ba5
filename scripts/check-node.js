// Plain JavaScript, because tsx fails with a misleading error on an old Node.
const { engines } = require('../package.json');

const minimumVersion = engines.node.replace('>=', '');
if (process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
  console.error(`Node ${process.versions.node} is too old: install version ${minimumVersion} or later.`);
  process.exitCode = 1;
}
