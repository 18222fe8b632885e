import { sessionApi } from '../../http/api';
import { getAccount } from '../ledger/accounts';
import { getPreferences, savePreferences } from './preferences';

export const preferenceRoutes = {
  getPreferences: sessionApi.preferences.getPreferences.handler(({ context: { dependencies, session } }) =>
    getPreferences(dependencies.database, session.businessId, session.user.id),
  ),
  updatePreferences: sessionApi.preferences.updatePreferences.handler(
    async ({ input, context: { dependencies, session } }) => {
      if (input.defaultAccountId) await getAccount(dependencies.database, session.businessId, input.defaultAccountId);
      return savePreferences(dependencies.database, session.businessId, session.user.id, input);
    },
  ),
};
