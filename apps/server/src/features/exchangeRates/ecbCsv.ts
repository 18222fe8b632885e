import { CsvError, parse } from 'csv-parse/sync';
import { FormatError } from '../../formatError';

/** The rates of one date, as written in the file. */
export interface RateRow {
  lineNumber: number;
  date: string;
  cells: { currency: string; rate: string }[];
}

const HEADER_PATTERN = /^\ufeff? *"?Date"? *([,;\t])/im;

function parseRecords(text: string, delimiter: string): { fields: string[]; lineNumber: number }[] {
  const records: { fields: string[]; lineNumber: number }[] = [];
  try {
    parse(text, {
      delimiter,
      bom: true,
      trim: true,
      relax_column_count: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      on_record(fields, { lines }) {
        // The ECB ends each line with a delimiter.
        while (fields.at(-1) === '') fields.pop();
        if (fields.length > 0) records.push({ fields, lineNumber: lines });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new FormatError(`CSV is malformed: ${error.message}`) : error;
  }
  return records;
}

/** Reads the CSV of the ECB, also after a spreadsheet has saved it with semicolons and decimal commas. */
export function readCsvRows(text: string): RateRow[] {
  const delimiter = HEADER_PATTERN.exec(text)?.[1];
  if (delimiter === undefined) throw new FormatError('file is neither XML nor CSV with a header row "Date,USD,…"');
  const records = parseRecords(text, delimiter);
  const headerIndex = records.findIndex(({ fields }) => fields[0]?.toLowerCase() === 'date');
  const currencies = records[headerIndex]?.fields.slice(1).map((field) => field.toUpperCase()) ?? [];
  return records.slice(headerIndex + 1).map(({ fields: [date = '', ...rates], lineNumber }) => {
    // Another field count means that values have shifted to the wrong currencies, or that the file is truncated.
    if (rates.length !== currencies.length) {
      throw new FormatError(
        `line ${lineNumber} has ${rates.length} rates but the header has ${currencies.length} currencies`,
      );
    }
    // With any point in the row, a comma may be a thousands separator and is left to fail validation.
    const hasDecimalComma = !rates.some((rate) => rate.includes('.'));
    const cells = currencies.map((currency, index) => {
      const rate = rates[index] ?? '';
      return { currency, rate: hasDecimalComma ? rate.replace(',', '.') : rate };
    });
    return { lineNumber, date, cells };
  });
}
