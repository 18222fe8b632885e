import { expect, getButton } from '../support/fixtures';

export function getQrImage(page) {
  return page.getByRole('img', { name: 'QR code' });
}

export function readDisplayedCode(page) {
  return page.getByRole('code').innerText();
}

/** `phone` is the API client of test/factories/phone.ts. */
export async function confirmSignIn(page, phone) {
  const code = await readDisplayedCode(page);
  await phone.api.qrCodes.scanCode({ code });
  await phone.api.qrCodes.confirmLogin({ code, deviceId: phone.deviceId });
  await expect(page.getByRole('banner')).toContainText(phone.user.displayName);
}

export async function openSection(page, name) {
  await page.getByRole('navigation', { name: 'Main menu' }).getByRole('link', { name }).click();
  await expect(page).toHaveTitle(`${name} · Corporate Bank`);
}

export function getRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}

export function getPanel(page, name) {
  return page.getByRole('region', { name, exact: true });
}

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  const chunks = await (await download.createReadStream()).toArray();
  return { fileName: download.suggestedFilename(), text: Buffer.concat(chunks).toString() };
}
