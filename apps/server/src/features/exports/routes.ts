import type { Language } from '@bank/contract';
import type { Dependencies } from '../../dependencies';
import { sessionApi } from '../../http/api';
import type { Session } from '../../scope';
import { getPreferences } from '../preferences/preferences';
import { downloadInvoice, downloadRemittanceAdvice } from './downloadDocuments';
import { downloadCsv, downloadStatement } from './downloadReports';
import { createExportLocale } from './exportLocale';

const api = sessionApi.exports;

async function loadLocale({ database }: Dependencies, { businessId, user }: Session, language: Language | undefined) {
  return createExportLocale(language ?? (await getPreferences(database, businessId, user.id)).language);
}

export const exportRoutes = {
  downloadInvoice: api.downloadInvoice.handler(async ({ input, context: { dependencies, session } }) => {
    const locale = await loadLocale(dependencies, session, input.language);
    return downloadInvoice(dependencies.database, session, input.invoiceId, locale);
  }),
  downloadRemittanceAdvice: api.downloadRemittanceAdvice.handler(
    async ({ input, context: { dependencies, session } }) => {
      const locale = await loadLocale(dependencies, session, input.language);
      return downloadRemittanceAdvice(dependencies.database, session, input.paymentId, locale);
    },
  ),
  downloadStatement: api.downloadStatement.handler(async ({ input, context: { dependencies, session } }) =>
    downloadStatement(dependencies, session, input, await loadLocale(dependencies, session, input.language)),
  ),
  downloadCsv: api.downloadCsv.handler(async ({ input, context: { dependencies, session } }) =>
    downloadCsv(dependencies, session, input, await loadLocale(dependencies, session, input.language)),
  ),
};
