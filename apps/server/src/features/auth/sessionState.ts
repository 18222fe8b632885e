import { IDLE_TIMEOUT_SECONDS } from '@bank/domain';
import { sql } from 'kysely';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import { hasElapsed } from './time';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 10 * 60;
const SESSION_LIFETIME_SECONDS = 12 * 60 * 60;

interface SessionState {
  isRevoked: boolean;
  createdAt: Date;
  lastActiveAt: Date;
}

/** Selects a SessionState. The user and the device are read each time, so their revocation applies at once. */
export function selectSessionStates(database: Database) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('devices', 'devices.id', 'sessions.deviceId')
    .select([
      'sessions.id as sessionId',
      'sessions.businessId',
      'sessions.userId',
      'sessions.browser',
      'sessions.createdAt',
      'sessions.lastActiveAt',
      sql<boolean>`sessions.revoked_at is not null or devices.revoked_at is not null or not users.is_active`.as(
        'isRevoked',
      ),
    ]);
}

export function findSessionError({ isRevoked, createdAt, lastActiveAt }: SessionState, now: Date): ApiError | null {
  if (isRevoked) return new ApiError('SESSION_REVOKED', 'session is revoked');
  if (hasElapsed(IDLE_TIMEOUT_SECONDS, lastActiveAt, now))
    return new ApiError('SESSION_EXPIRED', `session was idle for ${IDLE_TIMEOUT_SECONDS} seconds`);
  if (hasElapsed(SESSION_LIFETIME_SECONDS, createdAt, now))
    return new ApiError('SESSION_EXPIRED', `session is older than ${SESSION_LIFETIME_SECONDS} seconds`);
  return null;
}
