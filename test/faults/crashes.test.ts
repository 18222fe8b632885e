import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createSignedInFirm } from '../factories/firm';
import { buildDiscountTerms, issueInvoices } from '../factories/invoices';
import { buildInvoiceOrder, buildTransferOrder, createPayee, signOrder } from '../factories/payments';
import { createTestApiClient } from '../support/apiClient';
import { listIndexes, mapConcurrently } from '../support/concurrency';
import { listIntegrityProblems } from '../support/moneyTestServer';
import { createProductionStack, getNoonTimeZone } from '../support/productionStack';
import { FAULT_TEST_TIMEOUT_MS, scaleCount } from './faultSettings';

const FIRM_COUNT = scaleCount(100);
const INVOICES_PER_FIRM = 30;
const FUNDED_TRANSFERS_PER_FIRM = 70;
const UNFUNDED_TRANSFERS_PER_FIRM = 10;
const PAYMENT_COUNT = FIRM_COUNT * (INVOICES_PER_FIRM + FUNDED_TRANSFERS_PER_FIRM);
const KILL_COUNT = scaleCount(50);
const DISCONNECT_COUNT = scaleCount(10);
const APPLICATION_NAME = 'fault_test_server';

/** Signs two competing payments for each invoice, from two accounts, and more transfers than a third account can fund. */
async function prepareFirm(server) {
  const balances = { EUR: FUNDED_TRANSFERS_PER_FIRM * 100, USD: 10_000_000, GBP: 10_000_000 };
  const firm = await createSignedInFirm(server, { balances, business: { timeZone: getNoonTimeZone() } });
  const { phone, accounts } = firm;
  const payee = await createPayee(phone);
  const invoices = await issueInvoices(server, firm, Array(INVOICES_PER_FIRM).fill(buildDiscountTerms(firm)));
  const orders = [
    ...invoices.flatMap((invoice) =>
      [accounts.USD, accounts.GBP].map(({ id }) => buildInvoiceOrder(firm, [invoice], { sourceAccountId: id })),
    ),
    ...listIndexes(FUNDED_TRANSFERS_PER_FIRM + UNFUNDED_TRANSFERS_PER_FIRM).map(() =>
      buildTransferOrder(firm, payee, 100),
    ),
  ];
  return mapConcurrently(orders, 4, async (order, index) => ({
    phone,
    competesForFunds: index >= orders.length - 2 * UNFUNDED_TRANSFERS_PER_FIRM,
    input: await signOrder(phone, order),
  }));
}

/** Repeats a submission on alternating servers until one answers. Returns "accepted" or the refusal code. */
async function submitUntilAnswered(servers, firstIndex, { phone, input }) {
  for (let index = firstIndex; ; index += 1) {
    try {
      await createTestApiClient(servers[index % 2].url, phone.getHeaders).payments.submitOrder(input);
      return 'accepted';
    } catch (error) {
      if (error.status < 500) return error.code;
      if (index > 1000) throw error;
      await delay(20);
    }
  }
}

/** Duplicates usually race each other. At the end of the funds they wait, so that different payments race instead. */
function submitTwice(servers, index, submission) {
  const firstAnswer = submitUntilAnswered(servers, index, submission);
  const precondition = submission.competesForFunds ? firstAnswer : Promise.resolve();
  return Promise.all([firstAnswer, precondition.then(() => submitUntilAnswered(servers, index + 1, submission))]);
}

test(
  `${PAYMENT_COUNT} payments execute exactly once through ${KILL_COUNT} SIGKILLs and ${DISCONNECT_COUNT} losses of all connections`,
  { timeout: FAULT_TEST_TIMEOUT_MS },
  async () => {
    const stack = await createProductionStack();
    onTestFinished(() => stack.close());
    const { pool, bank } = stack;
    const settings = { PGAPPNAME: APPLICATION_NAME };
    const servers = await Promise.all([stack.startProcess(settings), stack.startProcess(settings)]);
    const submissions = (
      await mapConcurrently(listIndexes(FIRM_COUNT), 2, (index) => prepareFirm(servers[index % 2]))
    ).flat();
    const keepAliveTimer = setInterval(() => void stack.renewSessions(), 30_000);
    onTestFinished(() => clearInterval(keepAliveTimer));

    async function killServer(index) {
      const { exitCode, stderr } = await servers[index].stopServer('SIGKILL');
      expect(exitCode, `the server had exited by itself: ${stderr}`).toBeNull();
      servers[index] = await stack.startProcess(settings);
    }
    function dropConnections() {
      return pool.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
        [APPLICATION_NAME],
      );
    }

    // Each fault strikes in the middle of its own share of the submissions.
    const faultCount = KILL_COUNT + DISCONNECT_COUNT;
    const outcomes = [];
    for (const faultIndex of listIndexes(faultCount)) {
      const [start, end] = [faultIndex, faultIndex + 1].map((index) =>
        Math.floor((index * submissions.length) / faultCount),
      );
      const isDisconnect = ((faultIndex + 1) * DISCONNECT_COUNT) % faultCount < DISCONNECT_COUNT;
      await mapConcurrently(submissions.slice(start, end), 8, async (submission, index) => {
        const answers = submitTwice(servers, index, submission);
        if (index === Math.floor((end - start) / 2))
          await (isDisconnect ? dropConnections() : killServer(faultIndex % 2));
        outcomes.push({ paymentId: submission.input.orderId, answers: (await answers).join() });
      });
    }

    expect(new Set(outcomes.map(({ answers }) => answers.replaceAll('INVOICE_PAID', 'INVOICE_RESERVED')))).toEqual(
      new Set(['accepted,accepted', 'INVOICE_RESERVED,INVOICE_RESERVED', 'INSUFFICIENT_FUNDS,INSUFFICIENT_FUNDS']),
    );
    const acceptedIds = outcomes
      .flatMap(({ paymentId, answers }) => (answers.startsWith('accepted') ? paymentId : []))
      .sort();
    expect(acceptedIds).toHaveLength(PAYMENT_COUNT);

    await expect
      .poll(async () => (await pool.query('select status, count(*)::int from payments group by status')).rows, {
        timeout: 600_000,
        interval: 1000,
      })
      .toEqual([{ status: 'executed', count: PAYMENT_COUNT }]);
    expect([...bank.payments.keys()].sort()).toEqual(acceptedIds.map((id) => id.replaceAll('-', '')));
    expect(await listIntegrityProblems(stack.database)).toEqual([]);
    const invoiceTotals = await pool.query(
      'select distinct paid_cash::int, paid_discount::int, excess::int from invoices',
    );
    expect(invoiceTotals.rows).toEqual([{ paid_cash: 98_000, paid_discount: 2000, excess: 0 }]);
    expect(
      (await pool.query("select distinct booked::int, held::int from accounts where currency = 'EUR'")).rows,
    ).toEqual([{ booked: 0, held: 0 }]);
    for (const server of servers) expect((await server.stopServer()).exitCode).toBe(0);
  },
);
