import { PDFArray, PDFDict, PDFHexString, PDFName, PDFRawStream, PDFString, type PDFObject } from '@cantoo/pdf-lib';
import { FormatError } from '../../../formatError';
import { BoundedPdfParser, decodeStream } from './pdfStreams';

const ATTACHMENT_NAMES = ['factur-x.xml', 'xrechnung.xml', 'zugferd-invoice.xml'];

function getEntry(object: PDFObject | undefined, key: string): PDFObject | undefined {
  return object instanceof PDFDict ? object.lookup(PDFName.of(key)) : undefined;
}

function listDictionaries(array: PDFObject | undefined): PDFDict[] {
  if (!(array instanceof PDFArray)) return [];
  return Array.from({ length: array.size() }, (_, index) => array.lookup(index)).filter(
    (item) => item instanceof PDFDict,
  );
}

/** Returns the associated files of PDF/A-3 and the leaves of the EmbeddedFiles name tree. */
function listFileSpecifications(catalog: PDFObject | undefined): PDFDict[] {
  // Iterating a Set visits added nodes once each, so a cyclic tree terminates.
  const nodes = new Set([getEntry(getEntry(catalog, 'Names'), 'EmbeddedFiles')]);
  for (const node of nodes) for (const child of listDictionaries(getEntry(node, 'Kids'))) nodes.add(child);
  return [getEntry(catalog, 'AF'), ...[...nodes].map((node) => getEntry(node, 'Names'))].flatMap(listDictionaries);
}

function hasFileName(specification: PDFDict, fileName: string): boolean {
  return ['UF', 'F'].some((key) => {
    const name = getEntry(specification, key);
    return (name instanceof PDFString || name instanceof PDFHexString) && name.decodeText().toLowerCase() === fileName;
  });
}

async function readAttachment(content: Uint8Array): Promise<Uint8Array> {
  const context = await new BoundedPdfParser(content).parseDocument();
  if (context.trailerInfo.Encrypt) throw new FormatError('PDF is encrypted, which Factur-X does not allow');
  const specifications = listFileSpecifications(context.lookup(context.trailerInfo.Root));
  for (const fileName of ATTACHMENT_NAMES) {
    const streams = getEntry(
      specifications.find((specification) => hasFileName(specification, fileName)),
      'EF',
    );
    const stream = getEntry(streams, 'F') ?? getEntry(streams, 'UF');
    if (stream instanceof PDFRawStream) return decodeStream(stream);
  }
  throw new FormatError(`PDF is not an e-invoice: it has none of the attachments ${ATTACHMENT_NAMES.join(', ')}`);
}

/** Returns the XML of a Factur-X or ZUGFeRD PDF. Other attachments are not decoded. */
export function extractInvoiceXml(content: Uint8Array): Promise<Uint8Array> {
  return readAttachment(content).catch((error: unknown) => {
    throw error instanceof FormatError ? error : new FormatError(`PDF is damaged: ${String(error)}`, { cause: error });
  });
}

/** PDF readers accept up to 1024 bytes before the header. */
export function isPdf(content: Buffer): boolean {
  return /^[^<]*%PDF-/.test(content.toString('latin1', 0, 1024));
}
