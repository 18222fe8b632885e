import { signInOnDesktop } from '../factories/desktop';
import { createFirm } from '../factories/firm';
import { issueInvoice } from '../factories/invoices';
import { signInOnPhone } from '../factories/phone';
import { createSoleUser } from '../factories/users';
import {
  enterPin,
  expect,
  expectNoAxeViolations,
  getButton,
  submitPassword,
  submitSmsCode,
  test,
} from './support/fixtures';
import { reopenWithFakeClock } from './support/pageClock';

function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

function countCachedAccountFiles(page) {
  return page.evaluate(async () => {
    const fileLists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return fileLists.flat().filter(({ url }) => url.endsWith('listAccounts')).length;
  });
}

test('typed input survives the background and the idle timeout', async ({ server, openSignedInPhone }) => {
  const firm = await createFirm(server);
  const invoice = await issueInvoice(server, firm);
  const page = await openSignedInPhone(firm.owner);
  await reopenWithFakeClock(page, `/invoices/${invoice.id}/query`);
  const messageField = page.getByRole('textbox');
  await messageField.fill('Two pallets');

  await setVisibilityState(page, 'hidden');
  await expect(page.getByTestId('privacy-cover')).toBeInViewport({ ratio: 1 });
  await setVisibilityState(page, 'visible');
  await expect(page.getByTestId('privacy-cover')).toBeHidden();

  await page.clock.fastForward('03:00');
  await messageField.pressSequentially(' are');
  await page.clock.fastForward('03:00');
  await messageField.pressSequentially(' missing');
  await page.clock.fastForward('05:00');
  await expect(page.getByText('Your session timed out')).toBeVisible();
  await expect(page.getByText(invoice.number)).toHaveCount(0);

  await getButton(page, 'Use PIN or biometrics').click();
  await enterPin(page);
  await expect(page.getByRole('heading', { name: invoice.number })).toBeVisible();
  await expect(messageField).toHaveValue('Two pallets are missing');
});

test('Security ends a desktop session and unlinks a phone at once', async ({ server, openSignedInPhone }) => {
  const user = await createSoleUser(server);
  const lostPhone = await signInOnPhone(server, user, { deviceName: 'Lost phone' });
  const desktop = await signInOnDesktop(server, lostPhone);
  const page = await openSignedInPhone(user, { path: '/settings/security' });
  await expect(page.getByText('This phone', { exact: true })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'End session in Firefox' }).click();
  await getButton(page, 'End session').click();
  await expect(page.getByText("You aren't signed in on any computer.")).toBeVisible();
  await expect(desktop.api.auth.getProfile()).rejects.toMatchObject({ code: 'SESSION_REVOKED' });

  await getButton(page, 'Unlink Lost phone').click();
  await getButton(page, 'Unlink').click();
  await expect(page.getByText('Lost phone')).toHaveCount(0);
  await expect(lostPhone.api.auth.getProfile()).rejects.toMatchObject({ code: 'SESSION_REVOKED' });

  const otherPhone = await signInOnPhone(server, user);
  await otherPhone.api.auth.changePassword({ currentPassword: user.password, newPassword: 'a long new password' });
  await expect(page.getByText('This session was ended from another device')).toBeVisible();
  await expect(getButton(page, 'Use PIN or biometrics')).toBeHidden();
});

test('a rooted phone shows a warning and blocks payments', async ({ server, openSignedInPhone }) => {
  const firm = await createFirm(server);
  const invoice = await issueInvoice(server, firm);
  const page = await openSignedInPhone(firm.owner, { isRooted: true });
  await expect(page.getByText('This phone is rooted or jailbroken')).toBeVisible();

  await page.goto(`/invoices/${invoice.id}`);

  await expect(page.getByText('Blocked on a rooted or jailbroken phone')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pay/ })).toBeDisabled();
});

test('two tabs are two phones, and each restarts from its own cache while the server is unreachable', async ({
  server,
  openSignedInPhone,
}) => {
  const [firm, otherFirm] = await Promise.all(
    [111_111, 222_222].map((EUR) => createFirm(server, { balances: { EUR } })),
  );
  const page = await openSignedInPhone(firm.owner);
  const otherPage = await page.context().newPage();
  await otherPage.goto('/');
  await submitPassword(otherPage, otherFirm.owner);
  await submitSmsCode(otherPage, server, otherFirm.owner);
  await expect.poll(() => countCachedAccountFiles(page)).toBe(2);

  await page.context().route(/\/(api|auth)\//, (route) => route.abort());
  await Promise.all([page.reload(), otherPage.reload()]);

  await expect(page.getByTestId('widget-balances')).toContainText('€1,111.11');
  await expect(otherPage.getByTestId('widget-balances')).toContainText('€2,222.22');
  await expect(page.getByText(/as of \d/)).toBeVisible();
  await page.context().unrouteAll();
  await expect(page.getByText(/as of \d/)).toBeHidden();
});
