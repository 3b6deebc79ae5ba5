import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAppExport } from './release/checkAppExport';
import { checkFunctionsBuild } from './release/checkFunctionsBuild';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'brimful-release-'));
try {
  checkFunctionsBuild(temporaryDirectory);
  checkAppExport();
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
