import { sessionApi } from '../../http/api';
import { listDiscounts } from '../discounts/listDiscounts';
import { listReports } from './listReports';

export const discountRoutes = {
  listReports: sessionApi.discounts.listReports.handler(({ input, context: { dependencies, session } }) =>
    listReports(dependencies.database, session, input),
  ),
  listDiscounts: sessionApi.discounts.listDiscounts.handler(({ input, context: { dependencies, session } }) =>
    listDiscounts(dependencies.database, session.businessId, input),
  ),
};
