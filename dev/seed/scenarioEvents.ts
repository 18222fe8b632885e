import { randomUUID } from 'node:crypto';
import { addDays, createMoney, type Money, type QueryReason } from '@bank/domain';
import { assertBatchAccepted } from '../apiClient';
import type { HeadlessPhone } from '../headlessPhone';
import { priceOrderLines, type OrderLine } from './catalogue';
import type { PlannedInvoice, ScenarioName } from './invoicePlans';
import { completePayment, findInvoices, submitInvoiceOrder, type SeedEvent, type SeedFirm } from './seedFirm';

/** The queries, credit notes and unfinished payments of the last weeks. */
export function listScenarioEvents(firm: SeedFirm, invoices: PlannedInvoice[], today: string): SeedEvent[] {
  const { phones, supplier } = firm;
  const queryIds = { credited: randomUUID(), answeredQuery: randomUUID(), openQuery: randomUUID() };
  const events: SeedEvent[] = [];

  function addEvent(ageDays: number, time: string, runEvent: (date: string) => Promise<unknown>): void {
    const date = addDays(today, -ageDays);
    events.push({ date, time, runEvent: () => runEvent(date) });
  }

  function getInvoiceNumber(name: ScenarioName): string {
    return invoices.find(({ scenarioName }) => scenarioName === name)?.record.number ?? '';
  }

  async function raiseQuery(
    name: keyof typeof queryIds,
    reason: QueryReason,
    lineIndex: number | null,
    message: string,
  ) {
    const [invoice] = await findInvoices(firm, [getInvoiceNumber(name)]);
    await phones.payer.signInAgain();
    await phones.payer.api.invoiceQueries.createQuery({
      invoiceId: invoice?.id ?? '',
      queryId: queryIds[name],
      reason,
      lineIndex,
      message,
    });
  }

  function answerQuery(name: keyof typeof queryIds, text: string) {
    return supplier.answerQuery({ queryId: queryIds[name], author: 'Niamh Burke', text });
  }

  async function issueCreditNote(number: string, issueDate: string, line: OrderLine, referencedNumber: string | null) {
    const record = { number, issueDate, referencedNumber, ...priceOrderLines([line], 'EUR') };
    assertBatchAccepted(await supplier.importInvoices({ records: [{ documentType: 'credit_note', ...record }] }));
  }

  async function submitPayment(phone: HeadlessPhone, name: ScenarioName, executionDate: string, partAmount?: Money) {
    await phone.signInAgain();
    return submitInvoiceOrder(firm, phone, { invoiceNumbers: [getInvoiceNumber(name)], executionDate, partAmount });
  }

  addEvent(23, '09:12', () =>
    raiseQuery(
      'credited',
      'other',
      0,
      '12 of the 72 boards arrived with broken edges. The driver noted it on the docket.',
    ),
  );
  addEvent(20, '14:35', async (date) => {
    await answerQuery('credited', 'Sorry about that. We have credited the 12 boards on CN-3107.');
    await issueCreditNote('CN-3107', date, { sku: 'DRY-3012', quantity: 12 }, getInvoiceNumber('credited'));
    await supplier.closeQuery({ queryId: queryIds.credited });
  });
  addEvent(8, '10:05', (date) => issueCreditNote('CN-3142', date, { sku: 'DRN-5320', quantity: 2 }, null));
  addEvent(7, '15:48', async (date) =>
    completePayment(firm, await submitPayment(phones.both, 'partPaid', date, createMoney(150_000, 'EUR'))),
  );
  addEvent(6, '08:41', () =>
    raiseQuery(
      'answeredQuery',
      'not_received',
      null,
      'We have no delivery docket for this order. Which site did it go to?',
    ),
  );
  addEvent(4, '11:17', () =>
    answerQuery('answeredQuery', 'It went to the Barna site on docket 88412, and Tom Walsh signed for it at 08:20.'),
  );
  addEvent(3, '16:02', async (date) =>
    completePayment(firm, await submitPayment(phones.both, 'failedPayment', date), {
      status: 'failed',
      processorRef: null,
      failureCode: 'refused',
      failureDetail: 'The receiving bank was offline',
    }),
  );
  addEvent(2, '09:26', () =>
    raiseQuery('openQuery', 'quantity', 0, 'We were charged for 48 sheets, but only 40 were delivered to Rahoon.'),
  );
  addEvent(2, '13:54', () => submitPayment(phones.both, 'scheduledPayment', addDays(today, 8)));
  addEvent(1, '16:31', (date) => submitPayment(phones.payer, 'pendingApproval', date));
  addEvent(0, '08:15', async (date) => completePayment(firm, await submitPayment(phones.both, 'paidToday', date)));
  return events;
}
