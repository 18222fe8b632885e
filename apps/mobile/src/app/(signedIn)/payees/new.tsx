export { NewPayeeScreen as default } from '../../../features/payees/PayeeFormScreen';
