import {
  countMessageCharacters,
  MAX_QUERY_MESSAGE_LENGTH,
  MIN_QUERY_MESSAGE_LENGTH,
  QUERY_REASONS,
  QUERY_STATUSES,
} from '@bank/domain';
import * as v from 'valibot';
import { createPageSchema, createTextSchema, cursorSchema, idSchema } from './common';
import { invoiceDetailSchema } from './invoices';
import { defineProcedure, SESSION, SESSION_WRITE } from './procedure';

function createMessageSchema(minLength: number) {
  return v.pipe(
    createTextSchema(0, 4 * MAX_QUERY_MESSAGE_LENGTH),
    v.check(
      (text) => countMessageCharacters(text) >= minLength && countMessageCharacters(text) <= MAX_QUERY_MESSAGE_LENGTH,
      `Invalid length: Expected ${minLength} to ${MAX_QUERY_MESSAGE_LENGTH} characters`,
    ),
  );
}

export const invoiceQuerySchema = v.object({
  id: v.string(),
  invoiceId: v.string(),
  invoiceNumber: v.string(),
  author: v.string(),
  reason: v.picklist(QUERY_REASONS),
  /** The disputed line as it read when the query was raised. `index` is zero-based. */
  line: v.nullable(v.object({ index: v.number(), sku: v.nullable(v.string()), description: v.string() })),
  message: v.string(),
  status: v.picklist(QUERY_STATUSES),
  createdAt: v.string(),
  replies: v.array(
    v.object({
      id: v.string(),
      side: v.picklist(['user', 'supplier']),
      author: v.string(),
      text: v.string(),
      at: v.string(),
    }),
  ),
});
export type InvoiceQuery = v.InferOutput<typeof invoiceQuerySchema>;

/** `replyId` makes a retry idempotent. */
export const replyEntries = { queryId: idSchema, replyId: v.optional(idSchema), text: createMessageSchema(1) };

export const invoiceQueriesContract = {
  listQueries: defineProcedure(
    'GET',
    '/api/invoices/{invoiceId}/queries',
    SESSION,
    'List the queries of an invoice, oldest first',
  )
    .input(v.object({ invoiceId: idSchema }))
    .output(v.array(invoiceQuerySchema)),
  listUnpaidInvoiceDetails: defineProcedure(
    'GET',
    '/api/unpaid-invoice-details',
    SESSION,
    'List unpaid invoices with details and queries, for the offline cache',
  )
    .input(v.object({ cursor: cursorSchema }))
    .output(createPageSchema(v.object({ invoice: invoiceDetailSchema, queries: v.array(invoiceQuerySchema) }))),
  createQuery: defineProcedure(
    'POST',
    '/api/invoices/{invoiceId}/queries',
    SESSION_WRITE,
    'Raise a query; the client generates queryId',
  )
    .input(
      v.object({
        invoiceId: idSchema,
        queryId: idSchema,
        reason: v.picklist(QUERY_REASONS),
        lineIndex: v.nullish(v.pipe(v.number(), v.integer(), v.minValue(0)), null),
        message: createMessageSchema(MIN_QUERY_MESSAGE_LENGTH),
      }),
    )
    .output(invoiceQuerySchema),
  replyToQuery: defineProcedure(
    'POST',
    '/api/queries/{queryId}/replies',
    SESSION_WRITE,
    'Reply, which reopens an answered query',
  )
    .input(v.object(replyEntries))
    .output(invoiceQuerySchema),
  closeQuery: defineProcedure('POST', '/api/queries/{queryId}/close', SESSION_WRITE, 'Close a query')
    .input(v.object({ queryId: idSchema }))
    .output(invoiceQuerySchema),
};
