import { IDLE_TIMEOUT_SECONDS, QR_CODE_LIFETIME_SECONDS } from '@bank/domain';
import { createPayee } from '../../factories/payments';
import { reopenWithFakeClock } from '../support/pageClock';
import {
  confirmSignIn,
  expect,
  expectNoAxeViolations,
  getButton,
  getPanel,
  getQrImage,
  readDisplayedCode,
  test,
} from './fixtures';

test('acceptance 02: scanning the code signs the desktop in, and a second scan shows "Code expired"', async ({
  firm,
  camera,
  openDesktop,
  openSignedInPhone,
}) => {
  const phonePage = await openSignedInPhone(firm.payer, { hasCameraAccess: true });
  const page = await openDesktop({ colorScheme: 'dark' });
  await camera.showElement(getQrImage(page));
  await expectNoAxeViolations(page);

  await getButton(phonePage, 'Scan QR code').click();
  await expect(page.getByText('Code scanned')).toBeVisible();
  await getButton(phonePage, 'Confirm').click();
  await expect(phonePage.getByText('Signed in on desktop')).toBeVisible();
  await expect(getPanel(page, 'Balances')).toContainText('€100,000.00');

  await getButton(phonePage, 'Done').click();
  await getButton(phonePage, 'Scan QR code').click();
  await expect(phonePage.getByText('Code expired, refresh on the other screen')).toBeVisible();
});

test('an expired or declined code is replaced by Refresh, and sign-out outlasts a reload', async ({
  firm,
  openDesktop,
}) => {
  const page = await openDesktop();
  await reopenWithFakeClock(page);
  await expect(getQrImage(page)).toBeVisible();
  await page.clock.fastForward(QR_CODE_LIFETIME_SECONDS * 1000);
  await expect(page.getByText('Code expired')).toBeVisible();
  await expect(getQrImage(page)).toBeHidden();

  await getButton(page, 'Refresh').click();
  const code = await readDisplayedCode(page);
  await firm.phone.api.qrCodes.scanCode({ code });
  await firm.phone.api.qrCodes.declineLogin({ code });
  await expect(page.getByText('Declined on the phone')).toBeVisible();

  await getButton(page, 'Refresh').click();
  await confirmSignIn(page, firm.phone);
  await page.reload();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('You have signed out.')).toBeVisible();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Mit dem Telefon anmelden' })).toBeVisible();
});

test('the idle timeout hides the data, and the next sign-in restores the form', async ({ firm, openDesktop }) => {
  const payee = await createPayee(firm.phone);
  const page = await openDesktop();
  await reopenWithFakeClock(page, `/pay/transfer?payeeId=${payee.id}`);
  await confirmSignIn(page, firm.phone);
  await page.getByLabel('Amount').fill('125.50');

  await page.clock.fastForward(IDLE_TIMEOUT_SECONDS * 1000);
  await expect(page.getByText('We signed you out after 5 minutes without activity.')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(payee.name);

  await confirmSignIn(page, firm.phone);
  await expect(page.getByLabel('Amount')).toHaveValue('125.50');
});
