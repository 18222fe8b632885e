import type { UserRole } from '@bank/domain';
import type { Generated, JSONColumnType } from 'kysely';

export interface BusinessTables {
  businesses: {
    id: Generated<string>;
    name: string;
    timeZone: string;
    street: string;
    postalCode: string;
    town: string;
    country: string;
    createdAt: Date;
  };
  users: {
    id: Generated<string>;
    businessId: string;
    username: string;
    displayName: string;
    phone: string;
    roles: UserRole[];
    /** Euro cents. */
    approvalLimit: number;
    passwordHash: string | null;
    isActive: Generated<boolean>;
    createdAt: Date;
  };
  auditEvents: {
    id: Generated<number>;
    businessId: string;
    subjectId: string;
    type: string;
    userId: string | null;
    details: JSONColumnType<Record<string, unknown>>;
    occurredAt: Date;
  };
}
