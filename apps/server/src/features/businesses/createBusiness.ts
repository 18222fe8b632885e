import { createTextSchema } from '@bank/contract';
import { isCountryCode, isTimeZone, MAX_NAME_LENGTH, MAX_TOWN_LENGTH } from '@bank/domain';
import * as v from 'valibot';
import type { Database } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import { parseInput } from '../../input/parseInput';
import { MAX_POSTAL_CODE_LENGTH, MAX_STREET_LENGTH } from '../../xml/iso20022';
import { recordAuditEvents } from '../audit/auditEvents';
import type { Business } from './businesses';

// The lengths are those of a debtor's name and structured address in pain.001.
const businessSchema = v.object({
  name: createTextSchema(1, MAX_NAME_LENGTH),
  timeZone: v.pipe(
    v.string(),
    v.trim(),
    v.check(
      // PostgreSQL reads an offset such as "+01:00" with the opposite sign.
      (name) => /^[a-z]/i.test(name) && isTimeZone(name),
      ({ received }) => `Invalid time zone: Expected an IANA name such as Europe/Berlin but received ${received}`,
    ),
  ),
  street: createTextSchema(1, MAX_STREET_LENGTH),
  postalCode: createTextSchema(1, MAX_POSTAL_CODE_LENGTH),
  town: createTextSchema(1, MAX_TOWN_LENGTH),
  country: v.pipe(
    v.string(),
    v.trim(),
    v.toUpperCase(),
    v.check(
      isCountryCode,
      ({ received }) => `Invalid country: Expected an ISO 3166-1 alpha-2 code but received ${received}`,
    ),
  ),
});

export async function createBusiness(
  database: Database,
  input: v.InferInput<typeof businessSchema>,
  now: Date,
): Promise<Business> {
  const fields = parseInput(businessSchema, input);
  return runInTransaction(database, async (transaction) => {
    const business = await transaction
      .insertInto('businesses')
      .values({ ...fields, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordAuditEvents(transaction, [
      { businessId: business.id, subjectId: business.id, type: 'business.created', details: fields, occurredAt: now },
    ]);
    return business;
  });
}
