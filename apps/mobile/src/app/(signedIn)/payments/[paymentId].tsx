export { PaymentDetailScreen as default } from '../../../features/payments/PaymentDetailScreen';
