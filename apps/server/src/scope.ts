import { getToday, type Money, type UserRole } from '@bank/domain';

/** The tenant and the time that a use case works in. */
export interface BusinessScope {
  businessId: string;
  timeZone: string;
  now: Date;
  /** The date of `now` in `timeZone`. */
  today: string;
}

export interface Session extends BusinessScope {
  sessionId: string;
  user: { id: string; displayName: string; roles: UserRole[]; approvalLimit: Money };
  /** Null for a desktop session. */
  device: { id: string; publicKey: string; isRooted: boolean } | null;
}

export function createScope(business: { id: string; timeZone: string }, now: Date): BusinessScope {
  return { businessId: business.id, timeZone: business.timeZone, now, today: getToday(now, business.timeZone) };
}
