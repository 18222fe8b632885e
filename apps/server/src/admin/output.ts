type OutputValue = string | number | boolean | Date | readonly string[] | null | undefined;
export type OutputRecord = Record<string, OutputValue>;

/** Device names, file names and bank texts come from outside, so their control characters must not reach a terminal. */
export function formatValue(value: OutputValue): string {
  return (value instanceof Date ? value.toISOString() : String(value ?? '')).replace(/\p{Cc}/gu, ' ') || '-';
}

function alignColumns(rows: string[][]): string {
  const widths = rows.reduce<number[]>(
    (maxima, row) => row.map((cell, index) => Math.max(cell.length, maxima[index] ?? 0)),
    [],
  );
  return rows
    .map((row) =>
      row
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

export function formatRecord(record: OutputRecord): string {
  return alignColumns(Object.entries(record).map(([name, value]) => [name, formatValue(value)]));
}

export function formatTable(records: OutputRecord[]): string {
  if (!records[0]) return 'No records.';
  const names = Object.keys(records[0]);
  return alignColumns([names, ...records.map((record) => names.map((name) => formatValue(record[name])))]);
}
