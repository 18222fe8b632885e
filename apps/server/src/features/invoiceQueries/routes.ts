import { sessionApi } from '../../http/api';
import { listUnpaidInvoiceDetails } from '../invoices/invoiceDetails';
import { getInvoiceRow } from '../invoices/invoiceRows';
import { createQuery } from './createQuery';
import { listInvoiceQueries } from './listQueries';
import { closeQuery, replyToQuery } from './updateQuery';

const api = sessionApi.invoiceQueries;

export const invoiceQueryRoutes = {
  listQueries: api.listQueries.handler(async ({ input, context: { dependencies, session } }) => {
    const invoice = await getInvoiceRow(dependencies.database, session.businessId, input.invoiceId);
    return listInvoiceQueries(dependencies.database, session.businessId, [invoice.id]);
  }),
  listUnpaidInvoiceDetails: api.listUnpaidInvoiceDetails.handler(
    async ({ input, context: { dependencies, session } }) => {
      const { items: invoices, nextCursor } = await listUnpaidInvoiceDetails(
        dependencies.database,
        session,
        input.cursor,
      );
      const queries = await listInvoiceQueries(
        dependencies.database,
        session.businessId,
        invoices.map(({ id }) => id),
      );
      return {
        items: invoices.map((invoice) => ({
          invoice,
          queries: queries.filter(({ invoiceId }) => invoiceId === invoice.id),
        })),
        nextCursor,
      };
    },
  ),
  createQuery: api.createQuery.handler(({ input, context: { dependencies, session } }) =>
    createQuery(dependencies.database, session, input),
  ),
  replyToQuery: api.replyToQuery.handler(({ input, context: { dependencies, session } }) =>
    replyToQuery(dependencies.database, session, {
      ...input,
      userId: session.user.id,
      author: session.user.displayName,
    }),
  ),
  closeQuery: api.closeQuery.handler(({ input, context: { dependencies, session } }) =>
    closeQuery(dependencies.database, session, { ...input, userId: session.user.id }),
  ),
};
