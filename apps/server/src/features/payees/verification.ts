import type { PayeeVerification } from '@bank/contract';
import type { PaymentTerms } from '@bank/domain';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import type { BusinessScope } from '../../scope';

const NOT_POSSIBLE: PayeeVerification = { result: 'not_possible', accountHolderName: null };
const REUSE_MS = 10 * 60_000;

type VerifiedPayment = Pick<PaymentTerms, 'paymentId' | 'type' | 'destination'>;

/** Verification of Payee applies to EU payments, and a result holds for one order, name and IBAN. */
function createVerificationKey(businessId: string, { paymentId, type, destination: { name, iban } }: VerifiedPayment) {
  return type === 'eu' && iban !== null ? { businessId, orderId: paymentId, name, iban } : null;
}

function findStoredVerification(database: Database, key: NonNullable<ReturnType<typeof createVerificationKey>>) {
  return database
    .selectFrom('payeeVerifications')
    .select(['result', 'accountHolderName', 'verifiedAt'])
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

/** Returns the result that the creator saw before signing. */
export async function getPayeeVerification(
  database: Database,
  businessId: string,
  payment: VerifiedPayment,
): Promise<PayeeVerification | null> {
  const key = createVerificationKey(businessId, payment);
  return key && ((await findStoredVerification(database, key)) ?? NOT_POSSIBLE);
}

export async function verifyPayee(
  { database, payeeVerifier, logger }: Dependencies,
  { businessId, now }: BusinessScope,
  payment: VerifiedPayment,
): Promise<PayeeVerification | null> {
  const key = createVerificationKey(businessId, payment);
  if (!key) return null;
  // Review is refetched on every live update, which must not query the receiving bank each time.
  const stored = await findStoredVerification(database, key);
  if (stored && stored.result !== 'not_possible' && now.getTime() - stored.verifiedAt.getTime() < REUSE_MS)
    return stored;

  const verification = await payeeVerifier?.verifyPayee({ name: key.name, iban: key.iban }).catch((error: unknown) => {
    logger.warn({ err: error, orderId: key.orderId }, 'payee verification failed');
    return NOT_POSSIBLE;
  });
  const { result, accountHolderName } = verification ?? NOT_POSSIBLE;
  const values = { result, accountHolderName, verifiedAt: now };
  await database
    .insertInto('payeeVerifications')
    .values({ ...key, ...values })
    .onConflict((conflict) => conflict.columns(['businessId', 'orderId', 'iban', 'name']).doUpdateSet(values))
    .execute();
  return values;
}
