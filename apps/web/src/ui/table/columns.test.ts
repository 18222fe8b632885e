import { expect, test } from 'vitest';
import { selectVisibleColumns } from './columns';

const columns = [
  { name: 'number', width: 10 },
  { name: 'status', width: 10, hideOrder: 2 },
  { name: 'date', width: 5, hideOrder: 1 },
  { name: 'amount', width: 10 },
];

test.each([
  [35, ['number', 'status', 'date', 'amount']],
  [34.9, ['number', 'status', 'amount']],
  [29, ['number', 'amount']],
  [0, ['number', 'amount']],
])('a width of %d rem shows the columns %j', (availableWidth, expectedNames) => {
  expect(selectVisibleColumns(columns, availableWidth).map(({ name }) => name)).toEqual(expectedNames);
});
