import { createMoney } from '@bank/domain';
import { expect, test } from 'vitest';
import { createPresentation } from '../../../../test/factories/invoiceViews';
import { describeApprovalDiscounts, describeApprovalOrigin } from './describeApproval';

const presentation = { ...(await createPresentation()), today: '2027-01-07' };
const total = createMoney(600_000, 'EUR');
const approval = {
  total,
  submittedTotal: total,
  discountAtRisk: null,
  createdBy: { displayName: 'Ben' },
  invoiceCount: 2,
  executionDate: '2027-01-07',
};

test('names the old and the new total only after a discount has lapsed', () => {
  expect(describeApprovalDiscounts(presentation, approval)).toEqual([]);
  expect(
    describeApprovalDiscounts(presentation, { ...approval, submittedTotal: createMoney(588_000, 'EUR') }),
  ).toMatchObject([{ message: 'The total was €5,880.00 and is now €6,000.00.' }]);
});

test.each([
  ['2027-01-07', 'From Ben · 2 invoices'],
  ['2027-02-01', 'From Ben · 2 invoices · for 1 Feb 2027'],
])('the row of an order for %s reads "%s"', (executionDate, expectedText) => {
  expect(describeApprovalOrigin(presentation, { ...approval, executionDate })).toBe(expectedText);
});
