import type { Database } from '../../database/schema';
import { recordAuditEvents } from '../audit/auditEvents';

/** The business or subject of an event that has none. */
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Who acts, and when: a Session, or a BusinessScope for the operator and for an unauthenticated caller. */
export interface Actor {
  businessId: string;
  now: Date;
  user?: { id: string };
}

export function createActor(user: { id: string; businessId: string }, now: Date): Actor {
  return { businessId: user.businessId, now, user };
}

/** `subjectId` is the affected user or API key, so one audit query lists the whole security history of either. */
export function recordSecurityEvent(
  database: Database,
  { businessId, now, user }: Actor,
  subjectId: string,
  type: string,
  details?: Record<string, unknown>,
): Promise<void> {
  return recordAuditEvents(database, [{ businessId, subjectId, type, userId: user?.id, details, occurredAt: now }]);
}
