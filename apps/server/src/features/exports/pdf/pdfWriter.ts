import type { ExportLocale } from '../exportLocale';
import { TextDocument } from './textDocument';
import { COLORS, PAGE, STYLES, type StyledText } from './theme';
import { wrapText } from './wrapText';

/** A longer document is streamed, so its earlier pages cannot state the page count. */
const MAX_BUFFERED_PAGES = 100;
const PANEL_RADIUS = 12;
const PAGE_NUMBER_WIDTH = 90;

export interface Box {
  left: number;
  width: number;
  /** Figures are right-aligned and use tabular digits. */
  isFigure?: boolean;
}

/** Draws text and shapes from the top of the page downwards, and numbers the pages. */
export class PdfWriter {
  /** The vertical position of the next block. */
  top = PAGE.top;
  private readonly document: TextDocument;

  constructor(
    private readonly locale: ExportLocale,
    title: string,
    private readonly footer = title,
  ) {
    this.document = new TextDocument({
      size: 'A4',
      margin: 0,
      lang: locale.language,
      info: { Title: title },
      bufferPages: true,
    });
  }

  /** Returns one item per line. */
  wrapTexts(texts: readonly StyledText[], { width, isFigure }: Box): StyledText[] {
    return texts.flatMap(({ text, style }) => {
      const options = this.document.selectStyle({ text, style }, isFigure);
      const lines = wrapText(text, width, (part) => this.document.widthOfString(part, options));
      return lines.map((line) => ({ text: line, style }));
    });
  }

  drawLine({ text, style }: StyledText, { left, width, isFigure }: Box, top = this.top): void {
    const options = this.document.selectStyle({ text, style }, isFigure);
    const start = isFigure ? left + width - this.document.widthOfString(text, options) : left;
    this.document.fillColor(style.color).text(text, start, top, options);
  }

  drawRule({ left, width }: Box, color = COLORS.divider): void {
    this.document
      .moveTo(left, this.top)
      .lineTo(left + width, this.top)
      .lineWidth(0.5)
      .stroke(color);
  }

  drawPanel(height: number): void {
    this.document.roundedRect(PAGE.left, this.top, PAGE.width, height, PANEL_RADIUS).fill(COLORS.panel);
  }

  hasSpace(height: number): boolean {
    return this.top + height <= PAGE.bottom;
  }

  /** Starts a page unless `height` fits on the current one. */
  ensureSpace(height: number): void {
    if (this.hasSpace(height)) return;
    this.document.addPage();
    this.top = PAGE.top;
  }

  /** Yields the buffered pages once there are too many. Call it when the current page is complete. */
  *flushExcessPages(): Generator<Buffer> {
    if (this.document.bufferedPageRange().count < MAX_BUFFERED_PAGES) return;
    this.drawFooters(null);
    this.document.flushPages();
    for (let chunk: unknown = this.document.read(); Buffer.isBuffer(chunk); chunk = this.document.read()) yield chunk;
  }

  async *finishDocument(): AsyncGenerator<Buffer> {
    const { start, count } = this.document.bufferedPageRange();
    this.drawFooters(start + count);
    this.document.end();
    yield* this.document as AsyncIterable<Buffer>;
  }

  private drawFooters(pageCount: number | null): void {
    const { start, count } = this.document.bufferedPageRange();
    const style = STYLES.caption;
    const [footerLine] = this.wrapTexts([{ text: this.footer, style }], {
      ...PAGE,
      width: PAGE.width - PAGE_NUMBER_WIDTH,
    });
    for (let index = start; index < start + count; index++) {
      this.document.switchToPage(index);
      if (footerLine) this.drawLine(footerLine, PAGE, PAGE.footerTop);
      const text = this.locale.texts.formatPage(index + 1, pageCount);
      this.drawLine({ text, style }, { ...PAGE, isFigure: true }, PAGE.footerTop);
    }
  }
}
