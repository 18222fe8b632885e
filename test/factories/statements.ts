import { randomUUID } from 'node:crypto';
import { postToAccount } from '@bank/server/features/ledger/postings';

/** Books `minorUnits` on `account` with the booking date `date`. */
export function postEntry(server, firm, account, { date, kind = 'transfer', minorUnits, ...details }) {
  const movements = [{ kind, amount: { minorUnits, currency: account.currency } }];
  const posting = { idempotencyKey: randomUUID(), accountId: account.id, movements, ...details };
  return server.database
    .transaction()
    .execute((transaction) => postToAccount(transaction, { ...firm.getScope(), today: date }, posting));
}
