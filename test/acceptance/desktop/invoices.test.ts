import { addDays } from '@bank/domain';
import { issueInvoices } from '../../factories/invoices';
import { downloadFile, expect, expectNoAxeViolations, getButton, getPanel, getRow, test } from './fixtures';

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

/** K-001 is 1.00 EUR and due first, K-002 is 2.00 EUR, and so on. */
function buildNumberedInvoices(firm, length) {
  return Array.from({ length }, (_, index) => ({
    number: `K-${String(index + 1).padStart(3, '0')}`,
    gross: `${index + 1}.00`,
    dueDate: addDays(firm.getScope().today, index),
  }));
}

test('invoices are selected, opened and sent to review by keyboard alone', async ({
  server,
  firm,
  openSignedInDesktop,
}) => {
  await issueInvoices(server, firm, buildNumberedInvoices(firm, 6));
  const page = await openSignedInDesktop('/invoices');
  await expect(getRow(page, 'K-001')).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();

  // Payment run, the tabs, the search field, Select all and four sort buttons precede the rows.
  await pressKeys(page, ...Array(9).fill('Tab'));
  await expect(getRow(page, 'K-001')).toBeFocused();
  await pressKeys(page, 'Space', 'Shift+ArrowDown', 'Shift+ArrowDown', 'Shift+ArrowDown', 'Shift+ArrowUp');
  await expect(page.getByText('3 selected · €6.00')).toBeVisible();
  await pressKeys(page, 'End', 'Space', 'Enter');
  await expect(page.getByRole('heading', { name: 'K-006' })).toBeFocused();
  await expect(page.getByText('4 selected · €12.00')).toBeVisible();
  await pressKeys(page, 'Escape');
  await expect(getRow(page, 'K-006')).toBeFocused();

  await pressKeys(page, 'Control+a', 'Tab', 'Tab', 'Enter');
  await expect(page.getByRole('heading', { name: '6 invoices' })).toBeVisible();
  await page.goBack();
  await expect(page.getByText('6 selected · €21.00')).toBeVisible();
});

test('the table selects ranges within the rules, loads pages on scroll, sorts and searches', async ({
  server,
  firm,
  openSignedInDesktop,
}) => {
  const records = buildNumberedInvoices(firm, 120);
  await issueInvoices(server, firm, records.with(2, { ...records[2], currency: 'USD' }));
  const page = await openSignedInDesktop('/invoices');

  await page.getByRole('checkbox', { name: 'Select K-001' }).click();
  await page.getByRole('checkbox', { name: 'Select K-004' }).click({ modifiers: ['Shift'] });
  await expect(page.getByText('Choose invoices in one currency')).toBeVisible();
  await expect(page.getByText('3 selected · €7.00')).toBeVisible();

  await expect
    .poll(async () => {
      await pressKeys(page, 'End');
      return page.locator(':focus').textContent();
    })
    .toContain('K-120');
  await expect(page.getByRole('columnheader', { name: 'Gross' })).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(50);
  await pressKeys(page, 'Control+a');
  await expect(page.getByText('50 selected · €1,323.00')).toBeVisible();

  await getButton(page, 'Gross').click();
  await pressKeys(page, 'Enter');
  await expect(page.getByRole('columnheader', { name: 'Gross' })).toHaveAttribute('aria-sort', 'descending');
  await expect(page.getByRole('row').nth(1)).toContainText('K-120');
  await page.getByRole('searchbox').fill('077');
  await expect(page.getByRole('row')).toHaveText([/Invoice/, /K-077/]);
});

test('a price rise opens a prefilled query, whose thread is answered, continued and closed', async ({
  server,
  firm,
  openSignedInDesktop,
}) => {
  const buildLines = (unitPrice) => [{ sku: 'CEM-25', description: 'Cement', qty: '10', unitPrice }];
  const [, invoice] = await issueInvoices(server, firm, [
    { number: 'P-1', gross: '100.00', lines: buildLines('10.00'), issueDate: addDays(firm.getScope().today, -20) },
    { number: 'P-2', gross: '110.00', lines: buildLines('11.00') },
  ]);
  const page = await openSignedInDesktop(`/invoices/${invoice.id}`);
  expect(await downloadFile(page, 'Download PDF')).toEqual({
    fileName: 'Invoice-P-2.pdf',
    text: expect.stringMatching(/^%PDF-/),
  });

  await getButton(page, 'Query this price').click();
  await expect(page.getByLabel('Message')).toHaveValue(/€11\.00, 10% more than the €10\.00 on invoice P-1/);
  await expectNoAxeViolations(page);
  await getButton(page, 'Send query').click();
  await expect(getButton(page, 'Pay')).toBeDisabled();
  await page.getByRole('radio', { name: 'Queried' }).click();
  await expect(page.getByRole('checkbox', { name: 'Select P-2' })).toBeDisabled();
  await expectNoAxeViolations(page);

  const { items } = await firm.supplierApi.listQueries({});
  await firm.supplierApi.answerQuery({ queryId: items[0].id, author: 'Accounts', text: '<b>New</b> price list' });
  await expect(getPanel(page, 'Query history')).toContainText('<b>New</b> price list');
  await getButton(page, 'Reply').click();
  await page.getByLabel('Your reply').fill('We agreed the old price.');
  await pressKeys(page, 'Escape');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Send reply').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getPanel(page, 'Query history')).toContainText('We agreed the old price.');

  await getButton(page, 'Close query').click();
  await getButton(page.getByRole('dialog'), 'Close query').click();
  await expect(page.getByRole('link', { name: 'Pay', exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressKeys(page, 'Escape');
  await expect(getPanel(page, 'P-2')).toBeHidden();
});
