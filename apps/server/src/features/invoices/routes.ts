import { sessionApi } from '../../http/api';
import { applyCredit } from './creditApplications';
import { getOverview } from './getOverview';
import { getInvoiceDetail } from './invoiceDetails';
import { listInvoices } from './listInvoices';
import { findInvoiceSummaries } from './summaries';

const api = sessionApi.invoices;

export const invoiceRoutes = {
  getOverview: api.getOverview.handler(({ context: { dependencies, session } }) =>
    getOverview(dependencies.database, session),
  ),
  listInvoices: api.listInvoices.handler(({ input, context: { dependencies, session } }) =>
    listInvoices(dependencies.database, session, input),
  ),
  getInvoice: api.getInvoice.handler(({ input, context: { dependencies, session } }) =>
    getInvoiceDetail(dependencies.database, session, input.invoiceId),
  ),
  findInvoices: api.findInvoices.handler(({ input, context: { dependencies, session } }) =>
    findInvoiceSummaries(dependencies.database, session, input.invoiceIds),
  ),
  applyCredit: api.applyCredit.handler(async ({ input, context: { dependencies, session } }) => ({
    applied: await applyCredit(dependencies.database, session, input.invoiceId),
  })),
};
