import sum from 'lodash/sum';
import Papa from 'papaparse';

export interface CsvRow {
  texts: string[];
  /** Cents or centilitres. They are summed as integers and written as dollars or litres. */
  hundredths: number[];
}

export interface CsvColumns<Item> {
  texts: Record<string, (item: Item) => string>;
  hundredths: Record<string, (item: Item) => number>;
}

/** Papa's default pattern does not match text that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function createCsvRow<Item>(columns: CsvColumns<Item>, item: Item): CsvRow {
  return {
    texts: Object.values(columns.texts).map((getText) => getText(item)),
    hundredths: Object.values(columns.hundredths).map((getAmount) => getAmount(item)),
  };
}

/** Appends a row of totals. Without the byte order mark, Excel does not decode the file as UTF-8. */
export function formatCsv<Item>(columns: CsvColumns<Item>, rows: CsvRow[]): string {
  const textHeaders = Object.keys(columns.texts);
  const amountHeaders = Object.keys(columns.hundredths);
  const totalRow: CsvRow = {
    texts: textHeaders.map((_, index) => (index === 0 ? 'Total' : '')),
    hundredths: amountHeaders.map((_, index) => sum(rows.map((row) => row.hundredths[index]))),
  };
  const data = [...rows, totalRow].map((row) => [
    ...row.texts,
    ...row.hundredths.map((value) => value / 100),
  ]);
  const csv = Papa.unparse(
    { fields: [...textHeaders, ...amountHeaders], data },
    { escapeFormulae: FORMULA_PATTERN, quotes: (value: unknown) => typeof value === 'string' },
  );
  return Papa.BYTE_ORDER_MARK + csv;
}
