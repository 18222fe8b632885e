import { expect, test } from 'vitest';
import { getPresetRange, setRangeBound } from './dateRanges';

test.each([
  ['last_month', '2028-03-31', { from: '2028-02-01', to: '2028-02-29' }],
  ['last_month', '2027-01-01', { from: '2026-12-01', to: '2026-12-31' }],
  ['this_month', '2027-04-30', { from: '2027-04-01', to: '2027-04-30' }],
  ['this_year', '2027-12-31', { from: '2027-01-01', to: '2027-12-31' }],
])('%s on %s covers whole calendar units', (preset, today, expected) => {
  expect(getPresetRange(preset, today)).toEqual(expected);
});

test.each([
  ['from', '2027-02-10', { from: '2027-02-10', to: '2027-02-28' }],
  ['from', '2027-03-10', { from: '2027-03-10', to: '2027-03-10' }],
  ['to', '2027-01-10', { from: '2027-01-10', to: '2027-01-10' }],
])('setting %s to %s never reverses the range', (bound, date, expected) => {
  expect(setRangeBound({ from: '2027-02-01', to: '2027-02-28' }, bound, date)).toEqual(expected);
});
