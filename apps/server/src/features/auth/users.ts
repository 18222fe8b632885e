import { usernameSchema } from '@bank/contract';
import type { Money, UserRole } from '@bank/domain';
import { ApiError, createNotFoundError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import { parseInput } from '../../input/parseInput';
import type { BusinessScope } from '../../scope';
import { getBusiness } from '../businesses/businesses';
import { revokeOtherDevices } from './devices';
import { hashPassword } from './passwords';
import { issuePasswordSetupCode } from './passwordSetup';
import { recordSecurityEvent } from './securityEvents';
import { findUserRecord, lockUser, toApprovalLimit, type UserRecord } from './userRecords';
import { createUserSchemas } from './userSchemas';

interface EditableUserFields {
  displayName: string;
  phone: string;
  roles: readonly UserRole[];
  approvalLimit: Money;
}

export interface User extends EditableUserFields {
  id: string;
  businessId: string;
  username: string;
  isActive: boolean;
  hasPassword: boolean;
  createdAt: Date;
}

function toUser({ passwordHash, approvalLimit, ...fields }: UserRecord): User {
  return { ...fields, approvalLimit: toApprovalLimit(approvalLimit), hasPassword: passwordHash !== null };
}

/** A user without a `password` sets one with a code from `issuePasswordSetupCode`. */
export async function createUser(
  database: Database,
  scope: BusinessScope,
  input: EditableUserFields & { username: string; password?: string },
): Promise<User> {
  const { country } = await getBusiness(database, scope.businessId);
  const { password, ...fields } = parseInput(createUserSchemas(country).newUserSchema, input);
  const passwordHash = password === undefined ? null : await hashPassword(password);
  return runInTransaction(database, async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ ...fields, passwordHash, businessId: scope.businessId, createdAt: scope.now })
      .onConflict((conflict) => conflict.column('username').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('CONFLICT', `username ${fields.username} already exists`));
    await recordSecurityEvent(transaction, scope, user.id, 'user.created', fields);
    return toUser(user);
  });
}

/** The changes apply to the next request of every open session. */
export async function updateUser(
  database: Database,
  scope: BusinessScope,
  userId: string,
  input: Partial<EditableUserFields>,
): Promise<User> {
  const { country } = await getBusiness(database, scope.businessId);
  const changes = parseInput(createUserSchemas(country).changesSchema, input);
  return runInTransaction(database, async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set(changes)
      .where('businessId', '=', scope.businessId)
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
    await recordSecurityEvent(transaction, scope, userId, 'user.updated', changes);
    return toUser(user);
  });
}

/** Revokes every device and session. The row remains, because payments refer to it. */
export function deactivateUser(database: Database, scope: BusinessScope, userId: string): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const { isActive } = await lockUser(transaction, scope.businessId, userId);
    if (!isActive) return;
    await transaction.updateTable('users').set({ isActive: false }).where('id', '=', userId).execute();
    await recordSecurityEvent(transaction, scope, userId, 'user.deactivated');
    await revokeOtherDevices(transaction, scope, userId, null);
  });
}

/** Returns a new setup code. The old password and any earlier code stay void, because others may know them by now. */
export function reactivateUser(database: Database, scope: BusinessScope, userId: string) {
  return runInTransaction(database, async (transaction) => {
    const { isActive, username } = await lockUser(transaction, scope.businessId, userId);
    if (isActive) throw new ApiError('CONFLICT', `username ${username} is already active`);
    await transaction
      .updateTable('users')
      .set({ isActive: true, passwordHash: null })
      .where('id', '=', userId)
      .execute();
    await recordSecurityEvent(transaction, scope, userId, 'user.reactivated');
    return issuePasswordSetupCode(transaction, scope, userId);
  });
}

export async function getUserByUsername(database: Database, username: string): Promise<User> {
  const user = await findUserRecord(database, parseInput(usernameSchema, username, { inputName: 'username' }));
  if (!user) throw createNotFoundError('username', username);
  return toUser(user);
}

export async function listUsers(database: Database, businessId: string): Promise<User[]> {
  const users = await database
    .selectFrom('users')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('username')
    .execute();
  return users.map(toUser);
}
