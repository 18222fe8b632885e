import { useInvoiceSelection } from '@bank/client/invoices';
import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createInvoiceDetail, createTier } from '../../../test/factories/invoiceViews';
import { InvoiceRow } from '../src/features/invoices/InvoiceRow';
import { SelectionBar } from '../src/features/invoices/SelectionBar';
import { renderSignedIn } from './support/render';

const invoices = [
  createInvoiceDetail('R-1', { discountTiers: [createTier('2', '2027-01-05')] }),
  createInvoiceDetail('R-2'),
  createInvoiceDetail('R-3', { reservedByPaymentId: 'payment' }),
];

function InvoiceList({ onRowRender = jest.fn() }) {
  const selection = useInvoiceSelection();
  return (
    <>
      {invoices.map((invoice) => (
        <Profiler key={invoice.id} id={invoice.id} onRender={onRowRender}>
          <InvoiceRow invoice={invoice} selection={selection} />
        </Profiler>
      ))}
      <SelectionBar selection={selection} />
    </>
  );
}

function getCheckbox(number) {
  return screen.getByRole('checkbox', { name: `Select ${number}` });
}

test('the bar totals the selected invoices after their discounts, and clears them', async () => {
  await renderSignedIn(<InvoiceList />);
  for (const { number } of invoices) fireEvent.press(getCheckbox(number));
  expect(getCheckbox('R-3')).toBeDisabled();
  expect(screen.getByText('2 selected · €1,980.00')).toBeOnTheScreen();
  expect(screen.getByText('You save €20.00 by paying today')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Clear selection' }));
  expect(getCheckbox('R-1')).not.toBeChecked();
  expect(screen.queryByRole('button', { name: 'Pay selected' })).toBeNull();
});

test('a tap renders no other row', async () => {
  const onRowRender = jest.fn();
  await renderSignedIn(<InvoiceList onRowRender={onRowRender} />);
  onRowRender.mockClear();
  fireEvent.press(getCheckbox('R-2'));
  expect(onRowRender.mock.calls.map(([id]) => id)).toEqual(['R-2']);
});
