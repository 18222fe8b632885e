import { buffer } from 'node:stream/consumers';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { getBusiness } from '../businesses/businesses';
import { getInvoiceDetail } from '../invoices/invoiceDetails';
import { findOriginalPdf } from '../invoices/originalDocuments';
import { getPaymentDetail } from '../payments/readPayments';
import { createDownload } from './download';
import type { ExportLocale } from './exportLocale';
import { generateInvoicePdf } from './pdf/invoicePdf';
import { generateRemittancePdf } from './pdf/remittancePdf';

export async function downloadInvoice(
  database: Database,
  scope: BusinessScope,
  invoiceId: string,
  locale: ExportLocale,
) {
  const invoice = await getInvoiceDetail(database, scope, invoiceId);
  const original = await findOriginalPdf(database, scope.businessId, invoiceId);
  const content =
    original?.content ??
    (await buffer(generateInvoicePdf(invoice, await getBusiness(database, scope.businessId), locale)));
  return createDownload([locale.texts.invoice, invoice.number], 'pdf', content);
}

export async function downloadRemittanceAdvice(
  database: Database,
  { businessId }: BusinessScope,
  paymentId: string,
  locale: ExportLocale,
) {
  const payment = await getPaymentDetail(database, businessId, paymentId);
  if (payment.status !== 'submitted' && payment.status !== 'executed') {
    throw new ApiError(
      'CONFLICT',
      `paymentId ${paymentId} has status ${payment.status}; expected submitted or executed`,
    );
  }
  const content = await buffer(generateRemittancePdf(payment, await getBusiness(database, businessId), locale));
  return createDownload([locale.texts.remittanceAdvice, payment.executionDate, paymentId.slice(-8)], 'pdf', content);
}
