import * as v from 'valibot';
import { useStore } from 'zustand';
import { useApi } from '../api';
import { useCreateId, useSignPayload, useUserStorage, type KeyValueStore } from '../session';
import { orderSchema } from './order';
import { createOrderSubmitter, type OrderSubmitter, type SubmissionJournal } from './orderSubmitter';

const JOURNAL_STORAGE_KEY = 'submissionAttempt';
const attemptSchema = v.nullish(v.object({ ...orderSchema.entries, attemptId: v.string() }), null);

function createJournal(storage: KeyValueStore): SubmissionJournal {
  return {
    readAttempt: () => v.parse(attemptSchema, storage.getItem(JOURNAL_STORAGE_KEY)),
    writeAttempt: (attempt) => storage.setItem(JOURNAL_STORAGE_KEY, attempt),
    clearAttempt: () => storage.removeItem(JOURNAL_STORAGE_KEY),
  };
}

// A journal has exactly one submitter, so that two screens cannot submit at the same time.
const submittersByStorage = new WeakMap<KeyValueStore, OrderSubmitter>();

function getSubmitter(storage: KeyValueStore, createSubmitter: () => OrderSubmitter): OrderSubmitter {
  const submitter = submittersByStorage.get(storage) ?? createSubmitter();
  submittersByStorage.set(storage, submitter);
  return submitter;
}

export function useOrderSubmitter() {
  const { payments } = useApi();
  const { durable } = useUserStorage();
  const createId = useCreateId();
  const signPayload = useSignPayload();
  const submitter = getSubmitter(durable, () =>
    createOrderSubmitter({
      api: {
        reviewOrder: payments.reviewOrder.call,
        submitOrder: payments.submitOrder.call,
        resolveSubmission: payments.resolveSubmission.call,
        saveDraft: payments.saveDraft.call,
      },
      journal: createJournal(durable),
      createId,
      signPayload,
    }),
  );
  return { submitter, status: useStore(submitter.statusStore) };
}
