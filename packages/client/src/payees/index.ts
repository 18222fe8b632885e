export { formatDestinationAccount } from './formatDestinationAccount';
export { listCountryOptions } from './listCountryOptions';
export { ACCOUNT_KINDS } from './payeeValues';
export { normalizeSearchText, searchPayees } from './searchPayees';
export { usePayeeForm, type PayeeForm } from './usePayeeForm';
export { useDeletePayee, usePayeeBlock, usePayees } from './usePayees';
