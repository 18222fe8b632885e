export { TransactionsScreen as default } from '../../../features/accounts/TransactionsScreen';
