import { issuePasswordSetupCode } from '@bank/server/features/auth/passwordSetup';
import { createFirm } from '../factories/firm';
import { createSoleUser } from '../factories/users';
import {
  enterPin,
  expect,
  expectNoAxeViolations,
  getButton,
  openTab,
  submitPassword,
  submitSmsCode,
  test,
} from './support/fixtures';

test('acceptance 01: a first sign-in with the SMS code shows balances and no payees', async ({ server, openPhone }) => {
  const { owner } = await createFirm(server, { balances: { EUR: 1_234_567, USD: 50_000 } });
  const page = await openPhone();

  await getButton(page, 'Scan QR to sign in').click();
  await expect(page.getByText('Sign in with your password first.')).toBeVisible();
  await expectNoAxeViolations(page);
  await submitPassword(page, owner);
  await expect(page.getByLabel('SMS code')).toBeFocused();
  await expectNoAxeViolations(page);
  await submitSmsCode(page, server, owner);

  await expect(page.getByTestId('widget-balances')).toContainText('€12,345.67');
  await expect(page.getByTestId('widget-balances')).toContainText('$500.00');
  await openTab(page, 'Settings');
  await getButton(page, 'Payees').click();
  await expect(page.getByText('No payees yet')).toBeVisible();
});

test('an unreachable server is reported, and five wrong passwords lock sign-in', async ({ server, openPhone }) => {
  const user = await createSoleUser(server);
  const page = await openPhone();

  await page.route('**/auth/sign-in', (route) => route.abort(), { times: 1 });
  await submitPassword(page, user);
  await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue(user.password);

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await Promise.all([page.waitForResponse('**/auth/sign-in'), submitPassword(page, { ...user, password: 'wrong' })]);
    await expect(page.getByRole('alert')).toHaveText('Wrong username or password');
  }
  await submitPassword(page, user);
  await expect(page.getByRole('alert')).toHaveText('Too many failed attempts. Sign-in is locked for 15 minutes.');
});

test('a failed SMS can be sent again after 60 seconds', async ({ server, openPhone }) => {
  const user = await createSoleUser(server);
  const page = await openPhone();
  await page.clock.install();

  server.smsSender.isFailing = true;
  try {
    await submitPassword(page, user);
    await expect(page.getByText("We couldn't send the SMS")).toBeVisible();
  } finally {
    server.smsSender.isFailing = false;
  }
  await expect(page.getByText('New code in')).toBeVisible();
  await expect(getButton(page, 'Send a new code')).toBeHidden();

  server.clock.advanceSeconds(60);
  await page.clock.fastForward('01:00');
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('We sent a 6-digit code')).toBeVisible();

  const wrongCode = server.smsSender.findLatestCode(user.phone) === '000000' ? '111 111' : '000 000';
  await page.getByLabel('SMS code').fill(wrongCode);
  await getButton(page, 'Confirm').click();
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await submitSmsCode(page, server, user);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a forgotten password is set with the one-time code, then changed in Settings', async ({ server, openPhone }) => {
  const { owner, getScope } = await createFirm(server);
  const { setupCode } = await issuePasswordSetupCode(server.database, getScope(), owner.id);
  const page = await openPhone();

  await page.getByRole('button', { name: 'forgot your password' }).click();
  await page.getByLabel('One-time code from the bank').fill(setupCode);
  await page.getByRole('textbox', { name: 'Username' }).fill(` ${owner.username.toUpperCase()} `);
  await page.getByLabel('New password').fill('too short');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Use at least 12 characters')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByLabel('New password').fill('first new password');
  await getButton(page, 'Continue').click();
  await submitSmsCode(page, server, owner);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Security' }).click();
  await getButton(page, 'Change password').click();
  await page.getByLabel('Current password').fill(owner.password);
  await page.getByLabel('New password').fill('second new password');
  await getButton(page, 'Change password').click();
  await expect(page.getByText("That isn't your current password")).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByLabel('Current password').fill('first new password');
  await getButton(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  const response = await server.publicClient.auth.signIn({ username: owner.username, password: 'second new password' });
  expect(response.status).toBe('sms_code_required');
});

test('a deep link survives sign-in, and a linked phone signs in with its PIN', async ({
  server,
  openSignedInPhone,
}) => {
  const page = await openSignedInPhone(await createSoleUser(server), { path: '/settings/notifications' });
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Use PIN or biometrics').click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Use PIN or biometrics').click();
  await enterPin(page);
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

  await page.goto('/no-such-page');
  await expect(page.getByText("This page doesn't exist")).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Go to Home').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
