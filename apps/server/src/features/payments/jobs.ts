import * as v from 'valibot';
import type { Job } from '../../jobs/jobs';

export const dispatchJob: Job<{ paymentId: string }> = {
  name: 'dispatch_payment',
  payloadSchema: v.object({ paymentId: v.string() }),
};

/** Longer than a call to the processor can take, and short enough for every run of the one-minute sweep. */
export const MIN_RETRY_DELAY_SECONDS = 45;

export function getEarliestRetryTime(attemptTime: Date): Date {
  return new Date(attemptTime.getTime() + MIN_RETRY_DELAY_SECONDS * 1000);
}
