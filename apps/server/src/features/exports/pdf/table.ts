import { setImmediate } from 'node:timers/promises';
import type { Box, PdfWriter } from './pdfWriter';
import { COLORS, PAGE, SECTION_GAP, STYLES, type StyledText } from './theme';

const COLUMN_GAP = 10;
const ROW_PADDING = 5;
const LINE_HEIGHT = STYLES.body.lineHeight;
/** A row with more lines may continue on the next page. */
const MAX_UNBROKEN_LINES = 12;

interface TableColumn {
  header: string;
  /** The one column without a width takes the remaining space. */
  width?: number;
  isFigure?: boolean;
}

/** One list of paragraphs per column. */
export type TableRow = StyledText[][];

function layOutColumns(columns: readonly TableColumn[]): (TableColumn & Box)[] {
  const remainingWidth = columns.reduce((total, { width = 0 }) => total - width - COLUMN_GAP, PAGE.width + COLUMN_GAP);
  let left = PAGE.left;
  return columns.map((column) => {
    const box = { ...column, left, width: column.width ?? remainingWidth };
    left += box.width + COLUMN_GAP;
    return box;
  });
}

/** Draws a table that repeats its header on each page, and yields the bytes of flushed pages. */
export async function* drawTable<Item>(
  writer: PdfWriter,
  columns: readonly TableColumn[],
  items: Iterable<Item> | AsyncIterable<Item>,
  buildRow: (item: Item) => TableRow,
): AsyncGenerator<Buffer> {
  const boxes = layOutColumns(columns);
  function drawHeader(): void {
    for (const box of boxes) writer.drawLine({ text: box.header, style: STYLES.caption }, box);
    writer.top += LINE_HEIGHT + ROW_PADDING / 2;
    writer.drawRule(PAGE, COLORS.text);
  }
  function* reserveLines(lineCount: number): Generator<Buffer> {
    const height = lineCount * LINE_HEIGHT + ROW_PADDING;
    if (writer.hasSpace(height)) return;
    yield* writer.flushExcessPages();
    writer.ensureSpace(height);
    drawHeader();
    writer.top += ROW_PADDING;
  }

  writer.ensureSpace(MAX_UNBROKEN_LINES * LINE_HEIGHT);
  drawHeader();
  for await (const item of items) {
    const row = buildRow(item);
    const cells = boxes.map((box, index) => ({ box, lines: writer.wrapTexts(row[index] ?? [], box) }));
    const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
    writer.top += ROW_PADDING;
    yield* reserveLines(Math.min(lineCount, MAX_UNBROKEN_LINES));
    for (let index = 0; index < lineCount; index++) {
      yield* reserveLines(1);
      for (const { box, lines } of cells) {
        const line = lines[index];
        if (line) writer.drawLine(line, box);
      }
      writer.top += LINE_HEIGHT;
    }
    writer.top += ROW_PADDING / 2;
    writer.drawRule(PAGE);
    // Typesetting is synchronous; other requests run between rows.
    await setImmediate();
  }
  writer.top += SECTION_GAP;
}
