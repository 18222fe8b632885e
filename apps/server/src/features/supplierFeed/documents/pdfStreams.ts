import { constants, inflateSync } from 'node:zlib';
import { MAX_DOCUMENT_BYTES } from '@bank/contract';
import {
  decodePDFRawStream,
  PDFArray,
  PDFName,
  PDFParser,
  PDFRawStream,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { FormatError, quoteValue } from '../../../formatError';

const OBJECTS_PER_TICK = 500;

/** Decodes a stream to at most `maxByteCount` bytes. The decompression of pdf-lib has no limit. */
export function decodeStream({ dict, contents }: PDFRawStream, maxByteCount = MAX_DOCUMENT_BYTES): Uint8Array {
  const filter = dict.lookup(PDFName.of('Filter'));
  const filters = filter instanceof PDFArray ? filter.asArray() : filter ? [filter] : [];
  if (filters.length > 2) throw new FormatError(`PDF stream has ${filters.length} filters; the limit is 2`);
  return filters.reduce((bytes, name) => {
    if (name === PDFName.of('FlateDecode')) return inflateBytes(bytes, maxByteCount);
    if (name !== PDFName.of('ASCII85Decode') && name !== PDFName.of('ASCIIHexDecode')) {
      throw new FormatError(`PDF stream filter ${quoteValue(name.toString())} is not supported`);
    }
    return decodePDFRawStream(PDFRawStream.of(dict.context.obj({ Filter: name }), bytes)).decode();
  }, contents);
}

function inflateBytes(bytes: Uint8Array, maxByteCount: number): Uint8Array {
  try {
    // Z_SYNC_FLUSH accepts the streams without a checksum that some PDF writers produce.
    return inflateSync(bytes, { maxOutputLength: Math.max(maxByteCount, 1), finishFlush: constants.Z_SYNC_FLUSH });
  } catch (error) {
    throw new FormatError(
      error instanceof RangeError
        ? `PDF content inflates to more than ${MAX_DOCUMENT_BYTES} bytes`
        : 'PDF is damaged or encrypted: a stream cannot be decompressed',
    );
  }
}

/** Measures each object stream and cross-reference stream before `PDFParser` decompresses it. */
export class BoundedPdfParser extends PDFParser {
  private remainingByteCount = MAX_DOCUMENT_BYTES;
  private formatError: FormatError | null = null;

  constructor(content: Uint8Array) {
    super(content, OBJECTS_PER_TICK);
  }

  override parseObject(reference?: PDFRef): PDFObject {
    const object = super.parseObject(reference);
    if (!(object instanceof PDFRawStream)) return object;
    const type = object.dict.lookup(PDFName.of('Type'));
    if (type !== PDFName.of('ObjStm') && type !== PDFName.of('XRef')) return object;
    // PDFParser skips an object that throws, so the first error is kept and later streams fail at once.
    if (this.formatError) throw this.formatError;
    try {
      this.remainingByteCount -= decodeStream(object, this.remainingByteCount).length;
    } catch (error) {
      if (error instanceof FormatError) this.formatError = error;
      throw error;
    }
    return object;
  }

  override async parseDocument() {
    const context = await super.parseDocument();
    if (this.formatError) throw this.formatError;
    return context;
  }
}
