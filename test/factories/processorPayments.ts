import { randomUUID } from 'node:crypto';

/** A ProcessorPayment; by default a SEPA transfer without a BIC. */
export function createProcessorPayment({ destination = {}, ...overrides } = {}) {
  return {
    id: randomUUID(),
    type: 'eu',
    debtor: { name: 'Größer Bau GmbH', street: 'Hauptstraße 5', postalCode: '50667', town: 'Köln', country: 'DE' },
    sourceAccount: { iban: 'DE89370400440532013000', currency: 'EUR' },
    destination: {
      name: 'Müller & Söhne',
      iban: 'AT611904300234573201',
      accountNumber: null,
      bic: null,
      clearingCode: null,
      town: null,
      country: 'AT',
      ...destination,
    },
    amount: { minorUnits: 98_000, currency: 'EUR' },
    executionDate: '2027-01-04',
    reference: 'RE_2027/001 <Dach>',
    dispatchedAt: new Date('2027-01-04T09:00:00Z'),
    ...overrides,
  };
}

export const US_DESTINATION = {
  name: 'Acme Tools Inc.',
  iban: null,
  accountNumber: '123456789',
  bic: 'CHASUS33',
  clearingCode: '021000021',
  town: 'New York',
  country: 'US',
};
