import { randomUUID } from 'node:crypto';
import { addDays, createMoney, toDecimalString } from '@bank/domain';
import { approveOrder, rejectOrder } from '@bank/server/features/approvals/decideOrder';
import { getApproval } from '@bank/server/features/approvals/readApprovals';
import { postBookings } from '@bank/server/features/bankFeed/postBookings';
import { applyProcessorUpdate } from '@bank/server/features/payments/applyResult';
import { cancelPayment } from '@bank/server/features/payments/cancelPayment';
import { dispatchPayment } from '@bank/server/features/payments/dispatchPayment';
import { reviewOrder } from '@bank/server/features/payments/reviewOrder';
import { submitOrder } from '@bank/server/features/payments/submitOrder';
import { expect } from 'vitest';
import { buildInvoiceOrder, buildTransferOrder, signPayments } from '../../factories/payments';
import { UNSENT_STATES } from './invariants';
import { selectItem, selectPreferredItem } from './world';

function selectPayment({ model }, choice, ...preferredStates) {
  return selectPreferredItem([...model.payments.values()], choice, ({ state }) => preferredStates.includes(state));
}

function getSubmittedState(world, { executionDate }) {
  return executionDate > world.firm.getScope().today ? 'scheduled' : 'held';
}

async function signAndSubmit(world, user, order, dateChoice) {
  const session = world.createSession(user);
  order.instruction.executionDate = addDays(session.today, Math.max(0, (dateChoice % 8) - 5));
  const { quote } = await reviewOrder(world.dependencies, session, order);
  const input = { ...order, attemptId: randomUUID(), ...signPayments(world.deviceKey, 'submit', quote.payments) };
  const firstResult = await submitOrder(world.dependencies, session, input);
  const [terms] = quote.payments;
  const state = firstResult.status === 'pending_approval' ? 'pending' : getSubmittedState(world, terms);
  return world.model.payments.set(order.orderId, { id: order.orderId, state, terms, user, input, firstResult });
}

async function postBooking(world, type, amount, fields) {
  const record = {
    type,
    bookingId: randomUUID(),
    amount: toDecimalString(amount),
    currency: amount.currency,
    ...fields,
  };
  const [first, repeated] = await postBookings(world.dependencies, [record, record]);
  expect(repeated.status).toBe(first.status === 'created' ? 'unchanged' : 'rejected');
  return first.status === 'created';
}

/** Sets the converted amount that the model has booked for `payment`; the default is the server's estimate. */
function bookExecution({ model, snapshot }, payment, convertedMinorUnits?) {
  const { minorUnits: fee, currency } = payment.terms.fee;
  const debit =
    convertedMinorUnits === undefined
      ? snapshot.payments.find(({ id }) => id === payment.id).debit
      : convertedMinorUnits + fee;
  model.booked[currency] += (payment.bookedDebit ?? 0) - debit;
  Object.assign(payment, { bookedDebit: debit, state: payment.state === 'returned' ? 'returned' : 'executed' });
}

/** Defines an operation on one payment, which is usually in one of `preferredStates`. */
function definePaymentOperation(weight, preferredStates, applyOperation) {
  return [
    weight,
    async (world, [paymentChoice, ...choices]) => {
      const payment = selectPayment(world, paymentChoice, ...preferredStates);
      if (payment) await applyOperation(world, payment, choices);
      return payment;
    },
  ];
}

function changeState(payment, allowedStates, state) {
  expect(allowedStates).toContain(payment.state);
  payment.state = state;
}

export const paymentOperations = {
  payInvoices: [
    16,
    (world, [invoiceChoice, shapeChoice, dateChoice]) => {
      const { firm, snapshot } = world;
      const first = selectPreferredItem(
        snapshot.invoices,
        invoiceChoice,
        ({ outstanding, reservationCount }) => outstanding > 0 && reservationCount === 0,
      );
      if (!first) return undefined;
      const others = snapshot.invoices.filter(
        ({ number, currency, outstanding }) => number > first.number && currency === first.currency && outstanding > 0,
      );
      const amount =
        shapeChoice % 4 === 0 ? createMoney(1 + (shapeChoice % (first.outstanding + 1)), first.currency) : null;
      const sourceAccountId = firm.accounts[shapeChoice % 7 === 0 ? 'USD' : 'EUR'].id;
      const order = buildInvoiceOrder(firm, [{ id: first.id, amount }, ...others.slice(0, shapeChoice % 3)], {
        sourceAccountId,
      });
      return signAndSubmit(world, shapeChoice % 5 < 2 ? firm.payer : firm.owner, order, dateChoice);
    },
  ],
  sendTransfer: [
    3,
    (world, [amountChoice, dateChoice]) =>
      signAndSubmit(
        world,
        world.firm.owner,
        buildTransferOrder(world.firm, world.payee, 1 + (amountChoice % 900_000)),
        dateChoice,
      ),
  ],
  repeatSubmission: definePaymentOperation(3, [...UNSENT_STATES, 'dispatched', 'cancelled'], async (world, payment) => {
    await expect(submitOrder(world.dependencies, world.createSession(payment.user), payment.input)).resolves.toEqual(
      payment.firstResult,
    );
  }),
  approvePayment: definePaymentOperation(7, ['pending'], async (world, payment) => {
    const session = world.createSession(world.firm.approver);
    const { payments } = (await getApproval(world.database, session, payment.id)).quote;
    await approveOrder(world.database, session, {
      orderId: payment.id,
      ...signPayments(world.deviceKey, 'approve', payments),
    });
    [payment.terms] = payments;
    changeState(payment, ['pending'], getSubmittedState(world, payment.terms));
  }),
  rejectPayment: definePaymentOperation(1, ['pending'], async (world, payment) => {
    await rejectOrder(world.database, world.createSession(world.firm.approver), { orderId: payment.id, reason: '' });
    changeState(payment, ['pending'], 'rejected');
  }),
  cancelPayment: definePaymentOperation(2, [...UNSENT_STATES, 'dispatched'], async (world, payment) => {
    await cancelPayment(world.database, world.createSession(payment.user), { paymentId: payment.id, scope: 'payment' });
    changeState(payment, [...UNSENT_STATES, 'cancelled'], 'cancelled');
  }),
  runDispatchJob: definePaymentOperation(14, ['held', 'scheduled', 'dispatched'], async (world, payment) => {
    await dispatchPayment(world.dependencies, { paymentId: payment.id });
    if (!['held', 'scheduled'].includes(payment.state) || getSubmittedState(world, payment.terms) === 'scheduled')
      return;
    const { minorUnits: debit, currency } = payment.terms.debit;
    const { booked, held } = world.snapshot.accounts.find((account) => account.currency === currency);
    payment.state = booked - held >= (payment.state === 'held' ? 0 : debit) ? 'dispatched' : 'failed';
  }),
  deliverCallback: definePaymentOperation(10, ['dispatched'], async (world, payment, [statusChoice]) => {
    const status = selectItem(['executed', 'executed', 'executed', 'failed', 'processing'], statusChoice);
    await applyProcessorUpdate(world.dependencies, {
      paymentId: payment.id,
      result: { status, processorRef: null, failureCode: 'refused', failureDetail: null },
    });
    if (payment.state === 'dispatched' && status === 'failed') payment.state = 'failed';
    if (payment.state === 'dispatched' && status === 'executed') bookExecution(world, payment);
  }),
  bookDebit: definePaymentOperation(3, ['dispatched', 'executed'], async (world, payment, [differenceChoice]) => {
    const { debit, fee, amount } = payment.terms;
    const minorUnits =
      debit.minorUnits - fee.minorUnits + (amount.currency === fee.currency ? 0 : differenceChoice % 500);
    if (await postBooking(world, 'payment_debit', createMoney(minorUnits, fee.currency), { paymentId: payment.id })) {
      expect(['dispatched', 'executed', 'returned']).toContain(payment.state);
      bookExecution(world, payment, minorUnits);
    }
  }),
  returnPayment: definePaymentOperation(2, ['dispatched', 'executed'], async (world, payment) => {
    const { debit, fee } = payment.terms;
    const amount = createMoney(debit.minorUnits - fee.minorUnits, fee.currency);
    const isReturnable = ['dispatched', 'executed'].includes(payment.state);
    expect(await postBooking(world, 'payment_return', amount, { paymentId: payment.id })).toBe(isReturnable);
    if (!isReturnable) return;
    bookExecution(world, payment);
    world.model.booked[amount.currency] += amount.minorUnits;
    payment.state = 'returned';
  }),
  bookTransfer: [
    3,
    async (world, [amountChoice, currencyChoice]) => {
      const { iban, currency } = selectItem(Object.values(world.firm.accounts), currencyChoice);
      const amount = createMoney(amountChoice - 250_000, currency);
      world.model.booked[currency] += amount.minorUnits;
      return postBooking(world, 'transfer', amount, { iban });
    },
  ],
  changeClock: [
    3,
    ({ server }, [hourChoice]) => {
      server.clock.advanceSeconds((hourChoice % 60) * 3600);
      return server.clock.getNow();
    },
  ],
};
