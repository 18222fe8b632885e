import { formatQrCode } from '@bank/domain';
import { createBrowser } from '../factories/desktop';
import { createSoleUser } from '../factories/users';
import { enterPin, expect, expectNoAxeViolations, getButton, openTab, test } from './support/fixtures';

test('acceptance 03: without camera permission, QR Scan explains it and takes a typed code', async ({
  server,
  openSignedInPhone,
}) => {
  const page = await openSignedInPhone(await createSoleUser(server), { hasCameraAccess: false });

  await getButton(page, 'Scan QR code').click();

  await expect(page.getByText('Camera access needed')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expectNoAxeViolations(page);

  const { qrCodes } = createBrowser(server).api;
  const { qrCodeId, code } = await qrCodes.createLoginCode();
  await page.getByLabel('Type the code').fill(formatQrCode(code).toLowerCase());
  await getButton(page, 'Continue').click();
  await getButton(page, 'Decline').click();
  await expect(page.getByText('Sign-in declined')).toBeVisible();
  expect(await qrCodes.claimLogin({ qrCodeId })).toEqual({ status: 'rejected' });
});

test('"Scan QR to sign in" signs in the phone by PIN, then the desktop by camera', async ({
  server,
  camera,
  openSignedInPhone,
}) => {
  const page = await openSignedInPhone(await createSoleUser(server), { hasCameraAccess: true });
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();

  camera.showQrCode('https://example.com/menu');
  await getButton(page, 'Scan QR to sign in').click();
  await enterPin(page);
  await expect(page.getByRole('alert')).toHaveText("This isn't a Corporate Bank code");
  await expectNoAxeViolations(page);

  const { qrCodes } = createBrowser(server).api;
  const { qrCodeId, payload } = await qrCodes.createLoginCode();
  camera.showQrCode(payload);
  await expect(page.getByText('Firefox')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Signed in on desktop')).toBeVisible();
  await expectNoAxeViolations(page);
  expect(await qrCodes.claimLogin({ qrCodeId })).toMatchObject({ status: 'approved', profile: { user: {} } });
  await getButton(page, 'Done').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
