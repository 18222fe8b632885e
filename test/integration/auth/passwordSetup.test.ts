import { issuePasswordSetupCode } from '@bank/server/features/auth/passwordSetup';
import { deactivateUser, reactivateUser } from '@bank/server/features/auth/users';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInOnDesktop } from '../../factories/desktop';
import { signInOnPhone } from '../../factories/phone';
import { createSoleUser } from '../../factories/users';
import { startTestServer } from '../../support/testServer';
import { countConcurrentOutcomes, getOutcome } from '../../support/outcomes';
import { buildLinkInput, loadOperatorScope, submitPassword } from './support';

const newPassword = 'a new long password';

let server, auth;
beforeAll(async () => {
  server = await startTestServer();
  auth = server.publicClient.auth;
});
afterAll(() => server.close());

async function issueSetupInput(user) {
  const { setupCode } = await issuePasswordSetupCode(server.database, await loadOperatorScope(server, user), user.id);
  return { username: user.username, setupCode };
}

function completeSetup(user, challenge, overrides = {}) {
  return auth.completePasswordSetup(buildLinkInput(server, user, challenge, { newPassword, ...overrides }));
}

test('a new user sets a password with the setup code and the SMS code, once', async () => {
  const user = await createSoleUser(server, { password: undefined });
  expect(await getOutcome(submitPassword(server, user, { password: newPassword }))).toBe('INVALID_CREDENTIALS');
  const input = await issueSetupInput(user);
  expect(input.setupCode).toMatch(/^\d{4}-\d{4}-\d{4}$/);

  const challenge = await auth.startPasswordSetup({
    ...input,
    setupCode: input.setupCode.replaceAll('-', ' '),
    language: 'fr',
  });
  expect(server.smsSender.listTexts(user.phone)).toEqual([expect.stringContaining('définir le mot de passe')]);
  expect(await getOutcome(completeSetup(user, challenge, { smsCode: '0' }))).toBe('INVALID_SMS_CODE');
  expect(await getOutcome(completeSetup(user, challenge, { newPassword: 'too short' }))).toBe('BAD_REQUEST');
  const { device } = await completeSetup(user, challenge);

  expect((await submitPassword(server, user, { password: newPassword, device })).status).toBe('signed_in');
  expect(await getOutcome(auth.startPasswordSetup(input))).toBe('INVALID_CREDENTIALS');
});

test('a password reset revokes every earlier device and session', async () => {
  const user = await createSoleUser(server);
  const phone = await signInOnPhone(server, user);
  const desktop = await signInOnDesktop(server, phone);
  await completeSetup(user, await auth.startPasswordSetup(await issueSetupInput(user)));
  for (const { api } of [phone, desktop]) expect(await getOutcome(api.auth.getProfile())).toBe('SESSION_REVOKED');
  expect(await getOutcome(phone.signInAgain())).toBe('DEVICE_NOT_LINKED');
  expect(await getOutcome(submitPassword(server, user))).toBe('INVALID_CREDENTIALS');
});

test('a new setup code voids the earlier one and its challenge, and expires after 3 days', async () => {
  const user = await createSoleUser(server);
  const firstInput = await issueSetupInput(user);
  const firstChallenge = await auth.startPasswordSetup(firstInput);
  const secondInput = await issueSetupInput(user);
  expect(await getOutcome(completeSetup(user, firstChallenge))).toBe('SMS_CODE_EXPIRED');
  expect(await getOutcome(auth.startPasswordSetup(firstInput))).toBe('INVALID_CREDENTIALS');
  server.clock.advanceSeconds(3 * 86_400);
  expect(await getOutcome(auth.startPasswordSetup(secondInput))).toBe('INVALID_CREDENTIALS');
});

test('reactivation restores no earlier credential, and its code sets a new password', async () => {
  const user = await createSoleUser(server);
  const scope = await loadOperatorScope(server, user);
  const phone = await signInOnPhone(server, user);
  const earlierInput = await issueSetupInput(user);
  const earlierChallenge = await auth.startPasswordSetup(earlierInput);
  expect(await getOutcome(reactivateUser(server.database, scope, user.id))).toBe('CONFLICT');
  await deactivateUser(server.database, scope, user.id);
  const { setupCode } = await reactivateUser(server.database, scope, user.id);

  expect(await getOutcome(phone.api.auth.getProfile())).toBe('SESSION_REVOKED');
  expect(await getOutcome(phone.signInAgain())).toBe('DEVICE_NOT_LINKED');
  expect(await getOutcome(submitPassword(server, user))).toBe('INVALID_CREDENTIALS');
  expect(await getOutcome(completeSetup(user, earlierChallenge))).toBe('SMS_CODE_EXPIRED');
  expect(await getOutcome(auth.startPasswordSetup(earlierInput))).toBe('INVALID_CREDENTIALS');
  const challenge = await auth.startPasswordSetup({ username: user.username, setupCode });
  expect((await completeSetup(user, challenge)).status).toBe('signed_in');
});

test('a setup code works at once for a user whose wrong passwords locked the sign-in', async () => {
  const user = await createSoleUser(server);
  await countConcurrentOutcomes(5, () => submitPassword(server, user, { password: 'wrong' }));
  expect(await getOutcome(auth.startPasswordSetup(await issueSetupInput(user)))).toBe('OK');
});

test('a challenge serves only the purpose that it was started for', async () => {
  const user = await createSoleUser(server);
  expect(await getOutcome(completeSetup(user, await submitPassword(server, user)))).toBe('SMS_CODE_EXPIRED');
  const setupChallenge = await auth.startPasswordSetup(await issueSetupInput(user));
  expect(await getOutcome(auth.linkDevice(buildLinkInput(server, user, setupChallenge)))).toBe('SMS_CODE_EXPIRED');
});

test('wrong setup codes lock the sign-in', async () => {
  const input = await issueSetupInput(await createSoleUser(server));
  const outcomes = await countConcurrentOutcomes(6, () => auth.startPasswordSetup({ ...input, setupCode: '0000' }));
  expect(outcomes).toEqual({ INVALID_CREDENTIALS: 5, SIGN_IN_LOCKED: 1 });
});
