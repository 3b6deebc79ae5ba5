import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** One file per Firestore emulator, so that stacks running side by side keep their own time. */
function getOffsetFilePath(): string {
  return path.join(
    tmpdir(),
    `brimful-clock-offset-${process.env.FIRESTORE_EMULATOR_HOST?.split(':').at(-1)}`,
  );
}

function readOffsetMs(): number {
  return existsSync(getOffsetFilePath()) ? Number(readFileSync(getOffsetFilePath(), 'utf8')) : 0;
}

/** A running clock that a browser test can set for every functions process at once. */
export const sharedClock = {
  now(): number {
    return Date.now() + readOffsetMs();
  },
  set(timestamp: number): void {
    const temporaryPath = `${getOffsetFilePath()}.tmp`;
    writeFileSync(temporaryPath, String(timestamp - Date.now()));
    renameSync(temporaryPath, getOffsetFilePath());
  },
};
