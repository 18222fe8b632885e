import { isPdf } from './extractInvoiceXml';
import type { DocumentAttachment, InvoiceDocument } from './invoiceDocument';

// EN 16931 has no code for a visual copy. The conventions are "PrimaryImage", "CommercialInvoice", "LISIBLE",
// or a label made of the invoice number and words for "invoice". "Timesheet for invoice 42" does not match.
const COPY_WORDS =
  'primaryimage|lisible|invoice|creditnote|x?rechnungs?|gutschrift|sichtbeleg|visuali[sz](?:ation|ierung)|factur[ae]|factuur|faktura|fattura|avoir';
const FILLER_WORDS = 'commercial|original|[ck]opie|copy|version|do[ck]ument|pdf|of|the|der|als|as|no|nr';
const COPY_LABEL_PATTERN = new RegExp(`^(?:${FILLER_WORDS})*(?:(?:${COPY_WORDS})(?:${FILLER_WORDS})*)+$`);
const MAX_LABEL_LENGTH = 255;

/** File names replace the separators of an invoice number, as in INV_2027_1.pdf for INV/2027/1. */
function removeSeparators(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function isCopyLabel(label: string | null, invoiceNumber: string): boolean {
  if (label === null || Math.max(label.length, invoiceNumber.length) > MAX_LABEL_LENGTH) return false;
  const letters = removeSeparators(label).replace(removeSeparators(invoiceNumber), 'invoice').replace(/\P{L}/gu, '');
  return COPY_LABEL_PATTERN.test(letters);
}

function isVisualCopy({ id, description, fileName }: DocumentAttachment, invoiceNumber: string): boolean {
  if (description !== null) return isCopyLabel(description, invoiceNumber);
  // Some senders give every attachment the invoice number as its id.
  return isCopyLabel(fileName, invoiceNumber) || (id !== invoiceNumber && isCopyLabel(id, invoiceNumber));
}

/** Returns the embedded PDF that shows the invoice itself, as opposed to a timesheet or delivery note. */
export function findVisualCopy({ attachments, number }: InvoiceDocument): Buffer | undefined {
  return attachments
    .filter((attachment) => isVisualCopy(attachment, number))
    .map(({ base64Content }) => Buffer.from(base64Content, 'base64'))
    .find(isPdf);
}
