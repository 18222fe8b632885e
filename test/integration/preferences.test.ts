import { DEFAULT_PREFERENCES } from '@bank/contract';
import { createAccount } from '@bank/server/features/ledger/accounts';
import { createScope } from '@bank/server/scope';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { signInOnPhone } from '../factories/phone';
import { createSoleUser, createTestBusiness, createTestUser } from '../factories/users';
import { startTestServer } from '../support/testServer';

let server, business, user, preferences;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  business = await createTestBusiness(server);
  user = await createTestUser(server, business);
  preferences = (await signInOnPhone(server, user)).api.preferences;
});

test('concurrent changes to different settings all apply, for that user only', async () => {
  const widgets = ['invoices', 'balances', 'discounts', 'approvals'].map((key, order) => ({
    key,
    order,
    visible: key !== 'discounts',
  }));
  await Promise.all(
    [{ widgets }, { theme: 'dark' }, { language: 'fr' }].map((changes) => preferences.updatePreferences(changes)),
  );
  expect(await preferences.getPreferences()).toEqual({
    ...DEFAULT_PREFERENCES,
    widgets,
    theme: 'dark',
    language: 'fr',
  });

  const otherPhone = await signInOnPhone(server, await createTestUser(server, business));
  expect(await otherPhone.api.preferences.getPreferences()).toEqual(DEFAULT_PREFERENCES);
});

test('the default account must belong to the business, and can be cleared', async () => {
  const fields = { name: 'Main', iban: 'DE89370400440532013000', currency: 'EUR' };
  const { id: defaultAccountId } = await createAccount(
    server.database,
    createScope(business, server.clock.getNow()),
    fields,
  );
  expect(await preferences.updatePreferences({ defaultAccountId })).toMatchObject({ defaultAccountId });
  expect(await preferences.updatePreferences({ defaultAccountId: null })).toEqual(DEFAULT_PREFERENCES);

  const { api } = await signInOnPhone(server, await createSoleUser(server));
  await expect(api.preferences.updatePreferences({ defaultAccountId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("the phone's language applies only after the right password, and only to a user without one", async () => {
  const { auth } = server.publicClient;
  const { username, password } = user;
  await expect(auth.signIn({ username, password: 'wrong', language: 'fr' })).rejects.toMatchObject({ status: 403 });
  await auth.signIn({ username, password, language: 'de' });
  await auth.signIn({ username, password, language: 'fr' });
  expect((await preferences.getPreferences()).language).toBe('de');
  expect(server.smsSender.listTexts(user.phone).at(-1)).toMatch(/^\d{6} ist Ihr Code/);
});
