import groupBy from 'lodash/groupBy';

import type { CarParkRow } from '@/domain/carParks/schemas';
import { formatCount, formatPrice } from '@/domain/format';
import { FUEL_GRADE_LABELS, FUEL_GRADES, mapGrades, type ByGrade } from '@/domain/model/fuel';
import type { StationEvidence } from '@/domain/model/price';
import {
  calculateAreaAverage,
  MIN_STATION_COUNT,
  selectStations,
  STATION_RADIUS_KM,
} from '@/domain/prices/areaAverage';
import { selectCurrentPrices, type ParsedFeed, type RejectedRecord } from '@/domain/prices/feed';
import { REJECTION_LABELS } from '@/domain/prices/feedRecord';

const GRADE_COLUMN_WIDTH = 24;
const EXAMPLES_PER_CAUSE = 5;

interface PriceReport {
  feed: ParsedFeed;
  carParks: { name: string; stations: ByGrade<StationEvidence[]> }[];
}

export function buildPriceReport(feed: ParsedFeed, carParks: CarParkRow[], at: number): PriceReport {
  const prices = selectCurrentPrices(feed.records);
  return {
    feed,
    carParks: carParks.map((carPark) => ({
      name: carPark.name,
      stations: mapGrades((grade) => selectStations(prices[grade], carPark, at)),
    })),
  };
}

/** A grade is null where ordering would be blocked. */
export function formatReportAsJson(report: PriceReport, atText: string): string {
  const carParks = report.carParks.map(({ name, stations }) => ({
    name,
    ...mapGrades((grade) => {
      const { avgCentsPerLitre } = calculateAreaAverage(stations[grade]);
      return avgCentsPerLitre === null
        ? null
        : { avgCentsPerLitre, stationIds: stations[grade].map(({ id }) => id) };
    }),
  }));
  return JSON.stringify({ at: atText, carParks, rejected: report.feed.rejected }, null, 2);
}

function formatAverage(stations: StationEvidence[]): string {
  const { avgCentsPerLitre } = calculateAreaAverage(stations);
  return `${avgCentsPerLitre === null ? 'No price' : formatPrice(avgCentsPerLitre)} (${formatCount(stations.length, 'station')})`;
}

function formatTable({ carParks }: PriceReport): string[] {
  const rows = [
    { name: 'Car park', cells: FUEL_GRADES.map((grade) => FUEL_GRADE_LABELS[grade]) },
    ...carParks.map(({ name, stations }) => ({
      name,
      cells: FUEL_GRADES.map((grade) => formatAverage(stations[grade])),
    })),
  ];
  const nameWidth = Math.max(...rows.map(({ name }) => name.length));
  return rows.map(({ name, cells }) =>
    `${name.padEnd(nameWidth)}  ${cells.map((cell) => cell.padEnd(GRADE_COLUMN_WIDTH)).join('')}`.trimEnd(),
  );
}

function formatTotals({ carParks }: PriceReport): string[] {
  return FUEL_GRADES.map((grade) => {
    const pricedCount = carParks.filter(({ stations }) => stations[grade].length >= MIN_STATION_COUNT).length;
    return `${FUEL_GRADE_LABELS[grade]}: ${pricedCount} of ${formatCount(carParks.length, 'car park')} priced`;
  });
}

function formatRejections(rejected: RejectedRecord[]): string[] {
  return Object.entries(groupBy(rejected, ({ cause }) => REJECTION_LABELS[cause])).flatMap(
    ([label, records]) => [
      `  ${label}: ${records.length}`,
      ...records.slice(0, EXAMPLES_PER_CAUSE).map(({ index, name }) => `    index ${index}, ${name}`),
      ...(records.length > EXAMPLES_PER_CAUSE ? ['    … (--json lists them all)'] : []),
    ],
  );
}

export function formatReportAsText(report: PriceReport, atText: string): string {
  const { records, rejected } = report.feed;
  return [
    `Area averages at ${atText}`,
    '',
    ...formatTable(report),
    '',
    ...formatTotals(report),
    `An average needs ${MIN_STATION_COUNT} stations within ${STATION_RADIUS_KM} km whose prices are under 24 hours old.`,
    '',
    `Feed: ${formatCount(records.length, 'record')} accepted, ${rejected.length} rejected`,
    ...formatRejections(rejected),
  ].join('\n');
}
