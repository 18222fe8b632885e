import { getPreferences } from '@bank/server/features/preferences/preferences';
import { createFirm } from '../factories/firm';
import { expect, expectNoAxeViolations, getButton, openTab, test } from './support/fixtures';

function pollPreferences(server, { business, owner }) {
  return expect.poll(() => getPreferences(server.database, business.id, owner.id));
}

async function selectOption(page, settingName, optionName) {
  await page.getByRole('button', { name: settingName }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test('acceptance 12: hidden and reordered widgets stay so on Home after a restart', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createFirm(server);
  const page = await openSignedInPhone(firm.owner);
  const widgets = page.getByTestId(/^widget-/);
  await expect(widgets).toHaveText([/^Balances/, /invoices/i, /^Discounts/, /approvals/i]);

  await openTab(page, 'Settings');
  await page.getByRole('checkbox', { name: 'Show Discounts' }).click();
  await getButton(page, 'Move Invoices up').click();
  await pollPreferences(server, firm).toHaveProperty('widgets.0.key', 'invoices');
  await expectNoAxeViolations(page);
  await page.goto('/');

  await expect(widgets).toHaveText([/invoices/i, /^Balances/, /approvals/i]);
});

test('each preference takes effect at once and is stored, and a failed change is undone', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createFirm(server, { balances: { EUR: 100, USD: 100 } });
  const page = await openSignedInPhone(firm.owner, { path: '/settings/notifications' });
  const notificationSwitch = page.getByRole('switch', { name: 'Query answered' });

  await page.route('**/api/preferences', (route) =>
    route.request().method() === 'GET' ? route.continue() : route.abort(),
  );
  await notificationSwitch.click();
  await expect(page.getByRole('alert')).toContainText("The bank didn't answer");
  await expect(notificationSwitch).toBeChecked();
  await page.unrouteAll();
  await page.reload();
  await notificationSwitch.click();
  await expectNoAxeViolations(page);

  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await selectOption(page, 'Default account', 'USD account');
  await selectOption(page, 'Theme', 'Dark');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(14, 16, 18)');
  await selectOption(page, 'Language', 'Deutsch');
  await expect(page.getByRole('heading', { name: 'Einstellungen', exact: true })).toBeVisible();
  await pollPreferences(server, firm).toMatchObject({
    theme: 'dark',
    language: 'de',
    defaultAccountId: firm.accounts.USD.id,
    notifications: { queryAnswered: false, approvalNeeded: true },
  });

  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Standardkonto' }).click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Schließen').click();
  await getButton(page, 'Abmelden').click();
  await expect(getButton(page, 'Anmelden')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Anmelden')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(14, 16, 18)');
});
