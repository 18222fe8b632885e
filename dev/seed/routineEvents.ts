import { addBusinessDays, addDays, toCalendarDate } from '@bank/domain';
import { postBookings } from '@bank/server/features/bankFeed/postBookings';
import { assertBatchAccepted } from '../apiClient';
import { approveOrder } from '../signedOrders';
import { planBookings } from './bookingPlans';
import { HISTORY_DAYS, type PlannedInvoice } from './invoicePlans';
import { pickInteger } from './pickValue';
import { completePayment, submitInvoiceOrder, type SeedEvent, type SeedFirm } from './seedFirm';

// The discount period is 10 days, so each run comes too late for its oldest invoices.
const RUN_INTERVAL_DAYS = 16;
const LAST_RUN_AGE_DAYS = 13;

function createFeedEvent(firm: SeedFirm, date: string, invoices: PlannedInvoice[]): SeedEvent {
  const records = invoices.map(({ record }) => record);
  return { date, time: '06:00', runEvent: () => firm.supplier.importInvoices({ records }).then(assertBatchAccepted) };
}

async function payInvoices(firm: SeedFirm, executionDate: string, invoices: PlannedInvoice[]): Promise<void> {
  const { payer, approver } = firm.phones;
  await Promise.all([payer.signInAgain(), approver.signInAgain()]);
  for (const currency of new Set(invoices.map(({ record }) => record.currency))) {
    const invoiceNumbers = invoices.flatMap(({ record }) => (record.currency === currency ? [record.number] : []));
    const orderId = await submitInvoiceOrder(firm, payer, { invoiceNumbers, executionDate });
    await approveOrder(approver, orderId);
    await completePayment(firm, orderId);
  }
}

function listInvoiceEvents(firm: SeedFirm, invoices: PlannedInvoice[], today: string): SeedEvent[] {
  const events = invoices
    .filter(({ scenarioName }) => scenarioName !== null)
    .map((invoice) => createFeedEvent(firm, invoice.record.issueDate, [invoice]));
  let unpaidInvoices = invoices.filter(({ scenarioName }) => scenarioName === null);
  const runCount = Math.floor((HISTORY_DAYS - LAST_RUN_AGE_DAYS) / RUN_INTERVAL_DAYS);
  for (let runIndex = runCount - 1; runIndex >= 0; runIndex--) {
    const date = addBusinessDays(addDays(today, 1 - LAST_RUN_AGE_DAYS - runIndex * RUN_INTERVAL_DAYS), -1);
    const runInvoices = unpaidInvoices.filter(({ record }) => record.issueDate < date);
    unpaidInvoices = unpaidInvoices.slice(runInvoices.length);
    events.push(createFeedEvent(firm, date, runInvoices), {
      date,
      time: '11:20',
      runEvent: () => payInvoices(firm, date, runInvoices),
    });
  }
  return [...events, createFeedEvent(firm, today, unpaidInvoices)];
}

function listDailyEvents(firm: SeedFirm, date: string, ageDays: number): SeedEvent[] {
  const events: SeedEvent[] = [];
  const bookings = planBookings(date, ageDays);
  if (bookings.length > 0)
    events.push({
      date,
      time: '07:30',
      runEvent: async () => assertBatchAccepted({ results: await postBookings(firm.server.dependencies, bookings) }),
    });
  if (/-(01|04|07|10)-03$/.test(date)) {
    const quarter = toCalendarDate(date).minus({ months: 1 }).toFormat("'Q'q yyyy", { locale: 'en' });
    const amount = pickInteger(`rebate ${ageDays}`, 480, 720);
    const rebate = {
      type: 'volume_discount',
      eventId: quarter,
      description: `Volume rebate ${quarter}`,
      amount,
      currency: 'EUR',
      date,
    } as const;
    events.push({
      date,
      time: '06:00',
      runEvent: () => firm.supplier.applyEvents({ records: [rebate] }).then(assertBatchAccepted),
    });
  }
  return events;
}

/** A year of deliveries, payment runs, bank bookings and quarterly rebates. */
export function listRoutineEvents(firm: SeedFirm, invoices: PlannedInvoice[], today: string): SeedEvent[] {
  const dailyEvents = Array.from({ length: HISTORY_DAYS }, (_, ageDays) =>
    listDailyEvents(firm, addDays(today, -ageDays), ageDays),
  );
  return [...listInvoiceEvents(firm, invoices, today), ...dailyEvents.flat()];
}
