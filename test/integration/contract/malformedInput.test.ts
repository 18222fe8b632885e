import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { verifyLedger } from '@bank/server/features/ledger/verifyLedger';
import * as v from 'valibot';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../support/testServer';
import { listMalformedValues, MALFORMED_BODIES } from './malformedValues';
import { buildUrl, isUrlField, procedures } from './procedures';
import { listFields, listValidInputs, replaceField } from './sampleInputs';
import { createTenant } from './tenant';

/** A repeated value in one of these fields would be answered as a retry, before the other fields are used. */
const IDEMPOTENCY_FIELD_NAMES = ['number', 'eventId', 'bookingId', 'queryId', 'replyId'];
const OVERSIZED_BODY_BYTES = 33 * 1024 * 1024;

let server, tenant;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Returns the rule that refuses `input`, or its record in the case of a batch. */
function findViolatedRule({ inputSchema }, input) {
  const recordsSchema = inputSchema.entries?.records;
  const schema = recordsSchema
    ? v.object({ records: v.array(v.getMetadata(recordsSchema.item).recordSchema) })
    : inputSchema;
  return v.safeParse(schema, input, { abortEarly: true }).issues?.[0].type;
}

/** Lists inputs with one malformed field. Of the values that one rule refuses for a field, one is enough. */
function listMalformedInputs(procedure) {
  const cases = new Map();
  for (const validInput of listValidInputs(procedure, tenant.knownValues)) {
    const fields = listFields(validInput);
    const idempotencyFields = fields.filter(
      ({ path }) => IDEMPOTENCY_FIELD_NAMES.includes(path.at(-1)) && !isUrlField(procedure, path[0]),
    );
    for (const field of fields) {
      for (const rawValue of listMalformedValues(field)) {
        const value = isUrlField(procedure, field.path[0]) ? String(rawValue).toWellFormed() : rawValue;
        const uniqueInput = idempotencyFields.reduce(
          (input, { path }) => replaceField(input, path, randomUUID()),
          validInput,
        );
        const input = replaceField(uniqueInput, field.path, value);
        const isValid = v.is(procedure.inputSchema, input);
        const description = `${field.path.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}`;
        const violatedRule = findViolatedRule(procedure, input);
        cases.set(violatedRule ? `${field.path} ${violatedRule}` : cases.size, { input, isValid, description });
      }
    }
  }
  return [...cases.values()];
}

/** Announces a body and never sends it, so a response proves that the server did not wait for it. */
async function announceOversizedBody(procedure, input) {
  const headers = {
    ...tenant.getHeaders(procedure.policy.access),
    'content-type': 'application/json',
    'content-length': OVERSIZED_BODY_BYTES,
  };
  const request = createHttpRequest(buildUrl(server.url, procedure, input), { method: procedure.method, headers });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

const proceduresWithInput = procedures.filter(({ inputSchema, method }) => inputSchema || method !== 'GET');

describe.each([...new Set(proceduresWithInput.map(({ groupName }) => groupName))])('%s', (groupName) => {
  const groupProcedures = proceduresWithInput.filter((procedure) => procedure.groupName === groupName);
  // Accepted inputs change the records, so each group starts from its own.
  beforeAll(async () => {
    tenant = await createTenant(server, groupName);
  });

  test.each(groupProcedures.filter(({ inputSchema }) => inputSchema))(
    '$name handles each malformed field',
    async (procedure) => {
      const failures = new Set();
      for (const { input, isValid, description } of listMalformedInputs(procedure)) {
        const { status, outcome } = await tenant.callProcedure(procedure, input);
        if (status >= 500 || !(isValid || ['BAD_REQUEST', 'NOT_FOUND'].includes(outcome)))
          failures.add(`${description}: ${outcome}`);
      }
      expect([...failures]).toEqual([]);
    },
  );

  test.each(groupProcedures.filter(({ method }) => method !== 'GET'))(
    '$name refuses each malformed body',
    async (procedure) => {
      const [input] = listValidInputs(procedure, tenant.knownValues);
      for (const [description, content, type] of MALFORMED_BODIES) {
        const { outcome } = await tenant.callProcedure(procedure, input, new Blob([content], { type }));
        expect(outcome, description).toBeOneOf(['BAD_REQUEST', 'UNSUPPORTED_MEDIA_TYPE']);
      }
      expect(await announceOversizedBody(procedure, input)).toBe(413);
    },
  );
});

test('the ledger is consistent after every accepted input', async () => {
  expect(await verifyLedger(server.database)).toEqual([]);
});
