import type { HTTPPath } from '@orpc/contract';
import * as v from 'valibot';
import { checkDateRange, dateRangeEntries, idSchema } from './common';
import { LANGUAGES } from './preferences';
import { defineProcedure, SESSION } from './procedure';

export const STATEMENT_FORMATS = ['pdf', 'csv', 'camt053'] as const;
export type StatementFormat = (typeof STATEMENT_FORMATS)[number];

export const CSV_DATASETS = ['invoices', 'payments', 'discounts'] as const;
export type CsvDataset = (typeof CSV_DATASETS)[number];

/** The default is the user's preference. */
const languageSchema = v.optional(v.picklist(LANGUAGES));

/** The response is a streamed file, named by its Content-Disposition header. */
function defineDownload(path: HTTPPath, summary: string) {
  return defineProcedure('GET', path, SESSION, summary)
    .route({ outputStructure: 'detailed' })
    .output(
      v.object({
        headers: v.object({ 'content-type': v.string(), 'content-disposition': v.string() }),
        body: v.unknown(),
      }),
    );
}

export const exportsContract = {
  downloadInvoice: defineDownload(
    '/api/invoices/{invoiceId}/pdf',
    "Download the supplier's PDF, or a typeset one",
  ).input(v.object({ invoiceId: idSchema, language: languageSchema })),
  downloadRemittanceAdvice: defineDownload(
    '/api/payments/{paymentId}/remittance-advice',
    'Download the remittance advice PDF of a submitted or executed payment',
  ).input(v.object({ paymentId: idSchema, language: languageSchema })),
  downloadStatement: defineDownload('/api/accounts/{accountId}/statement', 'Download an account statement').input(
    v.pipe(
      v.object({
        accountId: idSchema,
        format: v.picklist(STATEMENT_FORMATS),
        ...dateRangeEntries,
        language: languageSchema,
      }),
      checkDateRange(),
    ),
  ),
  downloadCsv: defineDownload('/api/exports/{dataset}', 'Download invoices, payments or discounts as CSV').input(
    v.pipe(
      v.object({ dataset: v.picklist(CSV_DATASETS), ...dateRangeEntries, language: languageSchema }),
      checkDateRange(),
    ),
  ),
};
