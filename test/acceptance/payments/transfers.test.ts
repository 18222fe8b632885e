import { createSignedInFirm } from '../../factories/firm';
import { expect, expectNoAxeViolations, getButton, openTab, submitPassword, test } from '../support/fixtures';
import { reopenWithFakeClock } from '../support/pageClock';
import {
  confirmWithPin,
  expectHeading,
  expectTexts,
  getField,
  listPayments,
  openTransferForm,
  reviewTransfer,
  selectOption,
} from './paymentActions';

test('acceptance 09: a wrong IBAN check digit shows an inline error and disables Save', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createSignedInFirm(server);
  const page = await openSignedInPhone(firm.owner, { path: '/payees' });
  await getButton(page, 'Add payee').click();
  await getField(page, 'Name').fill('Holzhandel Brandt');
  await getField(page, 'IBAN').fill('DE88 3704 0044 0532 0130 00');

  await expectTexts(page, ["The IBAN's check digits don't match", 'Germany']);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expectNoAxeViolations(page);

  await test.step('the corrected payee is saved, and then deleted', async () => {
    await getField(page, 'IBAN').fill('iban de89 3704 0044 0532 0130 00');
    await getButton(page, 'Save').click();
    await expectTexts(page, ['DE89 3704 0044 0532 0130 00']);
    await expectNoAxeViolations(page);
    await page.getByRole('button', { name: /^Holzhandel Brandt/ }).click();
    await expectHeading(page, 'Edit payee');
    await expectNoAxeViolations(page);
    await getButton(page, 'Delete payee').click();
    await getButton(page.getByRole('dialog'), 'Delete payee').click();
    await expectTexts(page, ['No payees yet']);
    expect(await firm.phone.api.payees.listPayees()).toEqual([]);
  });
});

test('acceptance 10: 100 USD from a EUR account is International, with an indicative rate and its date', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createSignedInFirm(server);
  const page = await openSignedInPhone(firm.owner);
  await openTab(page, 'Payments');
  await getButton(page, 'New payment').click();
  await getField(page, 'Amount').fill('100');

  await getButton(page, 'Add payee').click();
  await getField(page, 'Name').fill('Pacific Timber');
  await page.getByRole('radio', { name: 'Without IBAN' }).click();
  await selectOption(page, 'Country', 'United States of America');
  await selectOption(page, 'Currency', 'USD');
  const fieldTexts = {
    'Account number': '123456789',
    'Routing number': '021000021',
    BIC: 'CHASUS33',
    Town: 'Portland',
  };
  for (const [name, text] of Object.entries(fieldTexts)) await getField(page, name).fill(text);
  await getButton(page, 'Save').click();

  const { rates } = await firm.phone.api.pricing.getPricing();
  const { rate } = rates.find(({ currency }) => currency === 'USD');
  await expectTexts(page, [
    'International',
    'Indicative rate',
    `1 EUR = ${rate} USD`,
    /31 Dec 2026$/,
    'Total debit (estimate)',
  ]);
  await expectNoAxeViolations(page);
  await getButton(page, 'Review').click();
  await confirmWithPin(page, 'Pay US$100.00');
  await expectHeading(page, 'Paid');
  expect(await listPayments(firm)).toMatchObject([
    { type: 'international', amount: { minorUnits: 10_000, currency: 'USD' } },
  ]);
});

test('a refused payment shows its reason and can be started again; a timeout stays Processing', async ({
  server,
  openSignedInPhone,
}) => {
  const { firm, page } = await openTransferForm({ server, openSignedInPhone });
  await reviewTransfer(page, '13.13');
  await confirmWithPin(page, 'Pay €13.13');
  await expectTexts(page, ['Failed', "The recipient's account is closed"]);

  await getButton(page, 'Start again').click();
  await expect(getField(page, 'Amount')).toHaveValue('13.13');
  await reviewTransfer(page, '14.14');
  await confirmWithPin(page, 'Pay €14.14');
  await getButton(page, 'View details').click();

  await expectTexts(page, ['Sent to the bank', 'Processing']);
  expect(await listPayments(firm)).toMatchObject([{ status: 'submitted' }, { status: 'failed' }]);
});

test('typed input survives the idle timeout, and a missing rate offers the source currency', async ({
  server,
  openSignedInPhone,
}) => {
  const { firm, page } = await openTransferForm(
    { server, openSignedInPhone },
    { currency: 'AED', bic: 'COBADEFF', town: 'Köln' },
  );
  await reopenWithFakeClock(page);
  await expectTexts(page, ['Rate unavailable']);
  await getButton(page, 'Send in EUR instead').click();
  await getField(page, 'Amount').fill('250');
  await getField(page, 'Reference').fill('Order 1042');

  await page.clock.fastForward('05:01');
  await submitPassword(page, firm.owner);

  await expect(getField(page, 'Reference')).toHaveValue('Order 1042');
  await expectTexts(page, ['EU', '€250.00']);
});
