import { SESSION, type AccessPolicy } from '@bank/contract';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../errors/apiError';
import { defineBatchedOperation } from '../../database/batchQueue';
import { matchAnyParameter } from '../../database/expressions';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import type { Principal } from '../../http/api';
import { createScope, type Session } from '../../scope';
import { findActiveApiKey } from './apiKeys';
import { assertCsrfProtection, getSessionCookieName } from './cookies';
import { assertPolicy } from './permissions';
import { hashSecret } from './secrets';
import { recordActivity } from './sessions';
import { ACCESS_TOKEN_LIFETIME_SECONDS, findSessionError, selectSessionStates } from './sessionState';
import { hasElapsed } from './time';
import { toApprovalLimit } from './userRecords';

/** The apps report the exact time of the last interaction through POST /auth/activity. */
const ACTIVITY_WRITE_INTERVAL_SECONDS = 30;

const selectSessions = definePreparedQuery((database, bindParameter: BindParameter<{ tokenHashes: Buffer[] }>) =>
  selectSessionStates(database)
    .innerJoin('sessionTokens', 'sessionTokens.sessionId', 'sessions.id')
    .innerJoin('businesses', 'businesses.id', 'sessions.businessId')
    .select(['issuedAt', 'refreshRequestId', 'timeZone', 'displayName', 'roles', 'approvalLimit'])
    .select(['deviceId', 'publicKey', 'isRooted', 'accessTokenHash'])
    .where('accessTokenHash', '=', matchAnyParameter(bindParameter('tokenHashes'), 'bytea')),
);

/** Concurrent requests share one read. Nothing is cached, so a revocation applies to the next request. */
const findSessionRow = defineBatchedOperation(
  async (database: Database, tokenHashes: Buffer[]) => {
    const rows = await selectSessions(database, { tokenHashes });
    return tokenHashes.map((tokenHash) => rows.find(({ accessTokenHash }) => accessTokenHash.equals(tokenHash)));
  },
  { concurrency: 1 },
);

function readBearerToken({ headers }: FastifyRequest): string | undefined {
  return /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

async function loadActiveSession(database: Database, token: string | undefined, isPhone: boolean, now: Date) {
  const row = token ? await findSessionRow(database, hashSecret(token)) : undefined;
  if (!row || isPhone !== (row.browser === null))
    throw new ApiError('UNAUTHORIZED', 'access token or session cookie is missing or unknown');
  const sessionError = findSessionError(row, now);
  if (sessionError) throw sessionError;
  if (isPhone && (row.refreshRequestId !== null || hasElapsed(ACCESS_TOKEN_LIFETIME_SECONDS, row.issuedAt, now)))
    throw new ApiError('ACCESS_TOKEN_EXPIRED', 'access token is expired or replaced');
  return row;
}

async function authorizeSession(
  { database, clock, config }: Dependencies,
  request: FastifyRequest,
  policy: AccessPolicy,
): Promise<Session> {
  const now = clock.getNow();
  const bearerToken = readBearerToken(request);
  const isPhone = bearerToken !== undefined;
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  const token = bearerToken ?? request.cookies[getSessionCookieName(config)];
  const row = await loadActiveSession(database, token, isPhone, now);
  if (!isPhone && !isRead) assertCsrfProtection(config, request);

  const { userId, displayName, roles, deviceId, publicKey, isRooted } = row;
  const session: Session = {
    ...createScope({ id: row.businessId, timeZone: row.timeZone }, now),
    sessionId: row.sessionId,
    user: { id: userId, displayName, roles, approvalLimit: toApprovalLimit(row.approvalLimit) },
    device: isPhone ? { id: deviceId, publicKey, isRooted } : null,
  };
  assertPolicy(session, policy);

  // Clients repeat reads unprompted, also those sent as POST, so only a request that changes data is activity.
  if (policy.publishesChange && hasElapsed(ACTIVITY_WRITE_INTERVAL_SECONDS, row.lastActiveAt, now))
    await recordActivity(database, session, now);
  return session;
}

/** For a public procedure that also serves signed-in users. */
export function findSession(dependencies: Dependencies, request: FastifyRequest): Promise<Session | null> {
  return authorizeSession(dependencies, request, SESSION).catch((error: unknown) => {
    if (error instanceof ApiError) return null;
    throw error;
  });
}

async function authorizeApiKey(
  { database, clock }: Dependencies,
  request: FastifyRequest,
  kind: 'supplier' | 'bank',
): Promise<Principal> {
  const apiKey = readBearerToken(request);
  const key = apiKey === undefined ? undefined : await findActiveApiKey(database, apiKey);
  if (key?.kind !== kind)
    throw new ApiError('UNAUTHORIZED', `header Authorization must be "Bearer" and an active ${kind} API key`);
  if (kind === 'bank') return { kind };
  if (key.businessId === null || key.timeZone === null) throw new Error('supplier API key has no businessId');
  return { kind, scope: createScope({ id: key.businessId, timeZone: key.timeZone }, clock.getNow()) };
}

/** Authenticates `request` and enforces `policy`, with one database read. */
export async function authorizeRequest(
  dependencies: Dependencies,
  request: FastifyRequest,
  policy: AccessPolicy,
): Promise<Principal> {
  switch (policy.access) {
    case 'public':
      return { kind: 'anonymous' };
    case 'session':
    case 'phone':
      return { kind: 'user', scope: await authorizeSession(dependencies, request, policy) };
    case 'supplier':
    case 'bank':
      return authorizeApiKey(dependencies, request, policy.access);
  }
}
