import { createTextSchema, idSchema } from '@bank/contract';
import { ApiError } from '../../errors/apiError';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import { parseInput } from '../../input/parseInput';
import { getBusiness } from '../businesses/businesses';
import { createToken, hashSecret } from './secrets';
import { NIL_UUID, recordSecurityEvent } from './securityEvents';

type ApiKeyOwner = { kind: 'supplier'; businessId: string } | { kind: 'bank' };

/** Only a hash is stored, so `apiKey` cannot be read again. */
export async function createApiKey(
  database: Database,
  owner: ApiKeyOwner,
  name: string,
  now: Date,
): Promise<{ id: string; apiKey: string }> {
  const details = { kind: owner.kind, name: parseInput(createTextSchema(1, 100), name, { inputName: 'name' }) };
  const businessId = owner.kind === 'supplier' ? (await getBusiness(database, owner.businessId)).id : null;
  // The prefix lets an operator or a secret scanner recognize a key.
  const apiKey = `${owner.kind}_key_${createToken()}`;
  return runInTransaction(database, async (transaction) => {
    const { id } = await transaction
      .insertInto('apiKeys')
      .values({ ...details, businessId, keyHash: hashSecret(apiKey), createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordSecurityEvent(transaction, { businessId: businessId ?? NIL_UUID, now }, id, 'api_key.created', details);
    return { id, apiKey };
  });
}

/** Lists the keys of the bank and of every business, revoked ones included. */
export function listApiKeys(database: Database) {
  return database
    .selectFrom('apiKeys')
    .leftJoin('businesses', 'businesses.id', 'apiKeys.businessId')
    .select([
      'apiKeys.id',
      'kind',
      'apiKeys.name',
      'businessId',
      'businesses.name as businessName',
      'apiKeys.createdAt',
      'revokedAt',
    ])
    .orderBy('apiKeys.createdAt')
    .execute();
}

export async function revokeApiKey(database: Database, apiKeyId: string, now: Date): Promise<void> {
  parseInput(idSchema, apiKeyId, { inputName: 'apiKeyId' });
  await runInTransaction(database, async (transaction) => {
    const { businessId } = await transaction
      .updateTable('apiKeys')
      .set({ revokedAt: now })
      .where('id', '=', apiKeyId)
      .where('revokedAt', 'is', null)
      .returning('businessId')
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `apiKeyId ${apiKeyId} does not exist or is revoked`));
    await recordSecurityEvent(transaction, { businessId: businessId ?? NIL_UUID, now }, apiKeyId, 'api_key.revoked');
  });
}

const selectActiveKey = definePreparedQuery((database, bindParameter: BindParameter<{ keyHash: Buffer }>) =>
  database
    .selectFrom('apiKeys')
    .leftJoin('businesses', 'businesses.id', 'apiKeys.businessId')
    .select(['kind', 'businessId', 'timeZone'])
    .where('keyHash', '=', bindParameter('keyHash'))
    .where('revokedAt', 'is', null),
);

export async function findActiveApiKey(database: Database, apiKey: string) {
  const [key] = await selectActiveKey(database, { keyHash: hashSecret(apiKey) });
  return key;
}
