import { ApiError } from '@bank/server/errors/apiError';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listIntegrityProblems } from '../support/moneyTestServer';
import { FAULT_SEED, FAULT_TEST_TIMEOUT_MS, scaleCount } from './faultSettings';
import { feedOperations } from './model/feedOperations';
import { checkInvariants, readSnapshot } from './model/invariants';
import { paymentOperations } from './model/paymentOperations';
import { createWorld } from './model/world';

const SEQUENCE_LENGTH = 500;
const SEQUENCE_COUNT = scaleCount(200);

const operations = { ...feedOperations, ...paymentOperations };
const choice = fc.noBias(fc.nat(1_000_000));
const step = fc.record({
  name: fc.oneof(...Object.entries(operations).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) }))),
  choices: fc.tuple(choice, choice, choice),
});

async function runSequence(steps, appliedCounts) {
  const world = await createWorld();
  try {
    world.snapshot = await readSnapshot(world);
    for (const [index, { name, choices }] of steps.entries()) {
      try {
        const [, applyOperation] = operations[name];
        // A refused operation must change nothing, which the unchanged model then checks.
        const result = await Promise.resolve(applyOperation(world, choices)).catch((error) => {
          if (!(error instanceof ApiError)) throw error;
        });
        if (result !== undefined) appliedCounts[name] = (appliedCounts[name] ?? 0) + 1;
        await checkInvariants(world, name in feedOperations || name === 'returnPayment');
      } catch (error) {
        throw new Error(`step ${index}, ${name}(${choices.join(', ')}), failed`, { cause: error });
      }
    }
    expect(await listIntegrityProblems(world.database)).toEqual([]);
  } finally {
    await world.server.close();
  }
}

test(
  `the books match the model after each of ${SEQUENCE_COUNT * SEQUENCE_LENGTH} operations`,
  { timeout: FAULT_TEST_TIMEOUT_MS },
  async () => {
    const appliedCounts = {};
    for (let index = 0; index < SEQUENCE_COUNT; index += 1) {
      const seed = FAULT_SEED + index;
      await runSequence(fc.sample(step, { seed, numRuns: SEQUENCE_LENGTH }), appliedCounts).catch((error) => {
        throw new Error(`the sequence of FAULT_SEED=${seed} failed`, { cause: error });
      });
    }
    console.log('operations that took effect:', JSON.stringify(appliedCounts));
    expect(Object.keys(appliedCounts).sort()).toEqual(Object.keys(operations).sort());
  },
);
