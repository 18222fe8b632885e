import { createTextSchema, paymentIdSchema } from '@bank/contract';
import { toDecimalString } from '@bank/domain';
import { Argument } from 'commander';
import * as v from 'valibot';
import { STUCK_PAYMENT_MINUTES } from '../config';
import { toFailureCode } from '../features/bankFeed/reasonCodes';
import { parseInput } from '../input/parseInput';
import type { Cli } from './cli';
import { parseInteger } from './options';

const resolutionSchema = v.object({
  paymentId: paymentIdSchema,
  operator: createTextSchema(1, 100),
  reason: createTextSchema(1, 500),
  reasonCode: v.optional(v.string()),
  processorRef: v.nullish(createTextSchema(1, 100), null),
});

export function addPaymentCommands({ program, runWithDatabase, printRecord, printRecords }: Cli): void {
  program.commandsGroup('Payments:');

  program
    .command('list-stuck-payments')
    .description('list payments that were sent and have no result')
    .option('--older-than <minutes>', 'time since dispatch', parseInteger, STUCK_PAYMENT_MINUTES)
    .action(({ olderThan }: { olderThan: number }) =>
      runWithDatabase(async (useCases, { database, clock }) => {
        const payments = await useCases.listStuckPayments(
          database,
          new Date(clock.getNow().getTime() - olderThan * 60_000),
        );
        printRecords(
          payments.map(({ amount, ...payment }) => ({
            ...payment,
            amount: toDecimalString(amount),
            currency: amount.currency,
          })),
        );
      }),
    );

  program
    .command('list-contradicting-callbacks')
    .description('list results from the bank that contradict a recorded one')
    .action(() =>
      runWithDatabase(async (useCases, { database }) => {
        const contradictions = await useCases.listContradictingResults(database);
        printRecords(
          contradictions.map(({ result, ...fields }) => ({
            ...fields,
            processorRef: 'bookingId' in result ? result.bookingId : result.processorRef,
          })),
        );
      }),
    );

  program
    .command('resolve-payment')
    .description('record the result that the bank has confirmed for a stuck payment')
    .argument('<paymentId>', 'with or without hyphens')
    .addArgument(new Argument('<result>', '"failed" lets the invoices be paid again').choices(['executed', 'failed']))
    .requiredOption('--operator <name>', 'your name, for the audit log')
    .requiredOption('--reason <text>', 'the evidence, for the audit log')
    .option('--processor-ref <reference>', 'reference of the bank')
    .option('--reason-code <code>', 'ISO 20022 reason of a failure, such as AC04')
    .action((paymentId: string, status: 'executed' | 'failed', options: object) =>
      runWithDatabase(async (useCases, dependencies) => {
        const { reasonCode, processorRef, ...input } = parseInput(resolutionSchema, { ...options, paymentId });
        const result =
          status === 'executed'
            ? { status, processorRef }
            : { status, processorRef, failureCode: toFailureCode(reasonCode), failureDetail: null };
        await useCases.resolvePayment(dependencies, { ...input, result });
        printRecord({ paymentId: input.paymentId, status });
      }),
    );
}
