import { randomUUID } from 'node:crypto';
import { readStatusEntries } from '@bank/server/adapters/bank/readPain002';
import { expect, test } from 'vitest';
import { buildPain002 } from '../support/mockBank';
import { findSchemaErrors, listFixtures, readFixture } from './fixtures';

const processing = { status: 'processing', processorRef: null };
const nordeaFailure = {
  status: 'failed',
  processorRef: null,
  failureCode: 'refused',
  failureDetail: 'CAP Invalid code or combinations in CategoryPurpose or ServiceLevel',
};

const expectedEntries = {
  'cross_river_pain_002_credit_accepted.xml': [['0000000000000108', { ...processing, processorRef: '46456456' }]],
  'dk_pain_002_v10_partial_reject.xml': [
    ['Sammler 1', processing],
    ['Sammler 2', processing],
    // RJCT with the duplicate reason AM05.
    ['Sammler 3', processing],
    [
      '4656384',
      { status: 'failed', processorRef: null, failureCode: 'invalid_account', failureDetail: 'IBAN fehlerhaft' },
    ],
  ],
  'goldman_sachs_pain_002_v3_accepted.xml': [['GSDGFKfLURaHb', { ...processing, processorRef: 'I200820000XXXXX' }]],
  'goldman_sachs_pain_002_v3_group_accepted.xml': [['CLIENT NAME_2023-09-06:04', processing]],
  // RJCT with the duplicate reason DU01.
  'nordea_pain_002_v3_group_reject.xml': [['MSGID-PS-TEST-0708-01', processing]],
  'nordea_pain_002_v3_txn_reject.xml': [
    ['ENDTOENDID-950-TEST2-2807-02', nordeaFailure],
    ['ENDTOENDID-950-TEST2-2807-01', nordeaFailure],
  ],
};

test('every sample has expected entries', () => {
  expect(listFixtures('iso20022/pain002').sort()).toEqual(Object.keys(expectedEntries));
});

test.each(Object.entries(expectedEntries))('%s', (fileName, expected) => {
  const entries = readStatusEntries(readFixture(`iso20022/pain002/${fileName}`));
  expect(entries.map(({ identifiers, result }) => [identifiers[0], result])).toEqual(expected);
});

test('the reports of the mock bank are valid against the ISO schema', () => {
  const level = { status: 'RJCT', reasonCode: 'AC04', reasonText: 'Account closed' };
  const report = buildPain002(randomUUID(), { group: level, paymentInformation: level, transaction: level });
  expect(findSchemaErrors(report, 'pain.002.001.10.xsd')).toEqual([]);
});
