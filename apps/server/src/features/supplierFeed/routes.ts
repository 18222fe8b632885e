import { feedEventSchema } from '@bank/contract';
import { applyEachRecord } from '../../input/batchRecords';
import { supplierApi } from '../../http/api';
import { listBusinessQueries } from '../invoiceQueries/listQueries';
import { closeQuery, replyToQuery } from '../invoiceQueries/updateQuery';
import { listRemittances } from '../payments/listRemittances';
import { applyEvent } from './applyEvent';
import { importDocuments } from './documents/importDocuments';
import { importInvoices } from './importInvoices';

const api = supplierApi.supplier;

export const supplierRoutes = {
  importInvoices: api.importInvoices.handler(async ({ input, context: { dependencies, scope } }) => ({
    results: await importInvoices(
      dependencies,
      scope,
      input.records.map((record) => ({ record })),
    ),
  })),
  importDocuments: api.importDocuments.handler(async ({ input, context: { dependencies, scope } }) => {
    const files = await Promise.all(
      [input.files]
        .flat()
        .map(async (file) => ({ fileName: file.name, content: Buffer.from(await file.arrayBuffer()) })),
    );
    return { results: await importDocuments(dependencies, scope, files) };
  }),
  applyEvents: api.applyEvents.handler(async ({ input, context: { dependencies, scope } }) => ({
    results: await applyEachRecord(feedEventSchema, input.records, (event) =>
      applyEvent(dependencies.database, scope, event),
    ),
  })),
  listQueries: api.listQueries.handler(({ input, context: { dependencies, scope } }) =>
    listBusinessQueries(dependencies.database, scope.businessId, input),
  ),
  answerQuery: api.answerQuery.handler(({ input, context: { dependencies, scope } }) =>
    replyToQuery(dependencies.database, scope, { ...input, userId: null }),
  ),
  closeQuery: api.closeQuery.handler(({ input, context: { dependencies, scope } }) =>
    closeQuery(dependencies.database, scope, { ...input, userId: null }),
  ),
  listRemittances: api.listRemittances.handler(({ input, context: { dependencies, scope } }) =>
    listRemittances(dependencies.database, scope.businessId, input),
  ),
};
