import { expect, test } from 'vitest';
import { addBusinessDays, isBusinessDay } from './businessDays';
import { addDays, getToday, isIsoDate, toInstant } from './dates';

test('today is the date in the time zone of the business', () => {
  const now = new Date('2027-01-07T23:30:00Z');
  expect([getToday(now, 'Europe/Berlin'), getToday(now, 'America/Sao_Paulo')]).toEqual(['2027-01-08', '2027-01-07']);
  expect(toInstant('2027-03-28', 'Europe/Berlin', 8).toISOString()).toBe('2027-03-28T06:00:00.000Z');
});

test('only existing dates in ISO form are accepted', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-04-31', '2027-1-1', '0000-01-01', '2027-01-01T00:00'];
  expect(texts.filter(isIsoDate)).toEqual(['2028-02-29']);
});

test.each(['2008-03-23', '2024-03-31', '2025-04-20', '2027-03-28', '2038-04-25', '2049-04-18'])(
  'TARGET closes from Friday to Monday around Easter %s',
  (easterSunday) => {
    expect(addBusinessDays(addDays(easterSunday, -3), 1)).toBe(addDays(easterSunday, 2));
    expect(addBusinessDays(addDays(easterSunday, 2), -1)).toBe(addDays(easterSunday, -3));
  },
);

test('TARGET closes on its fixed holidays only', () => {
  const dates = ['2025-01-01', '2025-05-01', '2025-10-03', '2025-12-24', '2025-12-25', '2025-12-26', '2025-12-31'];
  expect(dates.filter(isBusinessDay)).toEqual(['2025-10-03', '2025-12-24', '2025-12-31']);
});
