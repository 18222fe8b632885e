import type { Box, PdfWriter } from './pdfWriter';
import { COLORS, PAGE, SECTION_GAP, STYLES, type StyledText, type TextStyle } from './theme';

const COLUMN_GAP = 16;
const PANEL_PADDING = 16;
const TOTALS_BOX = { left: PAGE.left + PAGE.width / 2, width: PAGE.width / 2 };
const TOTALS_ROW_HEIGHT = 17;

export type LabelledValue = readonly [label: string, value: string];

export function createText(text: string | null | undefined, style = STYLES.body): StyledText {
  return { text: text ?? '', style };
}

export function drawParagraph(writer: PdfWriter, text: string, style = STYLES.body): void {
  for (const line of writer.wrapTexts([{ text, style }], PAGE)) {
    writer.ensureSpace(style.lineHeight);
    writer.drawLine(line, PAGE);
    writer.top += style.lineHeight;
  }
}

export function drawTitle(writer: PdfWriter, title: string, subtitle: string): void {
  drawParagraph(writer, title, STYLES.title);
  drawParagraph(writer, subtitle, STYLES.subtitle);
  writer.top += SECTION_GAP;
}

/** Draws nothing when `text` is empty. */
export function drawSection(writer: PdfWriter, label: string, text: string, style?: TextStyle): void {
  if (text.trim() === '') return;
  writer.ensureSpace(STYLES.caption.lineHeight + 2 * STYLES.body.lineHeight);
  drawParagraph(writer, label, STYLES.caption);
  drawParagraph(writer, text, style);
  writer.top += SECTION_GAP;
}

/** Draws columns of equal width, on a panel when `padding` is positive. */
export function drawColumns(writer: PdfWriter, columns: readonly StyledText[][], padding = 0): void {
  const stride = (PAGE.width - 2 * padding + COLUMN_GAP) / columns.length;
  const layouts = columns.map((texts, index) => {
    const box: Box = { left: PAGE.left + padding + index * stride, width: stride - COLUMN_GAP };
    return { box, lines: writer.wrapTexts(texts, box) };
  });
  const height =
    2 * padding + Math.max(...layouts.map(({ lines }) => lines.reduce((sum, { style }) => sum + style.lineHeight, 0)));
  writer.ensureSpace(height);
  if (padding > 0) writer.drawPanel(height);
  for (const { box, lines } of layouts) {
    let top = writer.top + padding;
    for (const line of lines) {
      writer.drawLine(line, box, top);
      top += line.style.lineHeight;
    }
  }
  writer.top += height + SECTION_GAP;
}

export function drawKeyFigures(writer: PdfWriter, figures: readonly LabelledValue[]): void {
  const columns = figures.map(([label, value]) => [
    createText(label, STYLES.caption),
    createText(value, STYLES.figure),
  ]);
  drawColumns(writer, columns, PANEL_PADDING);
}

/** Draws the steps of a calculation and its result, together on one page. */
export function drawTotals(writer: PdfWriter, steps: readonly LabelledValue[], result: LabelledValue): void {
  function drawRow([label, value]: LabelledValue, style: TextStyle): void {
    writer.drawLine({ text: label, style }, TOTALS_BOX);
    writer.drawLine({ text: value, style }, { ...TOTALS_BOX, isFigure: true });
    writer.top += TOTALS_ROW_HEIGHT;
  }
  writer.ensureSpace((steps.length + 2) * TOTALS_ROW_HEIGHT);
  for (const step of steps) drawRow(step, STYLES.body);
  writer.drawRule(TOTALS_BOX, COLORS.text);
  writer.top += TOTALS_ROW_HEIGHT / 2;
  drawRow(result, STYLES.strong);
  writer.top += SECTION_GAP;
}
