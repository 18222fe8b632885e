import type { PayeeVerification } from '@bank/contract';

export interface PayeeVerifier {
  /** Compares `name` with the holder of `iban`. The caller treats a rejection as "not_possible". */
  verifyPayee(payee: { name: string; iban: string }): Promise<PayeeVerification>;
}
