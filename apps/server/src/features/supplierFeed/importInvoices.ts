import { setImmediate } from 'node:timers/promises';
import { invoiceRecordSchema, type RecordResult } from '@bank/contract';
import { parseRecord, toRejection } from '../../input/batchRecords';
import type { CoreDependencies } from '../../dependencies';
import type { BusinessScope } from '../../scope';
import type { OriginalDocument } from '../invoices/originalDocuments';
import { runWithPayables } from '../payments/transactions';
import { normalizeRecord } from './normalizeRecord';
import { storeRecords, type ValidEntry } from './storeRecords';

export type { OriginalDocument };

/** Validating a whole batch at once would stall every other request. */
const RECORDS_PER_EVENT_LOOP_TURN = 20;

/** Imports the valid records in one transaction, and returns a result for every entry, in order. */
export async function importInvoices(
  { database, changes }: CoreDependencies,
  scope: BusinessScope,
  entries: readonly { record: unknown; originals?: readonly OriginalDocument[] }[],
): Promise<RecordResult[]> {
  const rejections: RecordResult[] = [];
  const validEntries: ValidEntry[] = [];
  for (const [index, { record, originals = [] }] of entries.entries()) {
    if (index % RECORDS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    try {
      validEntries.push({
        index,
        record: normalizeRecord(parseRecord(invoiceRecordSchema, record), scope.businessId),
        originals,
      });
    } catch (error) {
      rejections.push(toRejection(index, error));
    }
  }
  const results = await runWithPayables(database, scope, (payables) => storeRecords(payables, validEntries));
  changes.publishChange(scope.businessId);
  return [...rejections, ...results].sort((left, right) => left.index - right.index);
}
