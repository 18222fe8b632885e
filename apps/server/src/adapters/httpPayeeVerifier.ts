import { randomUUID } from 'node:crypto';
import { createTextSchema } from '@bank/contract';
import { toSepaText } from '@bank/domain';
import * as v from 'valibot';
import type { Clock } from '../ports/clock';
import type { PayeeVerifier } from '../ports/payeeVerifier';
import { sendRequest } from './httpClient';

export interface PayeeVerificationConfig {
  /** The full URL of the payee-verifications resource. */
  url: string;
  apiKey: string | null;
  /** BIC of the requesting bank. */
  bic: string;
  timeoutMs: number;
}

const resultsByMatchCode = { MTCH: 'match', CMTC: 'close_match', NMTC: 'no_match', NOAP: 'not_possible' } as const;

const responseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('partyNameMatch', [
    v.object({ partyNameMatch: v.picklist(['MTCH', 'NMTC', 'NOAP']) }),
    v.object({ partyNameMatch: v.literal('CMTC'), matchedName: createTextSchema(1, 140) }),
  ]),
);

/**
 * Sends the name request of the EPC Verification of Payee API to a routing gateway. `partyAgent`
 * is omitted: an EU payee needs no BIC, so the gateway derives it from the IBAN.
 */
export function createHttpPayeeVerifier(config: PayeeVerificationConfig, clock: Clock): PayeeVerifier {
  return {
    async verifyPayee({ name, iban }) {
      const { ok, status, body } = await sendRequest({
        method: 'POST',
        url: config.url,
        headers: {
          ...(config.apiKey !== null && { authorization: `Bearer ${config.apiKey}` }),
          'content-type': 'application/json',
          'x-request-id': randomUUID(),
          'x-request-timestamp': clock.getNow().toISOString(),
        },
        body: JSON.stringify({
          party: { name: toSepaText(name) },
          partyAccount: { iban },
          requestingAgent: { financialInstitutionId: { bicfi: config.bic } },
        }),
        timeoutMs: config.timeoutMs,
      });
      if (!ok) throw new Error(`payee verification returned HTTP ${status}`);
      const { success, output } = v.safeParse(responseSchema, body.toString());
      if (!success) throw new Error('payee verification response has no valid partyNameMatch or matchedName');
      return {
        result: resultsByMatchCode[output.partyNameMatch],
        accountHolderName: output.partyNameMatch === 'CMTC' ? output.matchedName : null,
      };
    },
  };
}
