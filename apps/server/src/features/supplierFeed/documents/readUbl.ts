import { findElement, findElements, findText, findTexts } from '../../../xml/findElements';
import type { XmlElement } from '../../../xml/parseXml';
import {
  assertTextLength,
  readBoolean,
  readDate,
  readDecimal,
  readSingleText,
  readTaxTotal,
  readTotals,
  requireElement,
  requireField,
} from './fields';
import type { DocumentAttachment, DocumentLine, InvoiceDocument } from './invoiceDocument';
import { parseSkontoEntries } from './skontoEntries';

function readLine(line: XmlElement): DocumentLine {
  const quantityPath = line.name === 'CreditNoteLine' ? 'CreditedQuantity' : 'InvoicedQuantity';
  return {
    sku: findText(line, 'Item/SellersItemIdentification/ID') ?? findText(line, 'Item/StandardItemIdentification/ID'),
    name: findText(line, 'Item/Name'),
    description: findText(line, 'Item/Description'),
    quantity: readDecimal(line, quantityPath),
    unit: findElement(line, quantityPath)?.attributes.unitCode ?? null,
    unitPrice: readDecimal(line, 'Price/PriceAmount'),
    baseQuantity: readDecimal(line, 'Price/BaseQuantity'),
    allowances: findElements(line, 'AllowanceCharge')
      .filter((entry) => readBoolean(entry, 'ChargeIndicator') === false)
      .flatMap((entry) => readDecimal(entry, 'Amount') ?? []),
    total: readDecimal(line, 'LineExtensionAmount'),
  };
}

function readAttachments(reference: XmlElement): DocumentAttachment[] {
  const binary = findElement(reference, 'Attachment/EmbeddedDocumentBinaryObject');
  if (!binary) return [];
  return [
    {
      id: findText(reference, 'ID'),
      description: findText(reference, 'DocumentDescription') ?? findText(reference, 'DocumentType'),
      fileName: binary.attributes.filename ?? null,
      base64Content: binary.text,
    },
  ];
}

/** Reads a UBL 2 `Invoice` or `CreditNote`. */
export function readUbl(root: XmlElement): InvoiceDocument {
  const currency = requireField(readSingleText, root, 'DocumentCurrencyCode').toUpperCase();
  assertTextLength(root, 'PaymentTerms/Note');
  const paymentTermsTexts = findTexts(root, 'PaymentTerms/Note');
  // A top-level line includes the amounts of its sub-lines.
  const lines = findElements(root, `${root.name}Line`).map(readLine);
  return {
    hasCreditNoteRoot: root.name === 'CreditNote',
    typeCode: readSingleText(root, `${root.name}TypeCode`),
    number: requireField(readSingleText, root, 'ID'),
    issueDate: requireField(readDate, root, 'IssueDate'),
    dueDate: readDate(root, 'DueDate') ?? readDate(root, 'PaymentMeans/PaymentDueDate'),
    currency,
    vat: readTaxTotal(root, 'TaxTotal/TaxAmount', currency),
    ...readTotals(requireElement(root, 'LegalMonetaryTotal'), currency, {
      net: 'TaxExclusiveAmount',
      gross: 'TaxInclusiveAmount',
      prepaid: 'PrepaidAmount',
      rounding: 'PayableRoundingAmount',
      payable: 'PayableAmount',
    }),
    lineCount: lines.length,
    lines,
    referencedNumbers: findTexts(root, 'BillingReference/InvoiceDocumentReference/ID'),
    paymentTermsTexts,
    discountTerms: paymentTermsTexts.flatMap(parseSkontoEntries),
    paymentMeansCodes: findTexts(root, 'PaymentMeans/PaymentMeansCode'),
    hasMandate: findText(root, 'PaymentMeans/PaymentMandate/ID') !== null,
    hasCardNumber: findText(root, 'PaymentMeans/CardAccount/PrimaryAccountNumberID') !== null,
    payeeAccounts: findTexts(root, 'PaymentMeans/PayeeFinancialAccount/ID'),
    attachments: findElements(root, 'AdditionalDocumentReference').flatMap(readAttachments),
  };
}
