import { MAX_DOCUMENT_BYTES } from '@bank/contract';
import { FormatError, quoteValue } from '../../../errors/formatError';
import { parseXml, type XmlElement } from '../../../xml/parseXml';
import { extractInvoiceXml, isPdf } from './extractInvoiceXml';
import type { InvoiceDocument } from './invoiceDocument';
import { readCii } from './readCii';
import { readUbl } from './readUbl';

function readRoot(root: XmlElement): InvoiceDocument {
  switch (`{${root.namespace}}${root.name}`) {
    case '{urn:oasis:names:specification:ubl:schema:xsd:Invoice-2}Invoice':
    case '{urn:oasis:names:specification:ubl:schema:xsd:CreditNote-2}CreditNote':
      return readUbl(root);
    case '{urn:un:unece:uncefact:data:standard:CrossIndustryInvoice:100}CrossIndustryInvoice':
      return readCii(root);
    case '{urn:ferd:CrossIndustryDocument:invoice:1p0}CrossIndustryDocument':
      throw new FormatError('ZUGFeRD 1 predates EN 16931 and is not supported; send ZUGFeRD 2');
    default:
      throw new FormatError(
        `root element ${quoteValue(root.name)} in namespace ${quoteValue(root.namespace)} is not a UBL Invoice, UBL CreditNote or CrossIndustryInvoice`,
      );
  }
}

/** A Peppol access point delivers the invoice inside a Standard Business Document. */
function removeEnvelope(root: XmlElement): XmlElement {
  return root.name === 'StandardBusinessDocument' ? (root.children.at(-1) ?? root) : root;
}

export function assertDocumentSize(byteCount: number): void {
  if (byteCount > MAX_DOCUMENT_BYTES) {
    throw new FormatError(`document has ${byteCount} bytes; the limit is ${MAX_DOCUMENT_BYTES / 2 ** 20} MB`);
  }
}

/** Reads UBL, CII or a Factur-X PDF, recognized by content. Rejects with `FormatError`. */
export async function readInvoiceDocument(content: Buffer): Promise<InvoiceDocument> {
  assertDocumentSize(content.length);
  return readRoot(removeEnvelope(parseXml(isPdf(content) ? await extractInvoiceXml(content) : content)));
}
