import { addBusinessDays, addDays, isBusinessDay, listDiscountsAtRisk, sumByCurrency, toInstant } from '@bank/domain';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import type { Task } from '../../jobs/jobs';
import type { BusinessScope } from '../../scope';
import { loadScope } from '../businesses/businesses';
import { listActiveUsers } from '../businesses/members';
import { notifyUsers } from '../notifications/notifyUsers';
import { IS_UNPAID, listUnpaidInvoices } from './summaries';

const REMINDER_HOUR = 8;

/** Reminds the payers of the discounts for which today is the last business day before their final day. */
async function sendDiscountReminder(database: Database, scope: BusinessScope): Promise<void> {
  const { businessId, today } = scope;
  if (!isBusinessDay(today) || scope.now < toInstant(today, scope.timeZone, REMINDER_HOUR)) return;
  const invoices = await listUnpaidInvoices(database, scope, { hasValidDiscount: true });
  const discounts = listDiscountsAtRisk(invoices, addDays(today, 1), addBusinessDays(today, 1));
  const until = discounts[0]?.until;
  if (until === undefined) return;
  await database.transaction().execute(async (transaction) => {
    const reminder = await transaction
      .insertInto('discountReminders')
      .values({ businessId, date: today })
      .onConflict((conflict) => conflict.doNothing())
      .returning('date')
      .executeTakeFirst();
    if (!reminder) return;
    const payerIds = (await listActiveUsers(transaction, businessId)).flatMap(({ id, roles }) =>
      roles.includes('payer') ? id : [],
    );
    await notifyUsers(transaction, businessId, payerIds, {
      kind: 'discounts_at_risk',
      totals: sumByCurrency(discounts.map(({ amount }) => amount)),
      invoiceCount: discounts.reduce((total, { invoiceCount }) => total + invoiceCount, 0),
      until,
    });
  });
}

async function sendDiscountReminders({ database, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const businesses = await database
    .selectFrom('invoices')
    .select('businessId')
    .distinct()
    .where(IS_UNPAID)
    .where('lastDiscountDate', '>=', now.toISOString().slice(0, 10))
    .execute();
  for (const { businessId } of businesses)
    await sendDiscountReminder(database, await loadScope(database, businessId, now));
}

export const invoiceTasks: Task[] = [
  { name: 'send_discount_reminders', schedule: '5 * * * *', runTask: sendDiscountReminders },
];
