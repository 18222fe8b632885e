import { randomBytes } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createQueryClient } from '../api';
import { restoreQueryRecords, toQueryRecords } from './queryRecords';
import { createRecordCipher } from './recordCipher';

const queryKey = ['invoices'];

function buildRecords(data, updatedAt = Date.now()) {
  return toQueryRecords({ queryKey, state: { data, dataUpdatedAt: updatedAt } });
}

test.each([
  ['an object', { name: 'Żółć & Söhne €' }],
  ['an empty array', []],
  ['an array', [{ id: 1 }, { id: 2 }]],
  ['pages', { pages: [{ items: [1] }, { items: [2] }], pageParams: [null, 'cursor'] }],
])('%s is restored as stale data with its original time', async (_description, data) => {
  const key = randomBytes(32);
  const updatedAt = Date.now() - 1000;
  const content = await createRecordCipher(key, randomBytes).encryptRecords(buildRecords(data, updatedAt));
  const queryClient = createQueryClient(Infinity);

  restoreQueryRecords(queryClient, await createRecordCipher(key, randomBytes).decryptRecords(content));

  expect(queryClient.getQueryData(queryKey)).toEqual(data);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({ dataUpdatedAt: updatedAt, isInvalidated: true });
});

test('restored data never replaces fetched data', () => {
  const queryClient = createQueryClient(Infinity);
  queryClient.setQueryData(queryKey, { source: 'server' });

  restoreQueryRecords(queryClient, buildRecords({ source: 'file' }));

  expect(queryClient.getQueryData(queryKey)).toEqual({ source: 'server' });
});

test('appending a page to a list of 100 pages encrypts only the header and that page', async () => {
  const createNonce = vi.fn(randomBytes);
  const cipher = createRecordCipher(randomBytes(32), createNonce);
  const pages = Array.from({ length: 100 }, (_, pageIndex) => ({ pageIndex }));
  await cipher.encryptRecords(buildRecords({ pages, pageParams: [] }));
  createNonce.mockClear();

  await cipher.encryptRecords(buildRecords({ pages: [...pages, { pageIndex: 100 }], pageParams: [] }));

  expect(createNonce).toHaveBeenCalledTimes(2);
});
