import type { ContractRouterClient, InferContractRouterInputs, InferContractRouterOutputs } from '@orpc/contract';
import { accountsContract } from './accounts';
import { approvalsContract } from './approvals';
import { authContract } from './auth';
import { changesContract } from './changes';
import { discountsContract } from './discounts';
import { exportsContract } from './exports';
import { invoiceQueriesContract } from './invoiceQueries';
import { invoicesContract } from './invoices';
import { payeesContract } from './payees';
import { paymentsContract } from './payments';
import { preferencesContract } from './preferences';
import { pricingContract } from './pricing';
import { qrCodesContract } from './qrCodes';

/** The part of the API that the phone and the desktop call. */
export const appContract = {
  accounts: accountsContract,
  approvals: approvalsContract,
  auth: authContract,
  changes: changesContract,
  discounts: discountsContract,
  exports: exportsContract,
  invoiceQueries: invoiceQueriesContract,
  invoices: invoicesContract,
  payees: payeesContract,
  payments: paymentsContract,
  preferences: preferencesContract,
  pricing: pricingContract,
  qrCodes: qrCodesContract,
};

export type AppApiClient = ContractRouterClient<typeof appContract>;
export type ApiInputs = InferContractRouterInputs<typeof appContract>;
export type ApiOutputs = InferContractRouterOutputs<typeof appContract>;
