import type { UserRole } from '@bank/domain';
import { oc, type HTTPMethod, type HTTPPath } from '@orpc/contract';

/** Who may call a procedure. One server middleware enforces it for the whole contract. */
export interface AccessPolicy {
  /** "session" is a phone or desktop session; "supplier" and "bank" are API keys. */
  access: 'public' | 'session' | 'phone' | 'supplier' | 'bank';
  role?: UserRole;
  blocksRootedDevice?: boolean;
  /** Success wakes the clients of the caller's business, which then refetch. */
  publishesChange?: boolean;
}

export const PUBLIC: AccessPolicy = { access: 'public' };
export const SESSION: AccessPolicy = { access: 'session' };
export const SESSION_WRITE: AccessPolicy = { access: 'session', publishesChange: true };
export const PHONE: AccessPolicy = { access: 'phone' };
export const PHONE_WRITE: AccessPolicy = { access: 'phone', publishesChange: true };
export const TRUSTED_PHONE_WRITE: AccessPolicy = { ...PHONE_WRITE, blocksRootedDevice: true };

/** A request that authenticates by cookie must carry this header with the value "1", unless it is a GET. */
export const CSRF_HEADER = 'x-csrf-protection';

export function defineProcedure(method: HTTPMethod, path: HTTPPath, policy: AccessPolicy, summary: string) {
  return oc.$meta<AccessPolicy>(policy).route({ method, path, summary });
}
