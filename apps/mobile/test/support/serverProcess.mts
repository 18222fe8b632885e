// Runs outside Jest, whose React Native environment cannot load the server. It ends when its parent disconnects.
import { createSignedInFirm } from '../../../../test/factories/firm';
import { buildDiscountTerms, issueInvoices } from '../../../../test/factories/invoices';
import {
  buildInvoiceOrder,
  buildTransferOrder,
  createPayee,
  executeOrder,
  submitOrder,
} from '../../../../test/factories/payments';
import { signInOnPhone } from '../../../../test/factories/phone';
import { startTestServer } from '../../../../test/support/testServer';

async function createFixtures(server) {
  const firm = await createSignedInFirm(server);
  const { phone, owner } = firm;
  const [openInvoice, paidInvoice, reservedInvoice] = await issueInvoices(server, firm, [
    { number: 'OPEN-1', ...buildDiscountTerms(firm) },
    { number: 'PAID-1', gross: '500.00', ...buildDiscountTerms(firm) },
    { number: 'RESERVED-1', gross: '6000.00' },
  ]);
  const paymentId = await executeOrder(server, phone, buildInvoiceOrder(firm, [paidInvoice]));
  const pendingOrder = await submitOrder(
    await signInOnPhone(server, firm.payer),
    buildInvoiceOrder(firm, [reservedInvoice]),
  );
  const payee = await createPayee(phone);
  const draft = buildTransferOrder(firm, payee, 12_345);
  await phone.api.payments.saveDraft(draft);
  return {
    url: server.url,
    user: owner,
    deviceLink: { ...phone.device, userId: owner.id, username: owner.username, keyAlias: 'unused' },
    ids: {
      accountId: firm.accounts.EUR.id,
      invoiceId: openInvoice.id,
      payeeId: payee.id,
      paymentId,
      orderId: pendingOrder.orderId,
      draftId: draft.orderId,
    },
  };
}

const server = await startTestServer();
process.once('disconnect', () => server.close());
try {
  process.send(await createFixtures(server));
} catch (error) {
  await server.close();
  throw error;
}
