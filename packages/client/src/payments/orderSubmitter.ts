import type { AppApiClient } from '@bank/contract';
import { buildPaymentSigningPayload, type PaymentQuote } from '@bank/domain';
import { createStore } from 'zustand/vanilla';
import { getErrorCode, isAccessRefusal, isServerRefusal } from '../api';
import { findReviewBlock, type Order } from './order';

interface SubmissionAttempt extends Order {
  attemptId: string;
}

/** Durable record of the one attempt whose outcome this device has not seen yet. */
export interface SubmissionJournal {
  readAttempt(): SubmissionAttempt | null;
  writeAttempt(attempt: SubmissionAttempt): Promise<void>;
  clearAttempt(): Promise<void>;
}

interface SubmitterDependencies {
  api: Pick<AppApiClient['payments'], 'reviewOrder' | 'submitOrder' | 'resolveSubmission' | 'saveDraft'>;
  journal: SubmissionJournal;
  createId: () => string;
  signPayload: (payload: string, promptText: string) => Promise<string>;
}

export interface SubmissionRequest {
  order: Order;
  /** The figures on screen, which are the only ones ever signed. */
  quote: PaymentQuote;
  /** True when `quote` was computed on this device, so that `reviewOrder` has to confirm it first. */
  isPreview: boolean;
}

export type SubmissionOutcome =
  | { kind: 'accepted' }
  /** `orderId` was accepted earlier with other content, for example on another device. */
  | { kind: 'conflict' }
  | { kind: 'review_required'; haveTermsChanged: boolean }
  | { kind: 'refused'; error: unknown; isDraftSaved: boolean }
  | { kind: 'not_sent'; error: unknown }
  /** The server may have accepted the order. Only `resolveAttempt` can tell. */
  | { kind: 'unresolved' }
  | { kind: 'busy' };

export type SubmitterStatus = 'idle' | 'submitting' | 'unresolved';

export interface SubmissionResolution {
  orderId: string;
  isAccepted: boolean;
}

export type OrderSubmitter = ReturnType<typeof createOrderSubmitter>;

/**
 * The HTTP stack repeats a request on its own after a dropped connection. A refusal that precedes the lookup of the
 * order id can therefore answer the repeat of an accepted submission.
 */
function isDefiniteFailure(error: unknown): boolean {
  return getErrorCode(error) === 'OFFLINE' || (isServerRefusal(error) && !isAccessRefusal(error));
}

/** Submits one order at a time, and no further order until the outcome of the last attempt is known. */
export function createOrderSubmitter({ api, journal, createId, signPayload }: SubmitterDependencies) {
  let unresolvedAttempt = journal.readAttempt();
  let isResolving = false;
  const statusStore = createStore<SubmitterStatus>(() => (unresolvedAttempt ? 'unresolved' : 'idle'));

  async function closeAttempt(): Promise<void> {
    // An entry that cannot be removed is resolved again after the next start, with the same result.
    await journal.clearAttempt().catch(() => undefined);
    unresolvedAttempt = null;
  }

  async function handleRefusal(order: Order, error: unknown): Promise<SubmissionOutcome> {
    if (getErrorCode(error) === 'TERMS_CHANGED') return { kind: 'review_required', haveTermsChanged: true };
    try {
      await api.saveDraft(order);
      return { kind: 'refused', error, isDraftSaved: true };
    } catch (draftError) {
      const isConflict = [error, draftError].map(getErrorCode).includes('PAYMENT_ID_CONFLICT');
      return isConflict ? { kind: 'conflict' } : { kind: 'refused', error, isDraftSaved: false };
    }
  }

  async function signAndSend(request: SubmissionRequest, promptText: string): Promise<SubmissionOutcome> {
    const { order, quote, isPreview } = request;
    const signedPayload = buildPaymentSigningPayload('submit', quote.payments);
    if (isPreview) {
      const review = await api.reviewOrder(order);
      const haveTermsChanged = buildPaymentSigningPayload('submit', review.quote.payments) !== signedPayload;
      if (haveTermsChanged || findReviewBlock(review)) return { kind: 'review_required', haveTermsChanged };
    }
    const signature = await signPayload(signedPayload, promptText);
    const attempt = { ...order, attemptId: createId() };
    await journal.writeAttempt(attempt);
    unresolvedAttempt = attempt;
    try {
      await api.submitOrder({ ...attempt, signedPayload, signature });
    } catch (error) {
      if (!isDefiniteFailure(error)) return { kind: 'unresolved' };
      await closeAttempt();
      throw error;
    }
    await closeAttempt();
    return { kind: 'accepted' };
  }

  async function submitOrder(request: SubmissionRequest, promptText: string): Promise<SubmissionOutcome> {
    if (statusStore.getState() !== 'idle') return { kind: 'busy' };
    statusStore.setState('submitting');
    try {
      return await signAndSend(request, promptText);
    } catch (error) {
      return isServerRefusal(error) ? await handleRefusal(request.order, error) : { kind: 'not_sent', error };
    } finally {
      statusStore.setState(unresolvedAttempt ? 'unresolved' : 'idle');
    }
  }

  /** Returns null while the outcome stays unknown, or when there is nothing to resolve. */
  async function resolveAttempt(): Promise<SubmissionResolution | null> {
    const attempt = unresolvedAttempt;
    if (!attempt || isResolving || statusStore.getState() !== 'unresolved') return null;
    isResolving = true;
    try {
      const { isAccepted } = await api.resolveSubmission(attempt);
      await closeAttempt();
      statusStore.setState('idle');
      return { orderId: attempt.orderId, isAccepted };
    } catch {
      return null;
    } finally {
      isResolving = false;
    }
  }

  return { statusStore, submitOrder, resolveAttempt };
}
