import { spawnSync } from 'node:child_process';

function runCheckNode(version: string) {
  const script = `
    Object.defineProperty(process.versions, 'node', { value: '${version}' });
    require('./scripts/check-node.js');`;
  return spawnSync(process.execPath, ['--eval', script], { encoding: 'utf8' });
}

test.each(['20.19.0', '22.0.0'])('accepts Node %s', (version) => {
  expect(runCheckNode(version)).toMatchObject({ status: 0, stderr: '' });
});

test.each(['18.20.8', '20.9.0'])('rejects Node %s', (version) => {
  expect(runCheckNode(version)).toMatchObject({
    status: 1,
    stderr: `Node ${version} is too old: install version 20.19 or later.\n`,
  });
});
