import { expect, test } from 'vitest';
import { getOrderState } from './paymentState';

const paymentsByState = {
  processing: { status: 'submitted' },
  scheduled: { status: 'submitted', isScheduled: true },
  returned: { status: 'failed', failure: { isReturned: true } },
};

test.each([
  [['scheduled'], 'scheduled'],
  [['returned'], 'returned'],
  [['executed', 'executed'], 'executed'],
  [['executed', 'processing'], 'processing'],
  [['failed', 'processing'], 'processing'],
  [['executed', 'failed'], 'partly_executed'],
  [['executed', 'cancelled'], 'partly_executed'],
  [['cancelled', 'pending_approval'], 'pending_approval'],
  [['cancelled', 'rejected'], 'rejected'],
  [['cancelled'], 'cancelled'],
])('an order with payments %j is %s', (states, expectedState) => {
  expect(getOrderState(states.map((state) => paymentsByState[state] ?? { status: state }))).toBe(expectedState);
});
