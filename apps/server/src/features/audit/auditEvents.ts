import { sql, type Expression } from 'kysely';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database } from '../../database/schema';

export interface AuditEvent {
  businessId: string;
  /** The payment, invoice, user or other record that changed. */
  subjectId: string;
  /** "<subject>.<event>", such as "payment.approved". */
  type: string;
  /** Absent when the operator, the supplier, the bank or a job acted. */
  userId?: string | null;
  details?: Record<string, unknown>;
  occurredAt: Date;
}

/** An INSERT of `serializedEvents`, a JSON array of AuditEvent, for composition into a larger statement. */
export function buildAuditInsert(serializedEvents: Expression<string>) {
  return sql`
    insert into audit_events (business_id, subject_id, type, user_id, details, occurred_at)
    select "businessId", "subjectId", type, "userId", coalesce(details, '{}'), "occurredAt"
    from json_to_recordset(${serializedEvents})
      as event("businessId" uuid, "subjectId" uuid, type text, "userId" uuid, details json, "occurredAt" timestamptz)`;
}

const insertEvents = definePreparedQuery((_database, bindParameter: BindParameter<{ events: string }>) =>
  buildAuditInsert(bindParameter('events')),
);

/** Pass the transaction of the change, so that the events commit with it. */
export async function recordAuditEvents(database: Database, events: readonly AuditEvent[]): Promise<void> {
  if (events.length > 0) await insertEvents(database, { events: JSON.stringify(events) });
}

export function listAuditEvents(database: Database, businessId: string, subjectId: string) {
  return database
    .selectFrom('auditEvents')
    .select(['type', 'userId', 'occurredAt', sql<string | null>`details->>'note'`.as('note')])
    .where('businessId', '=', businessId)
    .where('subjectId', '=', subjectId)
    .orderBy('id')
    .execute();
}
