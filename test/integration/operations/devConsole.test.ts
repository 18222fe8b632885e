import { randomUUID } from 'node:crypto';
import { handleError } from '@bank/server/http/errorHandler';
import Fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { registerConsole } from '../../../dev/console/registerConsole';
import { signInOnPhone } from '../../factories/phone';
import { createTestBusiness, createTestUser } from '../../factories/users';
import { startTestServer } from '../../support/testServer';

const APP_LINK_PREFIX = 'https://phone.example/';
const fastify = Fastify().setErrorHandler(handleError);
let server, business, api;

beforeAll(async () => {
  server = await startTestServer({ config: { appLinkPrefix: APP_LINK_PREFIX } });
  await registerConsole({ fastify, dependencies: server.dependencies }, server.smsSender.messages);
  business = await createTestBusiness(server);
  ({ api } = await signInOnPhone(server, await createTestUser(server, business)));
});
afterAll(() => server.close());

async function postForm(path, payload, headers = {}) {
  return (
    await fastify.inject({ method: 'POST', url: `/dev/businesses/${business.id}/${path}`, payload, headers })
  ).json();
}

test('the supplier issues an invoice and a credit note, then answers and closes a query', async () => {
  const fields = { description: 'Scaffold hire', currency: 'EUR' };
  await postForm('documents/invoice', { ...fields, gross: '1.230,00', discountPercent: '2,5' });
  const [{ id: invoiceId, number }] = (await api.invoices.listInvoices({})).items;
  await postForm('documents/credit_note', { ...fields, gross: '30', referencedNumber: number });
  expect(await api.invoices.getInvoice({ invoiceId })).toMatchObject({
    outstanding: { minorUnits: 120_000 },
    discountTiers: [{ percent: '2.5' }],
  });

  const queryId = randomUUID();
  await api.invoiceQueries.createQuery({ invoiceId, queryId, reason: 'other', message: 'Is <b>this</b> right?' });
  await postForm(`queries/${queryId}/answer`, { text: 'Yes.' });
  await server.runJobs();
  const { body } = await fastify.inject('/');
  expect(body).toContain('Is &#60;b&#62;this&#60;/b&#62; right?');
  expect(body).toContain(`<a href="${APP_LINK_PREFIX}invoices/${invoiceId}"`);

  await postForm(`queries/${queryId}/close`, {});
  expect(await api.invoiceQueries.listQueries({ invoiceId })).toMatchObject([
    { status: 'closed', replies: [{ text: 'Yes.' }] },
  ]);
});

test('an invalid amount and a request from another site are refused', async () => {
  const fields = { description: 'Sand', currency: 'EUR', gross: '12abc' };
  expect(await postForm('documents/invoice', fields)).toMatchObject({ status: 400 });
  expect(await postForm('documents/invoice', fields, { 'sec-fetch-site': 'cross-site' })).toMatchObject({
    status: 403,
  });
});

test('the server itself has no console', async () => {
  expect(await (await fetch(`${server.url}/dev/inbox`)).json()).toMatchObject({ status: 404 });
});
