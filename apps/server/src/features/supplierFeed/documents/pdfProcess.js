// @ts-check
// The child process of extractInvoiceXml.ts. It is JavaScript because Node starts it without a TypeScript loader.
import process from 'node:process';
import { constants, inflateSync } from 'node:zlib';
import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFParser,
  PDFRawStream,
  PDFString,
} from '@cantoo/pdf-lib';

/** @import { PDFObject, PDFRef } from '@cantoo/pdf-lib' */

const ATTACHMENT_NAMES = ['factur-x.xml', 'xrechnung.xml', 'zugferd-invoice.xml'];

/** @type {(object: PDFObject | undefined, key: string) => PDFObject | undefined} */
function getEntry(object, key) {
  return object instanceof PDFDict ? object.lookup(PDFName.of(key)) : undefined;
}

/**
 * The decompression of pdf-lib has no limit, so zlib does it.
 * @type {(stream: PDFRawStream, maxByteCount: number) => Uint8Array}
 */
function decodeStream({ dict, contents }, maxByteCount) {
  const filter = getEntry(dict, 'Filter');
  const filters = filter instanceof PDFArray ? filter.asArray() : filter ? [filter] : [];
  if (filters.length > 2) throw new Error(`a stream has ${filters.length} filters; the limit is 2`);
  return filters.reduce((bytes, name) => {
    if (name === PDFName.of('ASCII85Decode') || name === PDFName.of('ASCIIHexDecode')) {
      return decodePDFRawStream(PDFRawStream.of(dict.context.obj({ Filter: name }), bytes)).decode();
    }
    if (name !== PDFName.of('FlateDecode')) throw new Error(`stream filter ${name.toString()} is not supported`);
    try {
      // Z_SYNC_FLUSH accepts a stream that lacks its checksum.
      return inflateSync(bytes, { maxOutputLength: maxByteCount, finishFlush: constants.Z_SYNC_FLUSH });
    } catch (error) {
      throw new Error(
        error instanceof RangeError
          ? `a stream inflates to more than ${maxByteCount} bytes`
          : 'a stream is damaged or encrypted',
      );
    }
  }, contents);
}

/**
 * Measures each object stream and cross-reference stream before `PDFParser` decompresses it.
 * @param {Uint8Array} content
 * @param {number} maxByteCount
 */
async function parsePdf(content, maxByteCount) {
  /** @type {unknown} */
  let streamError;
  class BoundedParser extends PDFParser {
    /**
     * @override
     * @param {PDFRef} [reference]
     */
    parseObject(reference) {
      const object = super.parseObject(reference);
      if (!(object instanceof PDFRawStream)) return object;
      const type = getEntry(object.dict, 'Type');
      try {
        if (type === PDFName.of('ObjStm') || type === PDFName.of('XRef')) decodeStream(object, maxByteCount);
      } catch (error) {
        // PDFParser skips an object that throws.
        streamError ??= error;
        throw error;
      }
      return object;
    }
  }
  const context = await new BoundedParser(content).parseDocument();
  if (context.trailerInfo.Encrypt) throw new Error('it is encrypted');
  if (streamError) throw streamError;
  return context;
}

/** @type {(array: PDFObject | undefined) => PDFDict[]} */
function listDictionaries(array) {
  if (!(array instanceof PDFArray)) return [];
  const items = Array.from({ length: array.size() }, (_, index) => array.lookup(index));
  return items.filter((item) => item instanceof PDFDict);
}

/**
 * Returns the associated files of PDF/A-3 and the leaves of the EmbeddedFiles name tree.
 * @type {(catalog: PDFObject | undefined) => PDFDict[]}
 */
function listFileSpecifications(catalog) {
  // Iterating a Set visits added nodes once each, so a cyclic tree terminates.
  const nodes = new Set([getEntry(getEntry(catalog, 'Names'), 'EmbeddedFiles')]);
  for (const node of nodes) for (const child of listDictionaries(getEntry(node, 'Kids'))) nodes.add(child);
  return [getEntry(catalog, 'AF'), ...[...nodes].map((node) => getEntry(node, 'Names'))].flatMap(listDictionaries);
}

/** @type {(specification: PDFDict, fileName: string) => boolean} */
function hasFileName(specification, fileName) {
  return ['UF', 'F'].some((key) => {
    const name = getEntry(specification, key);
    return (name instanceof PDFString || name instanceof PDFHexString) && name.decodeText().toLowerCase() === fileName;
  });
}

/** @type {(content: Uint8Array, maxByteCount: number) => Promise<Uint8Array>} */
async function readAttachment(content, maxByteCount) {
  const context = await parsePdf(content, maxByteCount);
  const specifications = listFileSpecifications(context.lookup(context.trailerInfo.Root));
  for (const fileName of ATTACHMENT_NAMES) {
    const specification = specifications.find((candidate) => hasFileName(candidate, fileName));
    const streams = getEntry(specification, 'EF');
    const stream = getEntry(streams, 'F') ?? getEntry(streams, 'UF');
    if (stream instanceof PDFRawStream) return decodeStream(stream, maxByteCount);
  }
  throw new Error(`it has none of the attachments ${ATTACHMENT_NAMES.join(', ')}`);
}

process.on('message', (/** @type {{ content: Uint8Array, maxByteCount: number }} */ { content, maxByteCount }) => {
  readAttachment(content, maxByteCount).then(
    (xml) => process.send?.(xml),
    (error) => process.send?.(error instanceof Error ? error.message : String(error)),
  );
});
