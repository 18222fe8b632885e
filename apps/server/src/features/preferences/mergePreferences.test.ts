import { DEFAULT_PREFERENCES } from '@bank/contract';
import { expect, test } from 'vitest';
import { mergePreferences } from './mergePreferences';

test('missing and malformed settings take their defaults', () => {
  expect(mergePreferences({})).toEqual(DEFAULT_PREFERENCES);
  expect(mergePreferences({ widgets: 'all', theme: 7, notifications: null })).toEqual(DEFAULT_PREFERENCES);
});

test('settings of another release keep every choice that still exists', () => {
  const settings = {
    language: 'de',
    theme: 'sepia',
    removedSetting: true,
    notifications: { paymentFailed: false, removedSwitch: false },
    widgets: [
      { key: 'balances', visible: false, order: 2 },
      { key: 'removedWidget', visible: true, order: 1 },
      { key: 'invoices', visible: true, order: 0 },
    ],
  };
  expect(mergePreferences(settings)).toEqual({
    language: 'de',
    theme: 'system',
    defaultAccountId: null,
    cashToKeep: [],
    notifications: { approvalNeeded: true, paymentFailed: false, queryAnswered: true, discountReminder: true },
    widgets: [
      { key: 'invoices', visible: true, order: 0 },
      { key: 'balances', visible: false, order: 1 },
      { key: 'discounts', visible: true, order: 2 },
      { key: 'approvals', visible: true, order: 3 },
    ],
  });
});
