// Loaded on demand, so that help and dry runs start without the database driver and the job queue.
export { runInTransaction } from '../database/transaction';
export { createApiKey, listApiKeys, revokeApiKey } from '../features/auth/apiKeys';
export { listDevices, revokeDevice } from '../features/auth/devices';
export { issuePasswordSetupCode } from '../features/auth/passwordSetup';
export {
  createUser,
  deactivateUser,
  getUserByUsername,
  listUsers,
  reactivateUser,
  updateUser,
} from '../features/auth/users';
export { createBusiness } from '../features/businesses/createBusiness';
export { listBusinesses, loadScope } from '../features/businesses/businesses';
export { importRates } from '../features/exchangeRates/importRates';
export { listSupplierAccounts, saveSupplierAccount } from '../features/invoices/supplierAccounts';
export { createAccount, listAccounts } from '../features/ledger/accounts';
export { verifyLedger } from '../features/ledger/verifyLedger';
export { listContradictingResults, listStuckPayments, resolvePayment } from '../features/payments/operatorTools';
export { verifyPayments } from '../features/payments/verifyPayments';
export { resolveBusinessScope } from './resolveBusinessScope';
export { runWithDependencies } from './runWithDependencies';
