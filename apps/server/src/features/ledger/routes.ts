import { sessionApi } from '../../http/api';
import { listAccounts } from './accounts';
import { listTransactions } from './statement';

export const accountRoutes = {
  listAccounts: sessionApi.accounts.listAccounts.handler(({ context: { dependencies, session } }) =>
    listAccounts(dependencies.database, session.businessId),
  ),
  listTransactions: sessionApi.accounts.listTransactions.handler(({ input, context: { dependencies, session } }) =>
    listTransactions(dependencies.database, session.businessId, input.accountId, input.cursor),
  ),
};
