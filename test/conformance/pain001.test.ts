import { buildPain001 } from '@bank/server/adapters/bank/buildPain001';
import { describe, expect, test } from 'vitest';
import { createProcessorPayment, US_DESTINATION } from '../factories/processorPayments';
import { findSchemaErrors } from './fixtures';

const ISO_SCHEMA = 'pain.001.001.09.xsd';
const EPC_SCHEMA = 'EPC132-08_2025_V1.0_pain.001.001.09.xsd';
const DK_SCHEMA = 'pain.001.001.09_GBIC_5.xsd';
const swissDestination = { iban: 'CH9300762011623852957', bic: 'UBSWCHZH80A', town: 'Zürich', country: 'CH' };
const dollarPayment = {
  type: 'international',
  destination: US_DESTINATION,
  amount: { minorUnits: 10_000, currency: 'USD' },
};

function findErrors(overrides, schemaFileName) {
  return findSchemaErrors(buildPain001(createProcessorPayment(overrides), 'COBADEFFXXX'), schemaFileName);
}

describe.each([ISO_SCHEMA, EPC_SCHEMA, DK_SCHEMA])('an EU payment is valid against %s', (schemaFileName) => {
  test.each([
    ['with an IBAN only', {}],
    ['outside the EEA', { destination: swissDestination }],
    ['without a reference', { reference: '' }],
    ['with a creditor reference', { type: 'invoice', reference: 'RF18539007547034' }],
    ['from a dollar account', { sourceAccount: { iban: 'DE89370400440532013000', currency: 'USD' } }],
    ['of one cent', { amount: { minorUnits: 1, currency: 'EUR' } }],
    [
      'with the longest texts',
      {
        debtor: {
          name: 'Ä'.repeat(70),
          street: 'ß'.repeat(70),
          postalCode: '1'.repeat(20),
          town: 'Ö'.repeat(35),
          country: 'DE',
        },
        destination: { name: 'n'.repeat(70), town: 't'.repeat(35) },
        reference: 'r'.repeat(140),
      },
    ],
  ])('%s', (_title, overrides) => {
    expect(findErrors(overrides, schemaFileName)).toEqual([]);
  });
});

test.each([
  ['USD to an account number', dollarPayment],
  ['EUR outside SEPA', { type: 'international', destination: US_DESTINATION }],
  ['CHF to an IBAN', { type: 'invoice', destination: swissDestination, amount: { minorUnits: 505, currency: 'CHF' } }],
  ['JPY', { ...dollarPayment, amount: { minorUnits: 1500, currency: 'JPY' } }],
  ['KWD', { ...dollarPayment, amount: { minorUnits: 1234, currency: 'KWD' } }],
])('an international payment is valid against the ISO schema: %s', (_title, overrides) => {
  expect(findErrors(overrides, ISO_SCHEMA)).toEqual([]);
});

test('the SEPA schemas refuse an international payment', () => {
  for (const schemaFileName of [EPC_SCHEMA, DK_SCHEMA])
    expect(findErrors(dollarPayment, schemaFileName)).not.toEqual([]);
});
