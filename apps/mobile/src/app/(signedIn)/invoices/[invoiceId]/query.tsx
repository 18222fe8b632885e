export { QueryScreen as default } from '../../../../features/invoiceQueries/QueryScreen';
