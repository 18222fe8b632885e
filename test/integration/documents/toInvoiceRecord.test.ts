import { readInvoiceDocument } from '@bank/server/features/supplierFeed/documents/readDocument';
import { toInvoiceRecord } from '@bank/server/features/supplierFeed/documents/toInvoiceRecord';
import { findVisualCopy } from '@bank/server/features/supplierFeed/documents/visualCopy';
import { describe, expect, test } from 'vitest';
import {
  buildCii,
  buildCiiDate,
  buildCiiLine,
  buildUbl,
  buildUblAttachment,
  buildUblLine,
} from '../../factories/documents';

async function readRecord(xml) {
  return toInvoiceRecord(await readInvoiceDocument(Buffer.from(xml)));
}

test('UBL and CII give the same record', async () => {
  const values = { dueDate: '2027-02-01', references: ['R-1'], termsText: 'Net 30', prepaid: '19', payable: '100' };
  expect(await readRecord(buildCii(values))).toEqual(await readRecord(buildUbl(values)));
});

describe('document type', () => {
  test.each([
    ['380', 'invoice'],
    ['387', 'invoice'],
    ['389', 'invoice'],
    ['575', 'invoice'],
    ['381', 'credit_note'],
    ['261', 'credit_note'],
    ['396', 'credit_note'],
    ['83', 'credit_note'],
    ['384', 'correction'],
  ])('code %s is %s', async (typeCode, documentType) => {
    expect(await readRecord(buildCii({ typeCode, references: ['R-1'] }))).toMatchObject({
      documentType,
      referencedNumber: 'R-1',
    });
  });

  test('a CreditNote root is a credit note without a type code', async () => {
    expect(await readRecord(buildUbl({ root: 'CreditNote', typeCode: null }))).toMatchObject({
      documentType: 'credit_note',
      lines: [{ qty: '10' }],
    });
  });

  test('several references are never reduced to one', async () => {
    const references = ['R-1', 'R-2'];
    expect((await readRecord(buildUbl({ typeCode: '381', references }))).referencedNumber).toBeNull();
    await expect(readRecord(buildUbl({ typeCode: '384', references }))).rejects.toThrow(/BT-25.*"R-1, R-2"/);
  });
});

describe('discount terms', () => {
  test('#SKONTO# entries become tiers, and other text is kept', async () => {
    const termsText = `Thank you.
      #SKONTO#TAGE=7#PROZENT=3.00#BASISBETRAG=80.50#
      #SKONTO#TAGE=28#PROZENT=1.50#
      #SKONTO#TAGE=30#PROZENT=0.00#`;
    expect(await readRecord(buildUbl({ termsText }))).toMatchObject({
      paymentTermsText: 'Thank you.',
      discountTiers: [
        { percent: '3', until: '2027-01-11', baseAmount: '80.5' },
        { percent: '1.5', until: '2027-02-01', baseAmount: null },
      ],
    });
  });

  test.each([
    '2% Skonto innerhalb von 10 Tagen',
    '#VERZUG#TAGE=30#PROZENT=5.00#',
    '#SKONTO#TAGE=7#PROZENT=2.00#BASISBETRAG=1.000,00#',
  ])('%s is displayed and grants nothing', async (termsText) => {
    expect(await readRecord(buildCii({ termsText }))).toMatchObject({ discountTiers: [], paymentTermsText: termsText });
  });

  const buildPeriod = (count, unit) => `<m:BasisPeriodMeasure unitCode="${unit}">${count}</m:BasisPeriodMeasure>`;
  const PERCENT = '<m:CalculationPercent>2.00</m:CalculationPercent>';

  test.each([
    ['days', buildPeriod(10, 'DAY') + PERCENT, { until: '2027-01-14' }],
    ['the unit DAYS', buildPeriod(10, 'DAYS') + PERCENT, { until: '2027-01-14' }],
    ['weeks', buildPeriod(2, 'WEE') + PERCENT, { until: '2027-01-18' }],
    [
      'months from a basis date',
      buildCiiDate('BasisDateTime', '2027-01-31') + buildPeriod(1, 'MON') + PERCENT,
      { until: '2027-02-28' },
    ],
    [
      'days from a basis date',
      buildCiiDate('BasisDateTime', '2027-01-08') + buildPeriod(10, 'DAY') + PERCENT,
      { until: '2027-01-18' },
    ],
    ['only a due date', `<m:BasisAmount>50.00</m:BasisAmount>${PERCENT}`, { until: '2027-01-20', baseAmount: '50' }],
    [
      'an amount instead of a percentage',
      '<m:ActualDiscountAmount>3.00</m:ActualDiscountAmount>',
      { until: '2027-01-20', percent: '2.52' },
    ],
  ])('a CII term with %s', async (_name, termXml, expectedTier) => {
    const extraXml = `<m:SpecifiedTradePaymentTerms>${buildCiiDate('DueDateDateTime', '2027-01-20')}
      <m:ApplicableTradePaymentDiscountTerms>${termXml}</m:ApplicableTradePaymentDiscountTerms></m:SpecifiedTradePaymentTerms>`;
    expect(await readRecord(buildCii({ extraXml, dueDate: '2027-03-01' }))).toMatchObject({
      dueDate: '2027-03-01',
      discountTiers: [{ percent: '2', baseAmount: null, ...expectedTier }],
    });
  });
});

describe('payment means', () => {
  const buildMeans = (code, detailXml = '') =>
    `<a:PaymentMeans><b:PaymentMeansCode>${code}</b:PaymentMeansCode>${detailXml}</a:PaymentMeans>`;
  const MANDATE = '<a:PaymentMandate><b:ID>M-1</b:ID></a:PaymentMandate>';

  test.each([
    ['a transfer', buildMeans(58), null],
    ['a SEPA direct debit', buildMeans(59), 'direct_debit'],
    ['a card', buildMeans(54), 'card'],
    ['a card offered beside a transfer', buildMeans(58) + buildMeans(48), null],
    ['a mandate beside a transfer', buildMeans(58) + buildMeans(49, MANDATE), 'direct_debit'],
  ])('%s', async (_name, extraXml, collectionMethod) => {
    expect((await readRecord(buildUbl({ extraXml }))).collectionMethod).toBe(collectionMethod);
  });

  test("lists the payee's accounts, not the debited one", async () => {
    const extraXml = `<m:SpecifiedTradeSettlementPaymentMeans><m:TypeCode>59</m:TypeCode>
      <m:PayerPartyDebtorFinancialAccount><m:IBANID>DEBTOR</m:IBANID></m:PayerPartyDebtorFinancialAccount>
      <m:PayeePartyCreditorFinancialAccount><m:ProprietaryID>5050-1055</m:ProprietaryID></m:PayeePartyCreditorFinancialAccount>
    </m:SpecifiedTradeSettlementPaymentMeans>`;
    expect(await readRecord(buildCii({ extraXml }))).toMatchObject({
      statedAccounts: ['5050-1055'],
      collectionMethod: 'direct_debit',
    });
  });
});

describe('lines', () => {
  test('allowances are the line discount, and charges are not', async () => {
    const entries = [
      ['false', '1.50'],
      ['0', '2'],
      ['true', '9'],
    ];
    const ublXml = entries.map(
      ([flag, amount]) =>
        `<a:AllowanceCharge><b:ChargeIndicator>${flag}</b:ChargeIndicator><b:Amount>${amount}</b:Amount></a:AllowanceCharge>`,
    );
    const ciiXml = entries.map(
      ([flag, amount]) =>
        `<m:SpecifiedTradeAllowanceCharge><m:ChargeIndicator><u:Indicator>${flag}</u:Indicator></m:ChargeIndicator><m:ActualAmount>${amount}</m:ActualAmount></m:SpecifiedTradeAllowanceCharge>`,
    );
    for (const xml of [
      buildUbl({ lines: [buildUblLine({ extraXml: ublXml.join(''), total: '105.50' })] }),
      buildCii({ lines: [buildCiiLine({ extraXml: ciiXml.join(''), total: '105.50' })] }),
    ]) {
      expect((await readRecord(xml)).lines).toMatchObject([{ lineDiscount: '3.5', total: '105.5' }]);
    }
  });

  test('sub-lines are counted once', async () => {
    const ciiLines = [
      buildCiiLine({ lineType: 'GROUP' }),
      buildCiiLine({ lineType: 'DETAIL', total: '60.00' }),
      buildCiiLine({ lineType: 'INFORMATION', total: '5.00' }),
      buildCiiLine({ total: '40.00' }),
    ];
    expect((await readRecord(buildCii({ lines: ciiLines }))).lines).toMatchObject([{ total: '60' }, { total: '40' }]);
    const extraXml = buildUblLine({ total: '60.00' }).replaceAll('a:InvoiceLine', 'a:SubInvoiceLine');
    expect((await readRecord(buildUbl({ lines: [buildUblLine({ extraXml })] }))).lines).toMatchObject([
      { total: '100' },
    ]);
  });
});

test.each([
  [{ id: 'PrimaryImage' }, true],
  [{ description: 'CommercialInvoice' }, true],
  [{ description: 'Rechnungskopie (PDF)' }, true],
  [{ fileName: 'R-2027-001.pdf' }, true],
  [{ fileName: 'R_2027_001.pdf' }, true],
  [{ fileName: 'Facture_42.PDF' }, true],
  [{ fileName: 'Timesheet R-2027-001.pdf', id: 'R-2027-001' }, false],
  [{ description: 'Delivery note for invoice', fileName: 'R-2027-001.pdf' }, false],
  [{ id: 'PrimaryImage', content: Buffer.from('not a PDF') }, false],
])('attachment %j is the visual copy: %s', async (attachment, isCopy) => {
  const content = Buffer.from('%PDF-1.7 copy');
  const xml = buildUbl({ extraXml: buildUblAttachment({ content, ...attachment }) });
  expect(findVisualCopy(await readInvoiceDocument(Buffer.from(xml)))).toEqual(isCopy ? content : undefined);
});
