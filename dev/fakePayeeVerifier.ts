import type { PayeeVerifier } from '@bank/server/ports/payeeVerifier';

/** A payee name that contains one of these words, in any letter case, gives that result. Any other name matches. */
export const VERIFICATION_TRIGGERS = { closeMatch: 'close', noMatch: 'wrong', notPossible: 'unknown' };

export function createFakePayeeVerifier(): PayeeVerifier {
  return {
    verifyPayee({ name }) {
      const words = name.toLowerCase().split(/\W+/);
      if (words.includes(VERIFICATION_TRIGGERS.notPossible))
        return Promise.reject(new Error('verification request timed out'));
      if (words.includes(VERIFICATION_TRIGGERS.closeMatch))
        return Promise.resolve({ result: 'close_match', accountHolderName: `${name} GmbH` });
      return Promise.resolve({
        result: words.includes(VERIFICATION_TRIGGERS.noMatch) ? 'no_match' : 'match',
        accountHolderName: null,
      });
    },
  };
}
