import { moneySchema } from '@bank/contract';
import * as v from 'valibot';
import type { Database } from '../../database/schema';
import { enqueueJobs, type Job } from '../../jobs/jobs';

const paymentEntries = { amount: moneySchema, recipientName: v.string() };

const notificationSchema = v.variant('kind', [
  v.object({ kind: v.literal('approval_needed'), orderId: v.string(), creatorName: v.string(), ...paymentEntries }),
  v.object({
    /** "payment_cancelled" means that the supplier changed an invoice; its paymentId is the new draft, if any. */
    kind: v.picklist(['payment_failed', 'payment_rejected', 'payment_returned', 'payment_cancelled']),
    paymentId: v.string(),
    ...paymentEntries,
  }),
  v.object({ kind: v.literal('query_answered'), invoiceId: v.string(), invoiceNumber: v.string() }),
  v.object({
    kind: v.literal('discounts_at_risk'),
    totals: v.array(moneySchema),
    invoiceCount: v.number(),
    until: v.string(),
  }),
  v.object({ kind: v.literal('device_linked'), deviceName: v.string() }),
]);
export type Notification = v.InferOutput<typeof notificationSchema>;

const deliverySchema = v.object({
  businessId: v.string(),
  userId: v.string(),
  notification: notificationSchema,
  attemptNumber: v.number(),
});
export type Delivery = v.InferOutput<typeof deliverySchema>;

export const sendNotificationJob: Job<Delivery> = { name: 'send_notification', payloadSchema: deliverySchema };

export function buildDeliveries(
  businessId: string,
  userIds: readonly string[],
  notification: Notification,
): Delivery[] {
  return [...new Set(userIds)].map((userId) => ({ businessId, userId, notification, attemptNumber: 1 }));
}

/** Enqueues one job per recipient. Pass the transaction of the event, so that the jobs commit with it. */
export function notifyUsers(
  transaction: Database,
  businessId: string,
  userIds: readonly string[],
  notification: Notification,
): Promise<void> {
  return enqueueJobs(transaction, sendNotificationJob, buildDeliveries(businessId, userIds, notification));
}
