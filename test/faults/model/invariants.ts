import assert from 'node:assert/strict';
import { findCurrentInvoice } from './world';

export const UNSENT_STATES = ['pending', 'scheduled', 'held'];

const SNAPSHOT_QUERY = `
  select
    (select json_agg(row) from (select currency, booked, held,
      (select sum(amount) from ledger_entries where account_id = accounts.id) as "entryTotal" from accounts) row) as accounts,
    (select count(*)::int from (select from ledger_entries group by posting_id, currency having sum(amount) <> 0) row) as "unbalancedCount",
    (select coalesce(json_agg(row order by number), '[]') from (
      select id, number, currency, outstanding, excess, paid_discount as "paidDiscount", has_open_query as "hasOpenQuery",
        credit_note_total as "creditNoteTotal", applied_credit as "appliedCredit", coalesce(recorded, 0) as "recordedDiscount",
        coalesce(reservations, 0) as "reservationCount"
      from invoices
      left join (select invoice_id as id, sum(amount) as recorded from discounts where type = 'early_payment' group by 1) discounts using (id)
      left join (select invoice_id as id, count(*) as reservations from invoice_allocations
        where status in ('reserved', 'dispatched') group by 1) allocations using (id)) row) as invoices,
    (select coalesce(json_agg(row), '[]') from (select id, debit, case
      when is_returned then 'returned' when status = 'pending_approval' then 'pending' when status <> 'submitted' then status
      when is_scheduled then 'scheduled' when dispatched_at is null then 'held' else 'dispatched' end as state
      from payments where status <> 'draft') row) as payments,
    array(select id from invoice_queries where status <> 'closed' order by sequence) as "queryIds"`;

export async function readSnapshot({ server }) {
  return (await server.pool.query({ name: 'snapshot', text: SNAPSHOT_QUERY })).rows[0];
}

function sumValues(items, getValue) {
  return [...items].reduce((total, item) => total + (getValue(item) || 0), 0);
}

function findInvoiceRow(snapshot, invoiceId) {
  return snapshot.invoices.find(({ id }) => id === invoiceId);
}

/** Computes the discount in integers, independently of the domain package. */
function calculateExpectedDiscount(invoice, row, executionDate) {
  const percent = Math.max(
    0,
    ...invoice.record.discountTiers.filter(({ until }) => until >= executionDate).map((tier) => Number(tier.percent)),
  );
  const base = Math.max(0, invoice.payable - row.creditNoteTotal);
  return row.paidDiscount > 0 ? 0 : Math.min(row.outstanding, base - Math.floor((base * (100 - percent) + 50) / 100));
}

function checkAllocationsAtDispatch({ model, snapshot }, { allocations, executionDate }) {
  for (const { invoiceId, amount, discount } of allocations) {
    const row = findInvoiceRow(snapshot, invoiceId);
    const expectedDiscount = calculateExpectedDiscount(model.invoices.get(row.number), row, executionDate);
    const amountDue = row.outstanding - expectedDiscount;
    assert.ok(
      amount.minorUnits <= amountDue,
      `allocation ${amount.minorUnits} exceeds the ${amountDue} due on ${row.number}`,
    );
    assert.equal(
      discount.minorUnits,
      amount.minorUnits === amountDue ? expectedDiscount : 0,
      `discount on ${row.number}`,
    );
    assert.ok(!row.hasOpenQuery, `${row.number} was sent with an open query`);
  }
}

function checkPayments(world, previousSnapshot, canChangeInvoices) {
  const { model, snapshot, paymentProcessor } = world;
  assert.equal(snapshot.payments.length, model.payments.size, 'payment count');
  const previousStates = new Map(previousSnapshot.payments.map(({ id, state }) => [id, state]));
  const reservedInvoiceIds = [];
  for (const { id, state } of snapshot.payments) {
    const payment = model.payments.get(id);
    if (canChangeInvoices && state === 'cancelled' && UNSENT_STATES.includes(payment.state)) payment.state = state;
    assert.equal(state, payment.state, `state of payment ${id} is ${state}, expected ${payment.state}`);
    if (state === 'dispatched' && previousStates.get(id) !== state) checkAllocationsAtDispatch(world, payment.terms);
    if ([...UNSENT_STATES, 'dispatched'].includes(state))
      reservedInvoiceIds.push(...payment.terms.allocations.map(({ invoiceId }) => invoiceId));

    for (const received of paymentProcessor.receivedPayments.get(id) ?? []) {
      assert.ok(
        ![...UNSENT_STATES, 'rejected', 'cancelled'].includes(state),
        `payment ${id} reached the processor in state ${state}`,
      );
      for (const field of ['amount', 'destination', 'executionDate', 'reference'])
        assert.deepEqual(received[field], payment.terms[field]);
      assert.equal(received.sourceAccount.currency, payment.terms.fee.currency, `source account of payment ${id}`);
    }
  }
  assert.equal(new Set(reservedInvoiceIds).size, reservedInvoiceIds.length, 'an invoice is reserved twice');
}

function checkAccounts({ model, snapshot }) {
  assert.equal(snapshot.unbalancedCount, 0, 'unbalanced postings');
  for (const { currency, booked, held, entryTotal } of snapshot.accounts) {
    const expectedHeld = sumValues(
      model.payments.values(),
      ({ state, terms: { debit } }) =>
        ['held', 'dispatched'].includes(state) && debit.currency === currency && debit.minorUnits,
    );
    assert.deepEqual(
      { currency, booked, entryTotal, held },
      { currency, booked: model.booked[currency], entryTotal: model.booked[currency], held: expectedHeld },
    );
  }
}

/** A credit note follows corrections unless it cancels its own version, and on a voided invoice only its surplus counts. */
function calculateCreditNoteEffect(model, invoice) {
  if (invoice.supersededBy) return 0;
  const total = sumValues(model.creditNotes.values(), ({ amount, referencedNumber }) => {
    const referenced = model.invoices.get(referencedNumber);
    return (
      (referenced === invoice ||
        (amount < referenced?.payable && findCurrentInvoice(model, referencedNumber) === invoice)) &&
      amount
    );
  });
  return invoice.isVoided ? Math.max(0, total - invoice.payable) : total;
}

/** What is outstanding, less credit, equals what the supplier charged less everything that it received or granted. */
function checkSupplierBalance({ model, snapshot }, currency) {
  const rows = snapshot.invoices.filter((row) => row.currency === currency);
  const invoices = [...model.invoices.values()].filter(({ record }) => record.currency === currency);
  const charged = sumValues(invoices, ({ isVoided, supersededBy, payable }) => !isVoided && !supersededBy && payable);
  const credited = sumValues(invoices, (invoice) => calculateCreditNoteEffect(model, invoice));
  const paid = sumValues(
    model.payments.values(),
    ({ state, terms }) =>
      state === 'executed' && terms.type === 'invoice' && terms.amount.currency === currency && terms.amount.minorUnits,
  );
  assert.equal(
    sumValues(
      rows,
      ({ outstanding, excess, appliedCredit, paidDiscount }) => outstanding - excess + appliedCredit + paidDiscount,
    ),
    charged - credited - paid - sumValues(invoices, ({ paidElsewhere }) => paidElsewhere),
  );
  const freeCredit = sumValues(
    model.creditNotes.values(),
    (note) => note.currency === currency && !note.referencedNumber && note.amount,
  );
  assert.ok(
    sumValues(rows, ({ excess, appliedCredit }) => appliedCredit - excess) <= freeCredit,
    'more credit is applied than exists',
  );
  for (const row of rows) assert.equal(row.recordedDiscount, row.paidDiscount, `discount records of ${row.number}`);
}

/** With `canChangeInvoices`, the last operation may have cancelled unsent payments. */
export async function checkInvariants(world, canChangeInvoices) {
  const previousSnapshot = world.snapshot;
  world.snapshot = await readSnapshot(world);
  checkPayments(world, previousSnapshot, canChangeInvoices);
  checkAccounts(world);
  for (const { currency } of world.snapshot.accounts) checkSupplierBalance(world, currency);
}
