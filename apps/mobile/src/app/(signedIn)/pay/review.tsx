export { ReviewScreen as default } from '../../../features/payments/ReviewScreen';
