export { describeRunReason } from './describeRun';
export type { RunRow } from './runSelection';
export { usePaymentRunForm, type PaymentRunForm } from './usePaymentRunForm';
