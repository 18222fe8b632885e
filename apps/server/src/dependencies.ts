import type { FastifyBaseLogger } from 'fastify';
import type { ServerConfig } from './config';
import type { ChangeNotifier } from './database/changeNotifier';
import type { Database } from './database/schema';
import type { Clock } from './ports/clock';
import type { PayeeVerifier } from './ports/payeeVerifier';
import type { PaymentProcessor } from './ports/paymentProcessor';
import type { SmsSender } from './ports/smsSender';

/** What the server and the operator CLI both have. */
export interface CoreDependencies {
  database: Database;
  clock: Clock;
  changes: Pick<ChangeNotifier, 'publishChange'>;
}

export interface Dependencies extends CoreDependencies {
  config: ServerConfig;
  logger: FastifyBaseLogger;
  changes: ChangeNotifier;
  paymentProcessor: PaymentProcessor;
  smsSender: SmsSender;
  payeeVerifier: PayeeVerifier | null;
}
