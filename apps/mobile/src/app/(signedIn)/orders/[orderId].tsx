export { OrderResultScreen as default } from '../../../features/payments/OrderResultScreen';
