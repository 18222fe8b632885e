import { CsvError, parse } from 'csv-parse/sync';
import { FormatError } from '../../errors/formatError';

/** The rates of one date, as written in the file. */
export interface RateRow {
  lineNumber: number;
  date: string;
  cells: { currency: string; rate: string }[];
}

interface CsvRecord {
  fields: string[];
  lineNumber: number;
}

/** The delimiter before or after the column name "Date". */
const DELIMITER_PATTERN = /[,;\t](?=[ "]{0,3}Date\b)|(?<=\bDate[ "]{0,3})[,;\t]/i;

function isDateHeader(field: string): boolean {
  return field.toLowerCase() === 'date';
}

function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  try {
    parse(text, {
      delimiter,
      bom: true,
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      on_record(fields, { lines }) {
        records.push({ fields: fields.map((field) => field.normalize('NFKC').trim()), lineNumber: lines });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new FormatError(`CSV is malformed: ${error.message}`) : error;
  }
  return records;
}

/** Reads the CSV of the ECB, also after a spreadsheet has saved it. Columns not named by three letters are ignored. */
export function readCsvRows(text: string): RateRow[] {
  const delimiter = DELIMITER_PATTERN.exec(text)?.[0];
  const records = delimiter === undefined ? [] : parseRecords(text, delimiter);
  const headerIndex = records.findIndex(({ fields }) => fields.some(isDateHeader));
  const header = records[headerIndex]?.fields;
  if (!header) throw new FormatError('file is neither XML nor CSV with a header row "Date,USD,…"');
  const dateIndex = header.findIndex(isDateHeader);
  const columns = header.flatMap((name, index) =>
    /^[a-z]{3}$/i.test(name) ? { currency: name.toUpperCase(), index } : [],
  );

  return records.slice(headerIndex + 1).map(({ fields, lineNumber }) => {
    // The row is truncated, or its values have shifted to the wrong currencies.
    if (columns.some(({ index }) => index >= fields.length) || fields.some((field, index) => field && !header[index])) {
      throw new FormatError(`the ${fields.length} fields at line ${lineNumber} do not match the columns of the header`);
    }
    const cells = columns.map(({ currency, index }) => ({ currency, rate: fields[index] ?? '' }));
    // With any point in the row, a comma may be a thousands separator and is left to fail validation.
    if (!cells.some(({ rate }) => rate.includes('.')))
      for (const cell of cells) cell.rate = cell.rate.replace(',', '.');
    return { lineNumber, date: fields[dateIndex] ?? '', cells };
  });
}
