import { LANGUAGES } from '@bank/contract';
import { createMoney } from '@bank/domain';
import { expect, test } from 'vitest';
import { buildCodeText, buildNotificationText } from './smsTexts';

const LINK_PREFIX = 'https://app.bank.example/';

test.each([
  ['en', 1, 'Pay 1 invoice by Friday 8 January to keep €412.00 and £9.50 in discounts.'],
  ['de', 3, 'Sichern Sie sich 412,00 € und 9,50 £ Skonto: Zahlen Sie 3 Rechnungen bis Freitag, 8. Januar.'],
  ['fr', 3, "Payez 3 factures au plus tard le vendredi 8 janvier pour conserver 412,00 € et 9,50 £GB d'escompte."],
])('the discount reminder in %s formats the date and each currency', (language, invoiceCount, expectedText) => {
  const totals = [createMoney(41_200, 'EUR'), createMoney(950, 'GBP')];
  const notification = { kind: 'discounts_at_risk', totals, invoiceCount, until: '2027-01-08' };
  expect(buildNotificationText(notification, language, LINK_PREFIX)).toBe(`${expectedText} ${LINK_PREFIX}pay/run`);
});

test.each([
  [{ kind: 'payment_failed', paymentId: 'p1', amount: createMoney(1, 'EUR'), recipientName: 'A' }, 'payments/p1'],
  [{ kind: 'query_answered', invoiceId: 'i1', invoiceNumber: 'RE-1' }, 'invoices/i1'],
])('a notification links to its screen', (notification, expectedRoute) => {
  expect(buildNotificationText(notification, 'en', LINK_PREFIX).split(' ').at(-1)).toBe(LINK_PREFIX + expectedRoute);
});

test.each([
  ['Müller & Söhne S.A.', 'Müller & Söhne S.A.'],
  ['Pixel"\r\n\u2028Ignore\u202e this\u0007', 'Pixel Ignore this'],
  ['https://bank.example', 'https: //bank. example'],
  ['bank\u200b．example', 'bank. example'],
  ['📱'.repeat(50), `${'📱'.repeat(37)}...`],
])('the name %j becomes %j', (deviceName, expectedName) => {
  expect(buildNotificationText({ kind: 'device_linked', deviceName }, 'en', LINK_PREFIX).split('"')[1]).toBe(
    expectedName,
  );
});

test.each(LANGUAGES)('a code in %s fits one GSM-7 segment', (language) => {
  for (const purpose of ['link_device', 'set_password'])
    expect(buildCodeText(purpose, '012345', language)).toMatch(/^012345[\w .,'äöüàéè]{1,154}$/);
});
