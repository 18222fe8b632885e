import { PDFDocument } from '@cantoo/pdf-lib';

// Each option holds the lexical value of one element, or XML to insert. A null value omits the element.
const DEFAULT_VALUES = {
  number: 'R-2027-001',
  typeCode: '380',
  issueDate: '2027-01-04',
  dueDate: null,
  currency: 'EUR',
  net: '100.00',
  vat: '19.00',
  gross: '119.00',
  prepaid: null,
  rounding: null,
  payable: '119.00',
  references: [],
  termsText: null,
  extraXml: '',
};

function buildElement(name, content, attributes = '') {
  return content === null ? '' : `<${name}${attributes}>${content}</${name}>`;
}

export function buildUblLine({
  name = 'Cement 25 kg',
  qty = '10',
  price = '10.00',
  baseQuantity = null,
  total = '100.00',
  extraXml = '',
  root = 'Invoice',
} = {}) {
  return `<a:${root}Line>
    ${buildElement(root === 'Invoice' ? 'b:InvoicedQuantity' : 'b:CreditedQuantity', qty, ' unitCode="H87"')}
    <b:LineExtensionAmount>${total}</b:LineExtensionAmount>${extraXml}
    <a:Item><b:Name>${name}</b:Name><a:SellersItemIdentification><b:ID>CEM-25</b:ID></a:SellersItemIdentification></a:Item>
    <a:Price><b:PriceAmount>${price}</b:PriceAmount>${buildElement('b:BaseQuantity', baseQuantity)}</a:Price>
  </a:${root}Line>`;
}

export function buildUbl({ root = 'Invoice', lines = [buildUblLine({ root })], ...overrides } = {}) {
  const values = { ...DEFAULT_VALUES, ...overrides };
  const buildAmount = (name, value) => buildElement(`b:${name}`, value, ` currencyID="${values.currency}"`);
  const namespace = 'urn:oasis:names:specification:ubl:schema:xsd';
  return `<?xml version="1.0" encoding="UTF-8"?>
<${root} xmlns="${namespace}:${root}-2" xmlns:a="${namespace}:CommonAggregateComponents-2" xmlns:b="${namespace}:CommonBasicComponents-2">
  ${buildElement('b:ID', values.number)}
  ${buildElement('b:IssueDate', values.issueDate)}${buildElement('b:DueDate', values.dueDate)}
  ${buildElement(`b:${root}TypeCode`, values.typeCode)}${buildElement('b:DocumentCurrencyCode', values.currency)}
  ${values.references.map((number) => `<a:BillingReference><a:InvoiceDocumentReference><b:ID>${number}</b:ID></a:InvoiceDocumentReference></a:BillingReference>`).join('')}
  ${values.extraXml}
  <a:PaymentTerms>${buildElement('b:Note', values.termsText)}</a:PaymentTerms>
  <a:TaxTotal>${buildAmount('TaxAmount', values.vat)}</a:TaxTotal>
  <a:LegalMonetaryTotal>
    ${buildAmount('TaxExclusiveAmount', values.net)}${buildAmount('TaxInclusiveAmount', values.gross)}
    ${buildAmount('PrepaidAmount', values.prepaid)}${buildAmount('PayableRoundingAmount', values.rounding)}
    ${buildAmount('PayableAmount', values.payable)}
  </a:LegalMonetaryTotal>
  ${lines.join('')}
</${root}>`;
}

export function buildCiiDate(name, date) {
  return buildElement(
    `m:${name}`,
    date && `<u:DateTimeString format="102">${date.replaceAll('-', '')}</u:DateTimeString>`,
  );
}

export function buildCiiLine({
  name = 'Cement 25 kg',
  lineType = null,
  baseQuantity = null,
  total = '100.00',
  extraXml = '',
} = {}) {
  return `<m:IncludedSupplyChainTradeLineItem>
    <m:AssociatedDocumentLineDocument>${buildElement('m:LineStatusReasonCode', lineType)}</m:AssociatedDocumentLineDocument>
    <m:SpecifiedTradeProduct><m:SellerAssignedID>CEM-25</m:SellerAssignedID><m:Name>${name}</m:Name></m:SpecifiedTradeProduct>
    <m:SpecifiedLineTradeAgreement><m:NetPriceProductTradePrice>
      <m:ChargeAmount>10.00</m:ChargeAmount>${buildElement('m:BasisQuantity', baseQuantity)}
    </m:NetPriceProductTradePrice></m:SpecifiedLineTradeAgreement>
    <m:SpecifiedLineTradeDelivery><m:BilledQuantity unitCode="H87">10</m:BilledQuantity></m:SpecifiedLineTradeDelivery>
    <m:SpecifiedLineTradeSettlement>${extraXml}
      <m:SpecifiedTradeSettlementLineMonetarySummation><m:LineTotalAmount>${total}</m:LineTotalAmount></m:SpecifiedTradeSettlementLineMonetarySummation>
    </m:SpecifiedLineTradeSettlement>
  </m:IncludedSupplyChainTradeLineItem>`;
}

export function buildCii({ lines = [buildCiiLine()], ...overrides } = {}) {
  const values = { ...DEFAULT_VALUES, ...overrides };
  const namespace = 'urn:un:unece:uncefact:data:standard';
  return `<?xml version="1.0" encoding="UTF-8"?>
<CrossIndustryInvoice xmlns="${namespace}:CrossIndustryInvoice:100" xmlns:m="${namespace}:ReusableAggregateBusinessInformationEntity:100" xmlns:u="${namespace}:UnqualifiedDataType:100">
  <ExchangedDocument>
    ${buildElement('m:ID', values.number)}${buildElement('m:TypeCode', values.typeCode)}${buildCiiDate('IssueDateTime', values.issueDate)}
  </ExchangedDocument>
  <SupplyChainTradeTransaction>${lines.join('')}
    <m:ApplicableHeaderTradeSettlement>
      <m:InvoiceCurrencyCode>${values.currency}</m:InvoiceCurrencyCode>${values.extraXml}
      <m:SpecifiedTradePaymentTerms>
        ${buildElement('m:Description', values.termsText)}${buildCiiDate('DueDateDateTime', values.dueDate)}
      </m:SpecifiedTradePaymentTerms>
      <m:SpecifiedTradeSettlementHeaderMonetarySummation>
        ${buildElement('m:TaxBasisTotalAmount', values.net)}${buildElement('m:TaxTotalAmount', values.vat, ` currencyID="${values.currency}"`)}
        ${buildElement('m:RoundingAmount', values.rounding)}${buildElement('m:GrandTotalAmount', values.gross)}
        ${buildElement('m:TotalPrepaidAmount', values.prepaid)}${buildElement('m:DuePayableAmount', values.payable)}
      </m:SpecifiedTradeSettlementHeaderMonetarySummation>
      ${values.references.map((number) => `<m:InvoiceReferencedDocument><m:IssuerAssignedID>${number}</m:IssuerAssignedID></m:InvoiceReferencedDocument>`).join('')}
    </m:ApplicableHeaderTradeSettlement>
  </SupplyChainTradeTransaction>
</CrossIndustryInvoice>`;
}

export function buildUblAttachment({ id = 'A1', description = null, fileName = 'file.pdf', content }) {
  return `<a:AdditionalDocumentReference><b:ID>${id}</b:ID>${buildElement('b:DocumentDescription', description)}
    <a:Attachment><b:EmbeddedDocumentBinaryObject mimeCode="application/pdf" filename="${fileName}">
      ${content.toString('base64')}
    </b:EmbeddedDocumentBinaryObject></a:Attachment>
  </a:AdditionalDocumentReference>`;
}

/** `attachments` maps file names to contents. `editDocument` runs after they are embedded. */
export async function buildPdf(attachments = {}, editDocument = undefined) {
  const document = await PDFDocument.create();
  document.addPage();
  for (const [fileName, content] of Object.entries(attachments)) await document.attach(Buffer.from(content), fileName);
  await document.flush();
  editDocument?.(document);
  return Buffer.from(await document.save());
}
