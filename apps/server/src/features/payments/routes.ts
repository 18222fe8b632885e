import { sessionApi } from '../../http/api';
import { cancelPayment } from './cancelPayment';
import { deletePayee } from './deletePayee';
import { discardDraft, resolveSubmission, saveDraft } from './drafts';
import { getPaymentDetail, listOrderPayments, listPayments } from './readPayments';
import { reviewOrder } from './reviewOrder';
import { submitOrder } from './submitOrder';
import { suggestRun } from './suggestRun';

const api = sessionApi.payments;

export const paymentRoutes = {
  listPayments: api.listPayments.handler(({ input, context: { dependencies, session } }) =>
    listPayments(dependencies.database, session.businessId, input),
  ),
  getPayment: api.getPayment.handler(({ input, context: { dependencies, session } }) =>
    getPaymentDetail(dependencies.database, session.businessId, input.paymentId),
  ),
  listOrderPayments: api.listOrderPayments.handler(({ input, context: { dependencies, session } }) =>
    listOrderPayments(dependencies.database, session.businessId, input.orderId),
  ),
  suggestRun: api.suggestRun.handler(({ input, context: { dependencies, session } }) =>
    suggestRun(dependencies.database, session, input),
  ),
  reviewOrder: api.reviewOrder.handler(({ input, context: { dependencies, session } }) =>
    reviewOrder(dependencies, session, input),
  ),
  submitOrder: api.submitOrder.handler(({ input, context: { dependencies, session } }) =>
    submitOrder(dependencies, session, input),
  ),
  resolveSubmission: api.resolveSubmission.handler(async ({ input, context: { dependencies, session } }) => ({
    isAccepted: await resolveSubmission(dependencies.database, session, input),
  })),
  saveDraft: api.saveDraft.handler(async ({ input, context: { dependencies, session } }) => {
    await saveDraft(dependencies.database, session, input);
    return {};
  }),
  discardDraft: api.discardDraft.handler(async ({ input, context: { dependencies, session } }) => {
    await discardDraft(dependencies.database, session, input.orderId);
    return {};
  }),
  cancelPayment: api.cancelPayment.handler(async ({ input, context: { dependencies, session } }) => {
    await cancelPayment(dependencies.database, session, input);
    return {};
  }),
};

export const deletePayeeRoute = sessionApi.payees.deletePayee.handler(
  async ({ input, context: { dependencies, session } }) => {
    await deletePayee(dependencies.database, session, input.payeeId);
    return {};
  },
);
