import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSignedInFirm, SUPPLIER } from '../factories/firm';
import { buildTransferOrder, createPayee, dispatchOrder } from '../factories/payments';
import { postEntry } from '../factories/statements';
import { startTestServer } from '../support/testServer';
import { findSchemaErrors } from './fixtures';

const SCHEMA = 'camt.053.001.08.xsd';

let server, firm, paymentId;
beforeAll(async () => {
  server = await startTestServer();
  firm = await createSignedInFirm(server, { balances: { EUR: 100, JPY: 100, KWD: 100 } });
  paymentId = await dispatchOrder(server, firm.phone, buildTransferOrder(firm, await createPayee(firm.phone), 100));
});
afterAll(() => server.close());

async function downloadCamt({ id }, from, to) {
  return (await firm.phone.api.exports.downloadStatement({ accountId: id, format: 'camt053', from, to })).body.text();
}

test.each(['EUR', 'JPY', 'KWD'])('an overdrawn %s statement with every kind of entry is valid', async (currency) => {
  const account = firm.accounts[currency];
  const payment = {
    paymentId,
    counterparty: 'Żółć & <Söhne> '.repeat(20),
    counterpartyIban: SUPPLIER.iban,
    reference: '😀\u0001"\n'.repeat(120),
  };
  for (const entry of [
    { kind: 'payment', minorUnits: -98_001, ...payment },
    { kind: 'fee', minorUnits: -500, ...payment },
    { kind: 'adjustment', minorUnits: 3, ...payment },
    { kind: 'return', minorUnits: 97_000, ...payment },
    { kind: 'transfer', minorUnits: 1, counterparty: 'Щерев ЕООД' },
    { kind: 'charge', minorUnits: -900 },
  ]) {
    await postEntry(server, firm, account, { date: '2027-01-04', ...entry });
  }
  const xml = await downloadCamt(account, '2027-01-01', '2027-01-31');
  expect(xml.match(/<Ntry>/g)).toHaveLength(7);
  expect(findSchemaErrors(xml, SCHEMA)).toEqual([]);
  expect(findSchemaErrors(xml.replace('DBIT', 'DEBIT'), SCHEMA)).not.toEqual([]);
});

test('a statement without entries is valid', async () => {
  expect(findSchemaErrors(await downloadCamt(firm.accounts.EUR, '1900-01-01', '2026-12-31'), SCHEMA)).toEqual([]);
});
