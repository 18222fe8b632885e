import { sessionApi } from '../../http/api';
import { getAccount } from '../ledger/accounts';
import { getPreferences, savePreferences } from './preferences';

export const preferenceRoutes = {
  getPreferences: sessionApi.preferences.getPreferences.handler(({ context: { dependencies, session } }) =>
    getPreferences(dependencies.database, session.businessId, session.user.id),
  ),
  updatePreferences: sessionApi.preferences.updatePreferences.handler(
    async ({ input, context: { dependencies, session } }) => {
      const { defaultAccountId, cashToKeep = [] } = input;
      for (const accountId of new Set([defaultAccountId, ...cashToKeep.map((entry) => entry.accountId)])) {
        if (accountId) await getAccount(dependencies.database, session.businessId, accountId);
      }
      return savePreferences(dependencies.database, session.businessId, session.user.id, input);
    },
  ),
};
