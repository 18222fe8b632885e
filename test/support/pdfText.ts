import { decodePDFRawStream, PDFDocument, PDFName } from '@cantoo/pdf-lib';

function readStream(stream) {
  return Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
}

/** Returns the text of each glyph id. pdfkit lists them in consecutive ranges. */
function readGlyphTexts(font) {
  const ranges = readStream(font.lookup(PDFName.of('ToUnicode')))
    .match(/\[.*\]/g)
    .join('');
  return Array.from(ranges.matchAll(/<([^>]*)>/g), ([, hex]) =>
    Buffer.from(hex.replaceAll(' ', ''), 'hex').swap16().toString('utf16le'),
  );
}

/** Returns the drawn lines of each page of a PDF from pdfkit. A character that the font lacks becomes U+0000. */
export async function extractPageTexts(file) {
  const document = await PDFDocument.load(await file.arrayBuffer());
  return document.getPages().map(({ node }) => {
    const fonts = node.Resources().lookup(PDFName.of('Font'));
    const glyphsByFont = new Map(fonts.keys().map((name) => [name.toString(), readGlyphTexts(fonts.lookup(name))]));
    return Array.from(
      readStream(node.Contents()).matchAll(/(\/F\d+) [\d.]+ Tf\s+\[(.*)\] TJ/g),
      ([, fontName, operands]) => {
        const glyphIds = operands
          .match(/(?<=<)\w+/g)
          .join('')
          .match(/.{4}/g);
        return glyphIds
          .map((id) => glyphsByFont.get(fontName)[parseInt(id, 16)])
          .join('')
          .replace(/\s/g, ' ');
      },
    );
  });
}
