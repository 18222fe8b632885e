import { importDocuments } from '@bank/server/features/supplierFeed/documents/importDocuments';
import { readInvoiceDocument } from '@bank/server/features/supplierFeed/documents/readDocument';
import { toStatedValues } from '@bank/server/features/supplierFeed/documents/statedValues';
import { getOverview } from '@bank/server/features/invoices/getOverview';
import { getInvoiceDetail } from '@bank/server/features/invoices/invoiceDetails';
import { findInvoiceRows } from '@bank/server/features/invoices/invoiceRows';
import { findOriginalPdf } from '@bank/server/features/invoices/originalDocuments';
import { createScope } from '@bank/server/scope';
import { addDays, calculateAmountDue } from '@bank/domain';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTestBusiness } from '../factories/users';
import { createAdminCli, createProductionBuild } from '../support/productionServer';
import { startTestServer } from '../support/testServer';
import { getFixturePath, readFixture, readJsonFixture } from './fixtures';

const expectedEntries = Object.entries(readJsonFixture('einvoices/expected.json'));
const featuresByFile = readJsonFixture('einvoices/features.json');

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Every currency of the fixtures has two decimals. */
function toMinorUnits(decimal) {
  return Math.round(Number(decimal) * 100);
}

function calculateBestDiscount({ earlyPaymentTerms, payable }) {
  const discounts = earlyPaymentTerms.map(({ percent, baseAmount }) => {
    const base = toMinorUnits(baseAmount ?? payable);
    return base - Math.round((base * (100 - Number(percent))) / 100);
  });
  return Math.max(0, ...discounts);
}

test('a dry run of the built CLI prints the stated values of every document', async () => {
  const build = await createProductionBuild();
  onTestFinished(build.removeBuild);
  const expectedRecords = expectedEntries.map(([fileName, values]) => ({
    filePath: getFixturePath(`einvoices/${fileName}`),
    ...values,
  }));
  const filePaths = expectedRecords.map(({ filePath }) => filePath);
  expect(await createAdminCli(build).readRecords('import-invoices', '--dry-run', ...filePaths)).toEqual(
    expectedRecords,
  );
});

describe.each(expectedEntries)('%s', (fileName, expected) => {
  const content = readFixture(`einvoices/${fileName}`);

  test('parses to its stated values', async () => {
    expect(toStatedValues(await readInvoiceDocument(content))).toEqual(expected);
  });

  test('imports with the right amount due', async () => {
    const { database, dependencies, clock } = server;
    const scope = createScope(await createTestBusiness(server), clock.getNow());
    expect(await importDocuments(dependencies, scope, [{ fileName, content }])).toEqual([
      { index: 0, status: 'created' },
    ]);

    const { currency, issueDate } = expected;
    const payable = toMinorUnits(expected.payable);
    const rows = await findInvoiceRows(database, scope.businessId, 'number', [expected.number]);
    if (expected.documentType === 'credit_note' || payable < 0) {
      expect(rows).toEqual([]);
      expect((await getOverview(database, scope)).unusedCredit).toEqual([{ minorUnits: Math.abs(payable), currency }]);
      return;
    }

    const invoice = await getInvoiceDetail(database, scope, rows[0].id);
    const isCollected =
      featuresByFile[fileName].includes('direct_debit') || /FinancialCard>|CardAccount>/.test(content.toString());
    const outstanding = isCollected ? 0 : payable;
    expect(invoice).toMatchObject({
      payableAmount: { minorUnits: payable, currency },
      outstanding: { minorUnits: outstanding },
      dueDate: expected.dueDate ?? addDays(issueDate, 30),
      isDueDateAssumed: expected.dueDate === null,
    });
    expect(invoice.status === 'paid').toBe(outstanding === 0);
    expect(calculateAmountDue(invoice, issueDate).amountDue.minorUnits).toBe(
      outstanding - calculateBestDiscount(expected),
    );
    expect(invoice.discountTiers.map(({ until }) => until)).toEqual(
      expected.earlyPaymentTerms
        .filter(({ percent }) => Number(percent) > 0)
        .map(({ days, untilDate }) => untilDate ?? addDays(issueDate, days)),
    );
    // The PDFs that the XML fixtures embed are timesheets and other enclosures.
    expect((await findOriginalPdf(database, scope.businessId, invoice.id)) !== null).toBe(fileName.endsWith('.pdf'));
  });
});
