import { toDecimalString, type Money } from '@bank/domain';
import { stringify, type Options } from 'csv-stringify/sync';
import type { ExportLocale } from '../exportLocale';

/** Dates are strings in ISO form, which spreadsheets recognize in every locale. */
type CsvValue = string | Money | null | undefined;

type CsvColumn<Row> = [header: string, getValue: (row: Row) => CsvValue];

const ROWS_PER_CHUNK = 200;
// A formula can start a cell, or follow a character at which a spreadsheet in another locale splits the cell.
// The escape_formulas option of csv-stringify covers only the first case, and also escapes negative amounts.
const FORMULA_START = /^(?=[\s"]*[=+\-@＝＋－＠])|(?<=[,;\t\r\n])(?="*(?:[=@]|[+-]\S))/g;

/** Without a byte order mark, Excel does not read the file as UTF-8. */
export async function* generateCsv<Row>(
  rows: AsyncIterable<Row>,
  { decimalSeparator }: ExportLocale,
  columns: readonly CsvColumn<Row>[],
): AsyncGenerator<string> {
  const options: Options = {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  };
  function formatValue(value: CsvValue): string {
    if (typeof value === 'string') return value.replace(FORMULA_START, "'");
    return value ? toDecimalString(value).replace('.', decimalSeparator) : '';
  }

  yield stringify([columns.map(([header]) => header)], { ...options, bom: true });
  let records: string[][] = [];
  for await (const row of rows) {
    records.push(columns.map(([, getValue]) => formatValue(getValue(row))));
    if (records.length === ROWS_PER_CHUNK) {
      yield stringify(records, options);
      records = [];
    }
  }
  if (records.length > 0) yield stringify(records, options);
}
