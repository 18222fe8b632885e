import { MutationObserver, QueryObserver } from '@tanstack/react-query';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createFirm } from '../factories/firm';
import { signInOnPhone } from '../factories/phone';
import { interceptRequests, restartPhoneClient, startSignedInClient } from '../support/phoneClient';
import { startTestServer } from '../support/testServer';

const POLL_OPTIONS = { timeout: 20_000 };
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function findAccountsFileName({ adapters }) {
  return [...adapters.files.keys()].find((fileName) => fileName.endsWith('listAccounts'));
}

function getCachedAccounts(client) {
  return client.queryClient.getQueryData(client.getApi().accounts.listAccounts.queryKey());
}

function getStoredItems(client) {
  const { drafts, durable } = client.store.getState().userStorage;
  return { draft: drafts.getItem('form'), submission: durable.getItem('submission') };
}

async function createCachedClient() {
  const firm = await createFirm(server);
  const client = await startSignedInClient(server, firm.owner);
  const accounts = await client.queryClient.fetchQuery(client.getApi().accounts.listAccounts.queryOptions());
  const { drafts, durable } = client.store.getState().userStorage;
  await Promise.all([drafts.setItem('form', 'typed reference'), durable.setItem('submission', 'unresolved order')]);
  await expect.poll(() => findAccountsFileName(client), POLL_OPTIONS).toBeDefined();
  return { ...firm, client, accounts };
}

test('an offline restart restores queries and drafts from files that hold no plain text', async () => {
  const { client, accounts } = await createCachedClient();
  client.adapters.setOnline(false);

  const restartedClient = await restartPhoneClient(server, client);

  await expect.poll(() => getCachedAccounts(restartedClient), POLL_OPTIONS).toEqual(accounts);
  expect(getStoredItems(restartedClient)).toEqual({ draft: 'typed reference', submission: 'unresolved order' });
  const storedText = Buffer.concat([...client.adapters.files.values()]).toString('latin1');
  for (const text of [accounts[0].iban, 'typed reference', 'unresolved order']) expect(storedText).not.toContain(text);
});

test('a timeout locks the cache until the same user signs in', async () => {
  const { client, accounts, owner, payer } = await createCachedClient();
  await client.endSession('expired');
  expect(getCachedAccounts(client)).toBeUndefined();

  const sharedClient = await startSignedInClient(server, payer, client.adapters);
  expect(getCachedAccounts(sharedClient)).toBeUndefined();
  expect(getStoredItems(sharedClient)).toEqual({});
  await sharedClient.signOut();

  expect(await sharedClient.signInWithPassword(owner.username, owner.password)).toBeNull();
  await expect.poll(() => getCachedAccounts(sharedClient), POLL_OPTIONS).toEqual(accounts);
  expect(getStoredItems(sharedClient).draft).toBe('typed reference');
});

test('an offline sign-out erases everything but the unresolved submission', async () => {
  const { client, owner } = await createCachedClient();
  const { adapters } = client;
  adapters.setOnline(false);

  await client.signOut();

  expect(
    [...adapters.files.keys(), ...adapters.secureItems.keys()].filter((name) => name.startsWith('cache-')),
  ).toEqual([]);
  adapters.setOnline(true);
  await client.signInWithPassword(owner.username, owner.password);
  expect(getStoredItems(client)).toEqual({ submission: 'unresolved order' });
});

test.each([
  ['modified', (files, fileName) => (files.get(fileName)[40] ^= 1)],
  ['truncated', (files, fileName) => files.set(fileName, files.get(fileName).subarray(0, 2))],
  ['of another version', (files, name) => files.set(name.replace(/\.v\d+\./, '.v0.'), files.get(name)).delete(name)],
])('a cache file that is %s is ignored', async (_description, changeFile) => {
  const { client } = await createCachedClient();
  client.adapters.setOnline(false);
  changeFile(client.adapters.files, findAccountsFileName(client));

  const restartedClient = await restartPhoneClient(server, client);

  expect(getCachedAccounts(restartedClient)).toBeUndefined();
  expect(getStoredItems(restartedClient).draft).toBe('typed reference');
});

test('an offline mutation fails at once, and reconnecting refreshes without sending it', async () => {
  const { client, owner } = await createCachedClient();
  const { getPreferences, updatePreferences } = client.getApi().preferences;
  const observer = new QueryObserver(client.queryClient, getPreferences.queryOptions());
  onTestFinished(observer.subscribe(() => undefined));
  await observer.refetch();
  const sentBodies = interceptRequests('/api/preferences');

  client.adapters.setOnline(false);
  const mutation = new MutationObserver(client.queryClient, updatePreferences.mutationOptions());
  await expect(mutation.mutate({ theme: 'light' })).rejects.toMatchObject({ code: 'OFFLINE' });
  const otherPhone = await signInOnPhone(server, owner);
  await otherPhone.api.preferences.updatePreferences({ theme: 'dark' });
  client.adapters.setOnline(true);

  await expect.poll(() => observer.getCurrentResult().data.theme, POLL_OPTIONS).toBe('dark');
  await otherPhone.api.preferences.updatePreferences({ language: 'fr' });
  await expect.poll(() => observer.getCurrentResult().data.language, POLL_OPTIONS).toBe('fr');
  expect(sentBodies.filter(Boolean)).toEqual([]);
});
