import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAppExport } from './release/checkAppExport';
import { checkFunctionsBuild } from './release/checkFunctionsBuild';
import { copyReleaseSource } from './release/copyReleaseSource';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'brimful-release-'));
try {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  copyReleaseSource(projectDirectory);
  checkFunctionsBuild(projectDirectory, path.join(temporaryDirectory, 'functions'));
  checkAppExport(projectDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
