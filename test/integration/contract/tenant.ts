import { randomUUID } from 'node:crypto';
import { CSRF_HEADER, DEFAULT_PREFERENCES } from '@bank/contract';
import { addDays } from '@bank/domain';
import { createApiKey } from '@bank/server/features/auth/apiKeys';
import { signInOnDesktop } from '../../factories/desktop';
import { createSignedInFirm } from '../../factories/firm';
import { buildDiscountTerms, issueInvoices } from '../../factories/invoices';
import {
  buildInvoiceOrder,
  buildTransferOrder,
  createPayee,
  executeOrder,
  submitOrder,
} from '../../factories/payments';
import { createDeviceKey, signInOnPhone } from '../../factories/phone';
import { sendRequest } from './procedures';

/** Creates records that belong to the user of `phone` alone, and returns their ids by field name. */
export async function createPersonalRecords(server, phone, marker) {
  const secondPhone = await signInOnPhone(server, phone.user, { deviceName: marker });
  const desktop = await signInOnDesktop(server, phone);
  const { desktopSessions } = await desktop.api.auth.getSecurityOverview();
  const payee = await createPayee(phone, { name: marker });
  const ids = { deviceId: [secondPhone.deviceId], sessionId: [desktopSessions[0].id], payeeId: [payee.id] };
  return { ids, desktop, payee };
}

async function createBusinessRecords(server, firm, payerPhone, payee, marker) {
  const { phone } = firm;
  const [openInvoice, paidInvoice, reservedInvoice, queriedInvoice] = await issueInvoices(server, firm, [
    ...[1, 2, 3, 4].map((index) => ({ number: `${marker}-${index}`, ...buildDiscountTerms(firm) })),
    { number: `${marker}-credit`, documentType: 'credit_note', gross: '10.00' },
  ]);
  const executedId = await executeOrder(server, phone, buildInvoiceOrder(firm, [paidInvoice]));
  const { orderId: pendingId } = await submitOrder(payerPhone, buildInvoiceOrder(firm, [reservedInvoice]));
  const draft = buildTransferOrder(firm, payee, 100, { reference: marker });
  await phone.api.payments.saveDraft(draft);
  const { qrCodeId, code } = await phone.api.qrCodes.createApprovalCode({ orderId: pendingId });
  const queryId = randomUUID();
  await phone.api.invoiceQueries.createQuery({
    invoiceId: queriedInvoice.id,
    queryId,
    reason: 'price',
    message: `Query of ${marker}`,
  });
  await phone.api.invoiceQueries.replyToQuery({ queryId, text: marker });

  const accountIds = [firm.accounts.EUR.id];
  const ids = {
    businessId: [firm.business.id],
    accountId: accountIds,
    sourceAccountId: accountIds,
    defaultAccountId: accountIds,
    invoiceId: [openInvoice.id, queriedInvoice.id],
    orderId: [draft.orderId, pendingId],
    paymentId: [executedId, pendingId],
    queryId: [queryId],
    qrCodeId: [qrCodeId],
  };
  return { ids, code, invoiceNumber: openInvoice.number };
}

/**
 * Creates a business with a record of every kind. Their texts contain `marker`.
 * `ids` and `knownValues` list values by the name of the input field that takes them.
 */
export async function createTenant(server, marker) {
  const firm = await createSignedInFirm(server, { business: { name: marker } });
  const { phone } = firm;
  const { now, today } = firm.getScope();
  const payerPhone = await signInOnPhone(server, firm.payer);
  const { ids: personalIds, desktop, payee } = await createPersonalRecords(server, phone, marker);
  const {
    ids: businessIds,
    code,
    invoiceNumber,
  } = await createBusinessRecords(server, firm, payerPhone, payee, marker);
  const { apiKey: bankKey } = await createApiKey(server.database, { kind: 'bank' }, marker, now);

  const ids = { ...personalIds, ...businessIds };
  const knownValues = {
    ...ids,
    code: [code],
    attemptId: [randomUUID()],
    refreshRequestId: [randomUUID()],
    replyId: [randomUUID()],
    language: ['de'],
    cursor: [undefined],
    search: ['', '-1'],
    from: [addDays(today, -30)],
    to: [today],
    currency: ['EUR'],
    country: ['DE'],
    iban: [firm.accounts.EUR.iban],
    bic: [null],
    accountNumber: [null],
    clearingCode: [null],
    lineIndex: [0],
    invoiceNumber: [invoiceNumber],
    referencedNumber: [invoiceNumber],
    vat: ['0'],
    prepaid: ['0'],
    rounding: ['0'],
    lineDiscount: ['0'],
    username: [firm.approver.username],
    publicKey: [createDeviceKey().publicKey],
    widgets: [DEFAULT_PREFERENCES.widgets],
    signedPayload: ['[]'],
    signature: [phone.signPayload('[]')],
  };

  /** Returns the headers of a caller that the given kind of `access` admits. */
  function getHeaders(access) {
    if (access === 'supplier') return { authorization: `Bearer ${firm.apiKey}` };
    if (access === 'bank') return { authorization: `Bearer ${bankKey}` };
    return access === 'public' ? { [CSRF_HEADER]: '1' } : phone.getHeaders();
  }

  /** Calls `procedure` as an admitted caller. An earlier sign-out or rate limit does not hide its handler. */
  async function callProcedure(procedure, input, body?) {
    const response = await sendRequest(server, procedure, input, getHeaders(procedure.policy.access), body);
    if (response.status !== 401 && response.status !== 429) return response;
    await server.pool.query('delete from rate_limit_counters; delete from sign_in_attempts');
    await phone.signInAgain();
    return sendRequest(server, procedure, input, getHeaders(procedure.policy.access), body);
  }

  return { ...firm, marker, payerPhone, desktop, ids, knownValues, getHeaders, callProcedure };
}
