import { ApiError } from '../../errors/apiError';
import type { Payables } from './payables';
import { findReservations } from './reservations';

/** An open query blocks payment, so none can be opened while an unsent payment reserves the invoice. */
export async function setOpenQueryFlag(payables: Payables, invoiceId: string, hasOpenQuery: boolean): Promise<void> {
  const [reservation] = hasOpenQuery ? await findReservations(payables, [invoiceId], 'reserved') : [];
  if (reservation) {
    throw new ApiError(
      'INVOICE_RESERVED',
      `invoiceId ${invoiceId} is reserved by unsent paymentId ${reservation.paymentId}`,
    );
  }
  await payables.transaction
    .updateTable('invoices')
    .set({ hasOpenQuery })
    .where('businessId', '=', payables.scope.businessId)
    .where('id', '=', invoiceId)
    .execute();
}
