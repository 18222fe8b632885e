import type { Preferences } from '@bank/contract';
import { SMS_RETRY_SECONDS } from '@bank/domain';
import type { Dependencies } from '../../dependencies';
import { enqueueJobs } from '../../jobs/jobs';
import { findActiveUserPhone } from '../businesses/members';
import { getPreferences } from '../preferences/preferences';
import { sendNotificationJob, type Delivery, type Notification } from './notifyUsers';
import { buildNotificationText } from './smsTexts';

const MAX_SEND_ATTEMPTS = 10;

/** A notification without a switch is always sent. */
const switchesByKind: Record<Notification['kind'], keyof Preferences['notifications'] | null> = {
  approval_needed: 'approvalNeeded',
  payment_failed: 'paymentFailed',
  payment_rejected: 'paymentFailed',
  payment_returned: 'paymentFailed',
  payment_cancelled: 'paymentFailed',
  query_answered: 'queryAnswered',
  discounts_at_risk: 'discountReminder',
  device_linked: null,
};

export async function sendNotification(
  { database, smsSender, config, logger }: Dependencies,
  delivery: Delivery,
): Promise<void> {
  const { businessId, userId, notification, attemptNumber } = delivery;
  const phone = await findActiveUserPhone(database, businessId, userId);
  const { language, notifications } = await getPreferences(database, businessId, userId);
  const switchName = switchesByKind[notification.kind];
  if (!phone || (switchName && !notifications[switchName])) return;

  const text = buildNotificationText(notification, language, config.appLinkPrefix);
  try {
    await smsSender.send(phone, text);
  } catch (error) {
    const canRetry = attemptNumber < MAX_SEND_ATTEMPTS;
    const logFields = { err: error, userId, kind: notification.kind, attemptNumber, canRetry };
    logger[canRetry ? 'warn' : 'error'](logFields, 'sending the notification failed');
    // A new job gives a fixed delay; the queue's own retries back off exponentially.
    if (canRetry)
      await enqueueJobs(
        database,
        sendNotificationJob,
        [{ ...delivery, attemptNumber: attemptNumber + 1 }],
        SMS_RETRY_SECONDS,
      );
  }
}
