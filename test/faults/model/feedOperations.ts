import { randomUUID } from 'node:crypto';
import { addDays, createMoney, toDecimalString } from '@bank/domain';
import { createQuery } from '@bank/server/features/invoiceQueries/createQuery';
import { closeQuery, replyToQuery } from '@bank/server/features/invoiceQueries/updateQuery';
import { applyCredit } from '@bank/server/features/invoices/creditApplications';
import { applyEvent } from '@bank/server/features/supplierFeed/applyEvent';
import { importInvoices } from '@bank/server/features/supplierFeed/importInvoices';
import { expect } from 'vitest';
import { buildInvoiceRecord } from '../../factories/invoices';
import { findCurrentInvoice, selectItem, selectPreferredItem } from './world';

function formatCents(minorUnits) {
  return toDecimalString(createMoney(minorUnits, 'EUR'));
}

function selectInvoiceRow({ snapshot }, choice) {
  return selectPreferredItem(snapshot.invoices, choice, ({ outstanding }) => outstanding > 0);
}

async function sendRecord({ dependencies, firm }, minorUnits, overrides) {
  const gross = formatCents(minorUnits);
  const record = buildInvoiceRecord(firm.getScope().today, { ...overrides, gross, net: gross });
  const [{ error }] = await importInvoices(dependencies, firm.getScope(), [{ record }]);
  expect(error).toBeUndefined();
  return record;
}

async function sendInvoice(world, amountChoice, overrides) {
  const { invoices } = world.model;
  const payable = 100 + (amountChoice % 400_000);
  const record = await sendRecord(world, payable, { number: `INV-${1000 + invoices.size}`, ...overrides });
  invoices.set(record.number, { paidElsewhere: 0, ...invoices.get(record.number), record, payable });
  return record;
}

/** Each entry is `[weight, operation]`. An operation takes the world and three random integers. */
export const feedOperations = {
  issueInvoice: [
    12,
    (world, [amountChoice, currencyChoice, termChoice]) => {
      const { today } = world.firm.getScope();
      const discountTiers = [
        { percent: '3', until: addDays(today, termChoice % 3) },
        { percent: '1', until: addDays(today, 5) },
      ].slice(0, termChoice % 4);
      return sendInvoice(world, amountChoice, { currency: currencyChoice % 6 === 0 ? 'USD' : 'EUR', discountTiers });
    },
  ],
  updateInvoice: [
    3,
    (world, [invoiceChoice, amountChoice]) => {
      const row = selectInvoiceRow(world, invoiceChoice);
      return row && sendInvoice(world, amountChoice, world.model.invoices.get(row.number).record);
    },
  ],
  correctInvoice: [
    2,
    async (world, [invoiceChoice, amountChoice]) => {
      const row = selectInvoiceRow(world, invoiceChoice);
      if (!row) return undefined;
      const current = findCurrentInvoice(world.model, row.number);
      const { currency, discountTiers } = current.record;
      const correction = await sendInvoice(world, amountChoice, {
        documentType: 'correction',
        referencedNumber: row.number,
        currency,
        discountTiers,
      });
      return Object.assign(current, { supersededBy: correction.number });
    },
  ],
  sendCreditNote: [
    4,
    async (world, [invoiceChoice, amountChoice, numberChoice]) => {
      const row = invoiceChoice % 3 === 0 ? undefined : selectInvoiceRow(world, invoiceChoice);
      const fields = {
        number: `CN-${numberChoice % 12}`,
        currency: row?.currency ?? 'EUR',
        referencedNumber: row?.number ?? null,
      };
      const amount = 1 + (amountChoice % 150_000);
      await sendRecord(world, amount, { ...fields, documentType: 'credit_note' });
      return world.model.creditNotes.set(fields.number, { ...fields, amount });
    },
  ],
  voidInvoice: [
    1,
    async (world, [invoiceChoice]) => {
      const row = selectInvoiceRow(world, invoiceChoice);
      if (!row) return undefined;
      world.model.invoices.get(row.number).isVoided = true;
      return applyEvent(world.database, world.firm.getScope(), { type: 'void', invoiceNumber: row.number });
    },
  ],
  reportExternalPayment: [
    2,
    async (world, [invoiceChoice, amountChoice]) => {
      const row = selectInvoiceRow(world, invoiceChoice);
      if (!row) return undefined;
      const scope = world.firm.getScope();
      const amount = 1 + (amountChoice % 2 === 0 ? Math.floor(row.outstanding * 0.98) : amountChoice % 100_000);
      world.model.invoices.get(row.number).paidElsewhere += amount;
      const event = {
        type: 'external_payment',
        eventId: randomUUID(),
        invoiceNumber: row.number,
        amount: formatCents(amount),
        currency: row.currency,
        date: scope.today,
      };
      await applyEvent(world.database, scope, event);
      return applyEvent(world.database, scope, event);
    },
  ],
  applyCredit: [
    3,
    (world, [invoiceChoice]) => {
      const row = selectInvoiceRow(world, invoiceChoice);
      return row && applyCredit(world.database, world.createSession(world.firm.owner), row.id);
    },
  ],
  raiseQuery: [
    2,
    (world, [invoiceChoice]) => {
      const row = selectInvoiceRow(world, invoiceChoice);
      const input = {
        invoiceId: row?.id,
        queryId: randomUUID(),
        reason: 'price',
        lineIndex: null,
        message: 'The price is wrong.',
      };
      return row && createQuery(world.database, world.createSession(world.firm.owner), input);
    },
  ],
  updateQuery: [
    4,
    (world, [queryChoice, actionChoice]) => {
      const queryId = selectItem(world.snapshot.queryIds, queryChoice);
      const input = {
        queryId,
        userId: actionChoice % 3 === 0 ? world.firm.owner.id : null,
        author: 'Author',
        text: 'Reply',
      };
      return (
        queryId && (actionChoice % 2 === 0 ? closeQuery : replyToQuery)(world.database, world.firm.getScope(), input)
      );
    },
  ],
};
