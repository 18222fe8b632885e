import { expect } from '@playwright/test';
import { DEMO_PIN } from '../../../dev/mobile/demoPin';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function submitPassword(page, { username, password }) {
  await page.getByLabel('Username', { exact: true }).fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitSmsCode(page, server, user) {
  const codeField = page.getByLabel('SMS code');
  await codeField.waitFor();
  await codeField.fill(server.smsSender.findLatestCode(user.phone));
  await getButton(page, 'Confirm').click();
  await expect(codeField).toBeHidden();
}

export async function enterPin(page) {
  await page.getByLabel('Device PIN').fill(DEMO_PIN);
  await page.getByLabel('Device PIN').press('Enter');
}

/** Matches the start of the name, because the Approvals tab appends its count. */
export async function openTab(page, name) {
  await page
    .getByRole('navigation')
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .click();
}
