import { findElement, findElements, findText, findTexts } from '../../../xml/findElements';
import type { XmlElement } from '../../../xml/parseXml';
import { readCiiDate, readCiiPaymentTerms } from './ciiPaymentTerms';
import {
  readBoolean,
  readDecimal,
  readSingleText,
  readTaxTotal,
  readTotals,
  requireElement,
  requireField,
} from './fields';
import type { DocumentAttachment, DocumentLine, InvoiceDocument } from './invoiceDocument';

const QUANTITY_PATH = 'SpecifiedLineTradeDelivery/BilledQuantity';
const PRICE_PATH = 'SpecifiedLineTradeAgreement/NetPriceProductTradePrice';
const MEANS_PATH = 'SpecifiedTradeSettlementPaymentMeans';

/** A GROUP line repeats the sum of its sub-lines, and an INFORMATION line is not charged. */
function isChargedLine(line: XmlElement): boolean {
  const lineType = findText(line, 'AssociatedDocumentLineDocument/LineStatusReasonCode');
  return lineType !== 'GROUP' && lineType !== 'INFORMATION';
}

function readLine(line: XmlElement): DocumentLine {
  const product = findElement(line, 'SpecifiedTradeProduct');
  return {
    sku: findText(product, 'SellerAssignedID') ?? findText(product, 'GlobalID'),
    name: findText(product, 'Name'),
    description: findText(product, 'Description'),
    quantity: readDecimal(line, QUANTITY_PATH),
    unit: findElement(line, QUANTITY_PATH)?.attributes.unitCode ?? null,
    unitPrice: readDecimal(line, `${PRICE_PATH}/ChargeAmount`),
    baseQuantity:
      readDecimal(line, `${PRICE_PATH}/BasisQuantity`) ??
      readDecimal(line, 'SpecifiedLineTradeAgreement/GrossPriceProductTradePrice/BasisQuantity'),
    allowances: findElements(line, 'SpecifiedLineTradeSettlement/SpecifiedTradeAllowanceCharge')
      .filter((entry) => readBoolean(entry, 'ChargeIndicator/Indicator') === false)
      .flatMap((entry) => readDecimal(entry, 'ActualAmount') ?? []),
    total: readDecimal(
      line,
      'SpecifiedLineTradeSettlement/SpecifiedTradeSettlementLineMonetarySummation/LineTotalAmount',
    ),
  };
}

function readAttachments(reference: XmlElement): DocumentAttachment[] {
  const binary = findElement(reference, 'AttachmentBinaryObject');
  if (!binary) return [];
  return [
    {
      id: findText(reference, 'IssuerAssignedID'),
      description: findText(reference, 'Name'),
      fileName: binary.attributes.filename ?? null,
      base64Content: binary.text,
    },
  ];
}

/** Reads a UN/CEFACT `CrossIndustryInvoice` of any Factur-X, ZUGFeRD 2 or XRechnung profile. */
export function readCii(root: XmlElement): InvoiceDocument {
  const header = requireElement(root, 'ExchangedDocument');
  const transaction = requireElement(root, 'SupplyChainTradeTransaction');
  const settlement = requireElement(transaction, 'ApplicableHeaderTradeSettlement');
  const totals = requireElement(settlement, 'SpecifiedTradeSettlementHeaderMonetarySummation');
  const currency = requireField(readSingleText, settlement, 'InvoiceCurrencyCode').toUpperCase();
  const issueDate = requireField(readCiiDate, header, 'IssueDateTime');
  const lines = findElements(transaction, 'IncludedSupplyChainTradeLineItem');
  return {
    hasCreditNoteRoot: false,
    // Nothing else distinguishes a credit note from an invoice.
    typeCode: requireField(readSingleText, header, 'TypeCode'),
    number: requireField(readSingleText, header, 'ID'),
    issueDate,
    currency,
    vat: readTaxTotal(totals, 'TaxTotalAmount', currency),
    ...readTotals(totals, currency, {
      net: 'TaxBasisTotalAmount',
      gross: 'GrandTotalAmount',
      prepaid: 'TotalPrepaidAmount',
      rounding: 'RoundingAmount',
      payable: 'DuePayableAmount',
    }),
    lineCount: lines.length,
    lines: lines.filter(isChargedLine).map(readLine),
    referencedNumbers: findTexts(settlement, 'InvoiceReferencedDocument/IssuerAssignedID'),
    ...readCiiPaymentTerms(settlement, issueDate),
    paymentMeansCodes: findTexts(settlement, `${MEANS_PATH}/TypeCode`),
    hasMandate: findText(settlement, 'SpecifiedTradePaymentTerms/DirectDebitMandateID') !== null,
    hasCardNumber: findText(settlement, `${MEANS_PATH}/ApplicableTradeSettlementFinancialCard/ID`) !== null,
    payeeAccounts: findElements(settlement, `${MEANS_PATH}/PayeePartyCreditorFinancialAccount`).flatMap(
      (account) => findText(account, 'IBANID') ?? findText(account, 'ProprietaryID') ?? [],
    ),
    attachments: findElements(transaction, 'ApplicableHeaderTradeAgreement/AdditionalReferencedDocument').flatMap(
      readAttachments,
    ),
  };
}
