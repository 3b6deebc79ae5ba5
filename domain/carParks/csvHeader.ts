import { Refusal } from '../refusal';
import type { CarParkRow } from './schemas';

export type CsvField = keyof CarParkRow;

/** By field, the zero-based index of its column. */
export type ColumnIndexes = Map<CsvField, number>;

/**
 * The accepted headings in order of preference. A column serves the first field that accepts it, so notes
 * go to drivers unless the file sets them apart for customers: they may hold gate codes.
 */
const HEADINGS: [CsvField, string[]][] = [
  ['name', ['name', 'carparkname', 'carpark']],
  ['lat', ['lat', 'latitude']],
  ['lng', ['lng', 'longitude', 'lon', 'long']],
  ['address', ['address', 'streetaddress']],
  ['type', ['type', 'carparktype']],
  ['companyName', ['company', 'companyname']],
  ['clearanceMetres', ['clearance', 'clearancem', 'clearancemetres', 'heightclearance']],
  ['driverNotes', ['drivernotes', 'notesfordrivers', 'notes', 'note', 'accessnotes']],
  ['accessNotes', ['customernotes', 'notesforcustomers', 'accessnotes']],
];

const REQUIRED_FIELDS: CsvField[] = ['name', 'lat', 'lng'];

/** Ignores case, spaces, punctuation and a unit in brackets. */
function normalizeHeading(cell: string): string {
  return cell.toLowerCase().replace(/[([].*|[^a-z0-9]/g, '');
}

export function listMissingFields(cells: string[]): CsvField[] {
  const headings = cells.map(normalizeHeading);
  return HEADINGS.filter(
    ([field, accepted]) =>
      REQUIRED_FIELDS.includes(field) && !accepted.some((heading) => headings.includes(heading)),
  ).map(([field]) => field);
}

/** Throws an `invalidInput` refusal if a heading that is used appears twice in `headerCells`. */
export function mapColumns(headerCells: string[]): ColumnIndexes {
  const unusedHeadings = headerCells.map(normalizeHeading);
  const columnIndexes: ColumnIndexes = new Map();
  for (const [field, accepted] of HEADINGS) {
    const heading = accepted.find((candidate) => unusedHeadings.includes(candidate));
    if (!heading) continue;
    const index = unusedHeadings.indexOf(heading);
    if (index !== unusedHeadings.lastIndexOf(heading)) {
      throw new Refusal('invalidInput', `Two columns are headed “${heading}”. Remove or rename one.`);
    }
    columnIndexes.set(field, index);
    unusedHeadings[index] = '';
  }
  return columnIndexes;
}
