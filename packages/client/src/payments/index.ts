export {
  describeOrderResult,
  describePaymentStatus,
  describePurpose,
  type PaymentDescription,
} from './describePayment';
export {
  describeChangedTerms,
  describeQuotedOrder,
  describeReview,
  describeVerification,
  type OrderDescription,
} from './describeReview';
export { findReviewBlock, type Order, type OrderTemplate } from './order';
export type { SubmissionRequest } from './orderSubmitter';
export { getPaymentActions } from './paymentActions';
export type { OrderState } from './paymentState';
export type { InvoicePaymentLine } from './previewInvoicePayment';
export {
  createOrderValues,
  ORDER_FORM_STORAGE_KEY,
  orderValueEntries,
  useOrderFields,
  type OrderFields,
} from './useOrderFields';
export { useOrderReview, useOrderTemplate } from './useOrderReview';
export { useOrderSubmission } from './useOrderSubmission';
export { usePayInvoicesForm, type PayInvoicesForm } from './usePayInvoicesForm';
export { usePaymentDescription } from './usePaymentDescription';
export {
  useCancelPayment,
  useDiscardDraft,
  useOrderPayments,
  usePayment,
  usePaymentBlock,
  usePaymentList,
  useSaveDraft,
} from './usePayments';
export { usePreparedOrder, usePrepareOrder } from './usePreparedOrder';
export { useSubmissionRecovery } from './useSubmissionRecovery';
export { useTransferForm, type TransferForm } from './useTransferForm';
