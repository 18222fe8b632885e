export { PaymentRunScreen as default } from '../../../features/paymentRuns/PaymentRunScreen';
