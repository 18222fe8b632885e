import { createSignedInFirm } from '../../factories/firm';
import { createPayee } from '../../factories/payments';
import { enterPin, expect, getButton } from '../support/fixtures';

export function getField(page, name) {
  return page.getByRole('textbox', { name });
}

/** Screens lower in the stack stay in the document. */
function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export async function expectTexts(page, texts) {
  for (const text of texts) await expect(getVisibleText(page, text)).toBeVisible();
}

export async function expectHeading(page, name) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function selectOption(page, label, optionName) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(optionName);
  await page.getByRole('radio', { name: optionName }).first().click();
}

export async function confirmWithPin(page, buttonName) {
  await getButton(page, buttonName).click();
  await enterPin(page);
}

export async function listPayments(firm) {
  return (await firm.phone.api.payments.listPayments({})).items;
}

export function listProcessorCalls(server, paymentId) {
  return server.paymentProcessor.submittedPayments.filter(({ id }) => id === paymentId);
}

/** Opens New Payment for the owner of a new firm that holds 10,000.00 EUR, with a payee selected. */
export async function openTransferForm({ server, openSignedInPhone }, payeeOverrides?) {
  const firm = await createSignedInFirm(server, { balances: { EUR: 1_000_000 } });
  const payee = await createPayee(firm.phone, payeeOverrides);
  return { firm, payee, page: await openSignedInPhone(firm.owner, { path: `/pay/transfer?payeeId=${payee.id}` }) };
}

export async function reviewTransfer(page, amountText) {
  await getField(page, 'Amount').fill(amountText);
  await getButton(page, 'Review').click();
}
