import { randomUUID } from 'node:crypto';
import { buildPain001 } from '@bank/server/adapters/bank/buildPain001';
import { readPain002 } from '@bank/server/adapters/bank/readPain002';
import { findElement, findText } from '@bank/server/xml/findElements';
import { parseXml } from '@bank/server/xml/parseXml';
import { describe, expect, test } from 'vitest';
import { createProcessorPayment, US_DESTINATION } from '../../factories/processorPayments';
import { buildPain002, wrapPain002 } from '../../support/mockBank';

const paymentId = '0b9e7a52-6f1d-4c3e-9a87-5d2c41f0e6b3';
const identifier = '0b9e7a526f1d4c3e9a875d2c41f0e6b3';

function buildDocument(overrides) {
  return parseXml(buildPain001(createProcessorPayment({ id: paymentId, ...overrides }), 'COBADEFFXXX'));
}

function expectFields(document, expectedFields) {
  const paymentInformation = findElement(document, 'CstmrCdtTrfInitn/PmtInf');
  const fields = Object.keys(expectedFields).map((path) => [path, findText(paymentInformation, path)]);
  expect(Object.fromEntries(fields)).toEqual(expectedFields);
}

function collectText({ text, children }) {
  return text + children.map(collectText).join('');
}

describe('pain.001', () => {
  test('only SEPA Latin characters are sent, transliterated', () => {
    const document = buildDocument({});
    expect(collectText(document)).toMatch(/^[A-Za-z0-9/\-?:().,'+ ]+$/);
    expectFields(document, {
      PmtInfId: identifier,
      'PmtTpInf/SvcLvl/Cd': 'SEPA',
      ChrgBr: 'SLEV',
      'Dbtr/PstlAdr/StrtNm': 'Hauptstrasse 5',
      'CdtTrfTxInf/PmtId/EndToEndId': identifier,
      'CdtTrfTxInf/Amt/InstdAmt': '980.00',
      'CdtTrfTxInf/Cdtr/Nm': 'Mueller + Soehne',
      'CdtTrfTxInf/CdtrAcct/Id/IBAN': 'AT611904300234573201',
      'CdtTrfTxInf/RmtInf/Ustrd': 'RE-2027/001 (Dach)',
    });
  });

  test.each(['RF18539007547034', 'rf18 5390 0754 7034'])('%s is a structured creditor reference', (reference) => {
    expectFields(buildDocument({ reference }), {
      'CdtTrfTxInf/RmtInf/Strd/CdtrRefInf/Ref': 'RF18539007547034',
      'CdtTrfTxInf/RmtInf/Ustrd': null,
    });
  });

  test('an invoice in another currency is an international transfer with a structured address', () => {
    const amount = { minorUnits: 1500, currency: 'JPY' };
    expectFields(buildDocument({ type: 'invoice', destination: US_DESTINATION, amount }), {
      'PmtTpInf/SvcLvl/Cd': null,
      ChrgBr: 'SHAR',
      'CdtTrfTxInf/Amt/InstdAmt': '1500',
      'CdtTrfTxInf/CdtrAgt/FinInstnId/BICFI': 'CHASUS33',
      'CdtTrfTxInf/CdtrAgt/FinInstnId/ClrSysMmbId/ClrSysId/Cd': 'USABA',
      'CdtTrfTxInf/CdtrAgt/FinInstnId/ClrSysMmbId/MmbId': '021000021',
      'CdtTrfTxInf/Cdtr/PstlAdr/TwnNm': 'New York',
      'CdtTrfTxInf/CdtrAcct/Id/Othr/Id': '123456789',
    });
  });
});

describe('pain.002', () => {
  const rejected = { status: 'RJCT' };

  function readStatus(levels) {
    const updates = readPain002(Buffer.from(buildPain002(paymentId, levels)));
    expect(updates.map((update) => update.paymentId)).toEqual([paymentId]);
    return updates[0].result.status;
  }

  function readTransactions(transactions) {
    const elements = transactions.map(
      ([id, status]) => `<TxInfAndSts><OrgnlEndToEndId>${id}</OrgnlEndToEndId><TxSts>${status}</TxSts></TxInfAndSts>`,
    );
    const group = `<OrgnlGrpInfAndSts><OrgnlMsgId>${identifier}</OrgnlMsgId></OrgnlGrpInfAndSts>`;
    const report = wrapPain002(`${group}<OrgnlPmtInfAndSts>${elements.join('')}</OrgnlPmtInfAndSts>`);
    return readPain002(Buffer.from(report)).map((update) => [update.paymentId, update.result.status]);
  }

  test.each([
    [{ transaction: { status: 'ACSC' } }, 'executed'],
    [{ group: { status: 'ACCC' } }, 'executed'],
    [{ group: rejected }, 'failed'],
    [{ group: rejected, paymentInformation: { status: 'ACSC' } }, 'executed'],
    [{ group: { status: 'ACSC' }, paymentInformation: rejected, transaction: {} }, 'failed'],
    [{ paymentInformation: rejected, transaction: { status: 'PDNG' } }, 'processing'],
    [{ group: { ...rejected, reasonCode: 'DU01' }, transaction: rejected }, 'processing'],
    [{ transaction: {} }, 'processing'],
  ])('%j is %s', (levels, expectedStatus) => {
    expect(readStatus(levels)).toBe(expectedStatus);
  });

  test.each(['ACTC', 'ACCP', 'ACSP', 'ACWC', 'ACWP', 'PART', 'RCVD', 'CANC', 'BLCK'])(
    '%s stays processing',
    (status) => {
      expect(readStatus({ transaction: { status } })).toBe('processing');
    },
  );

  test.each(['AM05', 'DUPL', 'DU01', 'DU02', 'DU03', 'DU04', 'DU05'])('RJCT with %s stays processing', (reasonCode) => {
    expect(readStatus({ transaction: { ...rejected, reasonCode } })).toBe('processing');
  });

  test("a report can cover several payments, and another system's transaction affects none", () => {
    const otherId = randomUUID();
    const transactions = [
      ['PAYROLL-7', 'RJCT'],
      [identifier.toUpperCase(), 'ACSC'],
      [identifier, 'ACSP'],
      [otherId, 'RJCT'],
    ];
    expect(readTransactions(transactions)).toEqual([
      [paymentId, 'executed'],
      [otherId, 'failed'],
    ]);
  });

  test('a report that contradicts itself is refused', () => {
    expect(() =>
      readTransactions([
        [identifier, 'RJCT'],
        [identifier, 'ACSC'],
      ]),
    ).toThrow('both executed and rejected');
  });
});
