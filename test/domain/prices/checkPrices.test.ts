import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildFeedBody } from '@/test/support/priceBuilders';

const AT = '2027-03-01T09:00:00+11:00';
const directory = mkdtempSync(join(tmpdir(), 'check-prices-'));
const feedPath = join(directory, 'feed.json');
const csvPath = join(directory, 'car-parks.csv');

function runCheckPrices(csvRows: string[], ...options: string[]) {
  writeFileSync(feedPath, JSON.stringify(buildFeedBody([200, 201, 203, 999.9], Date.parse(AT)).slice(0, 4)));
  writeFileSync(csvPath, ['name,lat,lng', ...csvRows].join('\n'));
  const args = ['run', '-s', 'check-prices', '--', feedPath, csvPath, '--at', AT, ...options];
  return spawnSync('npm', args, { encoding: 'utf8' });
}

afterAll(() => rmSync(directory, { recursive: true }));

test('prints averages and rejected records as JSON', () => {
  expect(JSON.parse(runCheckPrices(['Kent Street,-33.8688,151.2093'], '--json').stdout)).toEqual({
    at: AT,
    carParks: [
      {
        name: 'Kent Street',
        premium95: { avgCentsPerLitre: 201.3, stationIds: ['151.2093/1', '151.2093/2', '151.2093/3'] },
        premium98: null,
        premiumDiesel: null,
      },
    ],
    rejected: [{ index: 3, stationId: '151.2093/4', name: 'Metro Fuel 4', cause: 'priceOutOfRange' }],
  });
});

test('reports an invalid row with exit code 1, and still checks the others', () => {
  expect(runCheckPrices(['Kent Street,-33.8688,151.2093', 'Pitt Street,south,151.2'])).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('201.3 c/L (3 stations)'),
    stderr: expect.stringContaining('row 3 was skipped. Found “south”.'),
  });
});
