import type { Kysely, Transaction as KyselyTransaction } from 'kysely';
import type { AuthTables } from './tables/auth';
import type { BusinessTables } from './tables/businesses';
import type { InvoiceTables } from './tables/invoices';
import type { LedgerTables } from './tables/ledger';
import type { PaymentTables } from './tables/payments';

export type Schema = BusinessTables & AuthTables & LedgerTables & InvoiceTables & PaymentTables;

/** A pool or an open transaction. */
export type Database = Kysely<Schema>;

/** Required by functions that take locks or write several rows. The calling use case opens it. */
export type Transaction = KyselyTransaction<Schema>;
