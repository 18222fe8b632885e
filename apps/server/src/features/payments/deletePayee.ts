import { ACTIVE_PAYMENT_STATUSES } from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { Session } from '../../scope';
import { markPayeeDeleted } from '../payees/payees';

export function deletePayee(database: Database, session: Session, payeeId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await markPayeeDeleted(transaction, session, payeeId);
    const activePayment = await transaction
      .selectFrom('payments')
      .select('id')
      .where('businessId', '=', session.businessId)
      .where('status', 'in', ACTIVE_PAYMENT_STATUSES)
      .where('payeeId', '=', payeeId)
      .limit(1)
      .executeTakeFirst();
    if (activePayment)
      throw new ApiError('PAYEE_IN_USE', `payeeId ${payeeId} is used by paymentId ${activePayment.id}`);
  });
}
