import minBy from 'lodash/minBy';
import truncate from 'lodash/truncate';
import Papa from 'papaparse';
import { ValidationError } from 'yup';

import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { listMissingFields, mapColumns, type ColumnIndexes, type CsvField } from './csvHeader';
import { carParkRowSchema, TOO_MANY_ROWS_MESSAGE, type CarParkRow } from './schemas';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
/** What people type in a cell that has no value. */
const BLANK_CELL_PATTERN = /^(#?n\/?a|none|null|[-–—])$/i;

export interface RowError {
  /** One-based, as a spreadsheet numbers it. */
  rowNumber: number;
  name: string;
  message: string;
}

export interface NumberedRow {
  rowNumber: number;
  carPark: CarParkRow;
}

export interface ParsedCsv {
  rows: NumberedRow[];
  errors: RowError[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
}

/** Papa Parse's own delimiter detection is misled by title rows and decimal commas, so the header decides. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, rowIndex) => ({ delimiter, rowIndex, cells }),
    ),
  );
  const header = minBy(candidates, ({ cells }) => listMissingFields(cells).length);
  const missingFields = listMissingFields(header?.cells ?? []);
  if (!header || missingFields.length > 0) {
    throw new Refusal(
      'invalidInput',
      `The file needs a header row with name, lat and lng. Missing: ${missingFields.join(', ')}.`,
    );
  }
  return header;
}

/** No coordinate or clearance reaches 1,000, so a comma is always the decimal separator. */
function parseNumberCell(cell: string): number | null {
  if (cell === '') return null;
  const text = cell
    .replace(',', '.')
    .replace(/^[−–]/, '-')
    .replace(/^'|\s*(°|m|metres)$/gi, '');
  return /^[+-]?[\d.]+(e[+-]?\d+)?$/i.test(text) ? Number(text) : NaN;
}

/** Throws a `ValidationError` that names the first invalid cell. */
function parseRow(cells: string[], header: Header, columnIndexes: ColumnIndexes): CarParkRow {
  if (cells.slice(header.cells.length).some((cell) => cell !== '')) {
    throw new ValidationError(
      `This row has more cells than the header. Put quotes around any value that holds “${header.delimiter}”.`,
    );
  }
  function getCell(field: CsvField): string {
    const cell = cells[columnIndexes.get(field) ?? -1] ?? '';
    return BLANK_CELL_PATTERN.test(cell) ? '' : cell;
  }
  return carParkRowSchema.validateSync({
    name: getCell('name').replace(/\s+/g, ' '),
    address: getCell('address').replace(/\s+/g, ' '),
    lat: parseNumberCell(getCell('lat')),
    lng: parseNumberCell(getCell('lng')),
    type: getCell('type').toLowerCase() || null,
    companyName: getCell('companyName'),
    clearanceMetres: parseNumberCell(getCell('clearanceMetres')),
    accessNotes: getCell('accessNotes'),
    driverNotes: getCell('driverNotes'),
  });
}

function describeRowError(
  error: ValidationError,
  cells: string[],
  columnIndexes: ColumnIndexes,
): Omit<RowError, 'rowNumber'> {
  const cellsByField = Object.fromEntries([...columnIndexes].map(([field, index]) => [field, cells[index]]));
  const invalidCell = truncate(cellsByField[error.path ?? '']);
  return {
    name: truncate(cellsByField.name, { length: LIMITS.textLength }),
    message: invalidCell ? `Found “${invalidCell}”. ${error.message}` : error.message,
  };
}

/** The rows below `header`, without empty rows and repeats of the header. */
function readDataRows(text: string, header: Header): { rowNumber: number; cells: string[] }[] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    transform: (cell) => cell.trim(),
  });
  const [quoteError] = errors;
  if (quoteError) {
    throw new Refusal(
      'invalidInput',
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that isn’t closed properly.`,
    );
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some((cell) => cell !== '') && listMissingFields(cells).length > 0);
}

/** Throws an `invalidInput` refusal if the file as a whole is unusable. An invalid row goes to `errors`. */
export function parseCarParkCsv(fileText: string): ParsedCsv {
  if (fileText.includes('\uFFFD') || fileText.includes('\0')) {
    throw new Refusal('invalidInput', 'That file isn’t UTF-8 text. Save it as “CSV UTF-8” and try again.');
  }
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const columnIndexes = mapColumns(header.cells);
  const dataRows = readDataRows(text, header);
  if (dataRows.length === 0) throw new Refusal('invalidInput', 'The file has no car parks below its header.');
  if (dataRows.length > LIMITS.importRows) throw new Refusal('invalidInput', TOO_MANY_ROWS_MESSAGE);

  const parsed: ParsedCsv = { rows: [], errors: [] };
  for (const { rowNumber, cells } of dataRows) {
    try {
      parsed.rows.push({ rowNumber, carPark: parseRow(cells, header, columnIndexes) });
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      parsed.errors.push({ rowNumber, ...describeRowError(error, cells, columnIndexes) });
    }
  }
  return parsed;
}
