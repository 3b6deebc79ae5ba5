import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { parseCarParkCsv } from '@/domain/carParks/csv';
import { assertFeedSize, parseFeed } from '@/domain/prices/feed';
import { parseZonedTime } from '@/domain/prices/feedRecord';

import { getErrorMessage, resolvePathArgument } from './cli';
import { buildPriceReport, formatReportAsJson, formatReportAsText } from './prices/priceReport';

const USAGE = 'Usage: npm run -s check-prices -- FEED.json CAR_PARKS.csv [--at ISO] [--json]';

/** Prefixes any error with `path`. */
function parseFile<Result>(path: string, parse: (contents: Buffer) => Result): Result {
  try {
    return parse(readFileSync(resolvePathArgument(path)));
  } catch (error) {
    throw new Error(`${path}: ${getErrorMessage(error)}`);
  }
}

/** Returns the exit code: 1 if a row of the CSV could not be checked. */
function checkPrices(): number {
  const { values: options, positionals } = parseArgs({
    options: { at: { type: 'string' }, json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (options.help) {
    console.log(USAGE);
    return 0;
  }
  const [feedPath, csvPath] = positionals;
  if (!feedPath || !csvPath || positionals.length > 2) throw new Error(USAGE);

  const atText = options.at ?? new Date().toISOString();
  const at = parseZonedTime(atText);
  if (typeof at !== 'number')
    throw new Error(
      `--at must be an ISO 8601 time with a zone, such as 2027-01-08T09:00:00+11:00. Received "${atText}".`,
    );

  const feed = parseFile(feedPath, (contents) => {
    assertFeedSize(contents.byteLength);
    return parseFeed(contents.toString(), at);
  });
  const csv = parseFile(csvPath, (contents) => parseCarParkCsv(contents.toString()));
  const report = buildPriceReport(
    feed,
    csv.rows.map((row) => row.carPark),
    at,
  );

  console.log(options.json ? formatReportAsJson(report, atText) : formatReportAsText(report, atText));
  for (const { rowNumber, message } of csv.errors)
    console.error(`${csvPath}: row ${rowNumber} was skipped. ${message}`);
  return csv.errors.length > 0 ? 1 : 0;
}

try {
  process.exitCode = checkPrices();
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
