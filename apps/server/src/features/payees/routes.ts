import { sessionApi } from '../../http/api';
import { listPayees, savePayee } from './payees';

export const payeeRoutes = {
  listPayees: sessionApi.payees.listPayees.handler(({ context: { dependencies, session } }) =>
    listPayees(dependencies.database, session),
  ),
  savePayee: sessionApi.payees.savePayee.handler(({ input, context: { dependencies, session } }) =>
    savePayee(dependencies.database, session, input),
  ),
};
