import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';
import { STYLES, type StyledText } from './theme';

const require = createRequire(import.meta.url);
const FONT_PATHS = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};
// The default OpenType features make shaping ten times slower, and "calt" would print the SKU "5x80" as "5×80".
const DISABLED_FEATURES = { calt: false, locl: false, frac: false, numr: false, dnom: false };

/** A PDF document that shapes each line once. pdfkit would shape it again for each of its measurements. */
export class TextDocument extends PDFDocument {
  private readonly widthsByStyle = new Map<string, Map<string, number>>();
  private characterWidths = new Map<string, number>();

  constructor(options: PDFKit.PDFDocumentOptions) {
    // The layout cache keeps every distinct word, which is unbounded in a statement.
    super({ ...options, fontLayoutCache: false });
    for (const [weight, fontPath] of Object.entries(FONT_PATHS)) this.registerFont(weight, fontPath);
  }

  /** Selects the font, and returns the options for measuring and drawing `text`. */
  selectStyle({ text, style: { weight, size } }: StyledText, isFigure = false): PDFKit.Mixins.TextOptions {
    const hasMarks = /\p{M}/u.test(text);
    const features = {
      ...DISABLED_FEATURES,
      tnum: isFigure && /\d/.test(text),
      kern: size > STYLES.body.size,
      ccmp: hasMarks,
      mark: hasMarks,
      mkmk: hasMarks,
    };
    const styleKey = `${weight} ${size} ${String(features.tnum)}`;
    this.characterWidths = this.widthsByStyle.get(styleKey) ?? new Map<string, number>();
    this.widthsByStyle.set(styleKey, this.characterWidths);
    this.font(weight).fontSize(size);
    // pdfkit passes `features` to fontkit, whose documented object form is missing from @types/pdfkit.
    return { lineBreak: false, features: features as unknown as PDFKit.Mixins.OpenTypeFeatures[] };
  }

  /** Adds up the cached widths of the characters in the selected style, without kerning. */
  override widthOfString(text: string, options?: PDFKit.Mixins.TextOptions): number {
    let totalWidth = 0;
    for (const character of text) {
      const width = this.characterWidths.get(character) ?? super.widthOfString(character, options);
      this.characterWidths.set(character, width);
      totalWidth += width;
    }
    return totalWidth;
  }
}
