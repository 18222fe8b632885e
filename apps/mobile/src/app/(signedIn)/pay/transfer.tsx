export { TransferScreen as default } from '../../../features/payments/TransferScreen';
