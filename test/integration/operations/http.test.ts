import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { contract } from '@bank/contract';
import { createLogger } from '@bank/server/http/logging';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../support/testServer';

const MAX_REQUESTS_PER_MINUTE = 40;
const IBAN = 'DE89370400440532013000';
const logLines = [];
let server;
let webDirectory;

beforeAll(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'desktop-assets-'));
  await mkdir(join(webDirectory, 'assets'));
  await writeFile(join(webDirectory, 'index.html'), '<title>Desktop</title>');
  await writeFile(join(webDirectory, 'assets/index-a1.js'), 'export {};');
  await writeFile(join(webDirectory, 'assets/index-a1.js.br'), brotliCompressSync('export {};'));
  server = await startTestServer({
    config: {
      webDirectory,
      publicUrl: 'https://bank.example',
      trustedProxies: ['127.0.0.1'],
      maxRequestsPerMinute: MAX_REQUESTS_PER_MINUTE,
    },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  });
});

afterAll(async () => {
  await server.close();
  await rm(webDirectory, { recursive: true });
});

function fetchPath(path, options?) {
  return fetch(server.url + path, options);
}

describe('desktop assets', () => {
  test.each(['/', '/invoices', '/payments/123?search=a.b'])('%s serves the page with a strict policy', async (path) => {
    const response = await fetchPath(path);
    expect([response.status, await response.text()]).toEqual([200, '<title>Desktop</title>']);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy':
        "default-src 'self';object-src 'none';frame-src 'none';base-uri 'none';form-action 'self';frame-ancestors 'none'",
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  });

  test('a hashed file is immutable and precompressed', async () => {
    const response = await fetchPath('/assets/index-a1.js', { headers: { 'accept-encoding': 'br' } });
    expect(await response.text()).toBe('export {};');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': 'br',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  test.each(['/api/unknown', '/auth/unknown', '/metrics', '/assets/old-b2.js', '/.env'])(
    '%s is a JSON 404',
    async (path) => {
      const response = await fetchPath(path);
      expect(await response.json()).toMatchObject({ code: 'NOT_FOUND', status: 404 });
      expect(response.status).toBe(404);
    },
  );

  test('a malformed URL is a JSON 400', async () => {
    expect(await (await fetchPath('/api/invoices/%E0%A4%A')).json()).toMatchObject({ code: 'BAD_REQUEST' });
  });
});

test('the request limit counts unauthenticated requests per address and exempts health checks', async () => {
  const headers = { 'x-forwarded-for': '192.0.2.1' };
  for (let index = 0; index < MAX_REQUESTS_PER_MINUTE; index++)
    expect((await fetchPath('/api/unknown', { headers })).status).toBe(404);

  const response = await fetchPath('/api/accounts', { headers });
  expect(await response.json()).toMatchObject({ code: 'TOO_MANY_REQUESTS', status: 429 });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await fetchPath('/health/ready', { headers })).status).toBe(200);
  expect((await fetchPath('/api/unknown', { headers: { 'x-forwarded-for': '192.0.2.2' } })).status).toBe(404);
});

test('the OpenAPI document describes every procedure, its security, errors and batch records', async () => {
  const { paths, components } = await (await fetchPath('/openapi.json')).json();
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations).toHaveLength(Object.values(contract).flatMap(Object.values).length);
  for (const { responses, security } of operations) {
    expect(responses.default).toEqual({ $ref: '#/components/responses/Error' });
    expect(Object.keys(components.securitySchemes)).toEqual(expect.arrayContaining(security.flatMap(Object.keys)));
  }
  const { security, requestBody } = paths['/supplier/invoices'].post;
  expect(security).toEqual([{ supplierKey: [] }]);
  expect(requestBody.content['application/json'].schema.properties.records).toMatchObject({
    maxItems: 1000,
    items: { required: ['number', 'issueDate', 'currency', 'net', 'vat', 'gross'] },
  });
  expect(Object.keys(paths['/supplier/documents'].post.requestBody.content)).toContain('multipart/form-data');
  expect(paths['/auth/sign-in'].post.security).toEqual([]);
});

describe('logs', () => {
  test('a request is logged by route, without its query string, headers or body', async () => {
    await fetchPath('/auth/sign-in?code=private-query', {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: 'Bearer private-token' },
      body: JSON.stringify({ password: 'private-password' }),
    });
    await expect
      .poll(() => JSON.parse(logLines.at(-1)))
      .toMatchObject({ level: 'info', method: 'POST', route: '/auth/sign-in', statusCode: 400 });
    expect(logLines.join('')).not.toContain('private');
  });

  test.each([
    ["insert into exchange_rates values ('private-row', '2027-01-04', -1)", '23514'],
    ["select 'private-value'::uuid", '22P02'],
  ])('the error of "%s" is logged without its values', async (statement, code) => {
    const cause = await server.pool.query(statement).catch((error) => error);
    server.dependencies.logger.error({ err: new Error('query failed', { cause }) }, 'request failed');
    expect(JSON.parse(logLines.at(-1)).err).toMatchObject({ message: 'query failed', cause: { code } });
    expect(logLines.at(-1)).not.toMatch(/private-/);
  });

  test('IBANs and phone numbers are masked in any field', () => {
    server.dependencies.logger.warn({ accounts: [IBAN] }, 'to DE89 3704 0044 0532 0130 00, phone +4915112345678');
    expect(JSON.parse(logLines.at(-1))).toMatchObject({
      accounts: ['DE89 •••• 3000'],
      msg: 'to DE89 •••• 3000, phone +••••78',
    });
  });
});
