import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../support/testServer';
import { isSessionProcedure, procedures } from './procedures';
import { listFields, listValidInputs, replaceField } from './sampleInputs';
import { listTables, readRows } from './snapshot';
import { createPersonalRecords, createTenant } from './tenant';

const CLIENT_GENERATED_ID_NAMES = ['orderId', 'paymentId', 'queryId'];

let server, caller, otherTenant, otherUser;
beforeAll(async () => {
  server = await startTestServer();
  caller = await createTenant(server, 'Alpha');
  otherTenant = await createTenant(server, 'OtherBusiness');
  otherUser = { marker: 'OtherUser', ...(await createPersonalRecords(server, caller.payerPhone, 'OtherUser')) };
});
afterAll(() => server.close());

function listIdFields(input) {
  return listFields(input).flatMap(({ path, value }) => {
    const fieldName = Object.keys(caller.ids).find((name) => caller.ids[name].includes(value));
    return fieldName ? { path, fieldName } : [];
  });
}

/**
 * Lists inputs in which the id at `path` belongs to `owner`. The remaining ids are the caller's own, so that the
 * request passes their checks; or one is new, as an id that the client generates; or all belong to `owner`.
 */
function listForeignInputs(procedure, owner) {
  return listValidInputs(procedure, caller.knownValues).flatMap((ownInput) => {
    const idFields = listIdFields(ownInput);
    const foreignFields = idFields.filter(({ fieldName }) => fieldName in owner.ids);
    const baseInputs = [
      ownInput,
      ...idFields.map(({ path }) => replaceField(ownInput, path, randomUUID())),
      foreignFields.reduce(
        (input, { path, fieldName }) => replaceField(input, path, owner.ids[fieldName][0]),
        ownInput,
      ),
    ];
    const cases = foreignFields.flatMap(({ path, fieldName }) =>
      owner.ids[fieldName].flatMap((id) => baseInputs.map((input) => ({ path, input: replaceField(input, path, id) }))),
    );
    return [...new Map(cases.map((foreignCase) => [JSON.stringify(foreignCase), foreignCase])).values()];
  });
}

function expectNoLeak(response, input, owner) {
  const sentText = JSON.stringify(input);
  const secrets = [owner.marker, ...Object.values(owner.ids).flat()].filter((secret) => !sentText.includes(secret));
  expect(
    secrets.filter((secret) => response.text.includes(secret)),
    sentText,
  ).toEqual([]);
  expect(response.status, sentText).toBeLessThan(500);
}

async function expectIsolation(procedure, owner, readOwnerRows) {
  const expectedRows = await readOwnerRows();
  for (const { path, input } of listForeignInputs(procedure, owner)) {
    const response = await caller.callProcedure(procedure, input);
    expectNoLeak(response, input, owner);
    // A public procedure has no caller, and an id that the client generates may be reported as taken.
    if (response.status === 404 || procedure.policy.access === 'public' || response.outcome.endsWith('CONFLICT'))
      continue;
    const unknownIdResponse = await caller.callProcedure(procedure, replaceField(input, path, randomUUID()));
    expect(response.outcome, JSON.stringify({ path, input })).toBe(unknownIdResponse.outcome);
    // The second call may have overwritten what the first one stored, which the caller of this function inspects.
    if (response.outcome === 'OK') await caller.callProcedure(procedure, input);
  }
  if (procedure.method === 'GET')
    for (const input of listValidInputs(procedure, caller.knownValues))
      expectNoLeak(await caller.callProcedure(procedure, input), input, owner);
  expect(await readOwnerRows()).toEqual(expectedRows);
}

test.each(procedures.filter(({ method }) => method === 'GET'))(
  '$name serves the owner of the sample ids',
  async (procedure) => {
    const outcomes = [];
    for (const input of listValidInputs(procedure, otherTenant.knownValues))
      outcomes.push((await otherTenant.callProcedure(procedure, input)).outcome);
    expect(outcomes).toContain('OK');
  },
);

describe("another user's ids reveal and change nothing", () => {
  test.each(procedures.filter(isSessionProcedure))('$name', async (procedure) => {
    await expectIsolation(procedure, otherUser, () => readRows(server, 'user_id', caller.payer.id));
  });
});

describe("another business's ids reveal and change nothing", () => {
  // The bank's key covers every business.
  test.each(procedures.filter(({ policy }) => policy.access !== 'bank'))('$name', async (procedure) => {
    await expectIsolation(procedure, otherTenant, () => readRows(server, 'business_id', otherTenant.business.id));

    const callerText = (await readRows(server, 'business_id', caller.business.id)).join();
    const storedIdNames = Object.keys(otherTenant.ids).filter((name) =>
      otherTenant.ids[name].some((id) => callerText.includes(id)),
    );
    // The caller may choose the same id for a record of its own. Later procedures need ids that it does not have.
    if (storedIdNames.length > 0) otherTenant = await createTenant(server, otherTenant.marker);
    expect(storedIdNames.filter((name) => !CLIENT_GENERATED_ID_NAMES.includes(name))).toEqual([]);
  });
});

describe("another business's invoice numbers and codes reveal and change nothing", () => {
  const writeProcedures = procedures.filter(
    ({ policy, method }) => method !== 'GET' && !['bank', 'public'].includes(policy.access),
  );
  test.each(writeProcedures)('$name', async (procedure) => {
    const expectedRows = await readRows(server, 'business_id', otherTenant.business.id);
    for (const input of listValidInputs(procedure, { ...otherTenant.knownValues, ...caller.ids }))
      expectNoLeak(await caller.callProcedure(procedure, input), input, otherTenant);
    expect(await readRows(server, 'business_id', otherTenant.business.id)).toEqual(expectedRows);
  });
});

test('the row comparison covers every table that holds data of a business', async () => {
  expect(await listTables(server, 'business_id', false)).toEqual([
    'businesses',
    'exchange_rates',
    'rate_limit_counters',
    'sign_in_attempts',
    'sign_in_nonces',
  ]);
});
