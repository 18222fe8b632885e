export { PayInvoicesScreen as default } from '../../../features/payments/PayInvoicesScreen';
