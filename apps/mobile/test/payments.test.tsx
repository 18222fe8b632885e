import { createMoney } from '@bank/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { DecisionButtons } from '../src/features/approvals/DecisionButtons';
import { OrderResult } from '../src/features/payments/OrderResult';
import { PayButton } from '../src/features/payments/PayButton';
import { renderSignedIn } from './support/render';

const toEuros = (minorUnits) => createMoney(minorUnits, 'EUR');
const payment = {
  destination: { name: 'Nordbau' },
  amount: toEuros(98_000),
  discount: toEuros(2000),
  fee: toEuros(0),
  executionDate: '2027-01-04',
  invoiceCount: 50,
  allocations: [],
  failure: null,
};
const request = {
  order: { orderId: 'order-id' },
  quote: { total: payment.amount, payments: [payment] },
  isPreview: false,
};

describe('PayButton', () => {
  test('names the total', async () => {
    await renderSignedIn(<PayButton request={request} errorCode={null} />);
    expect(screen.getByRole('button', { name: 'Pay €980.00' })).toBeEnabled();
  });

  test.each([
    [{ isOnline: false }, null, "You're offline"],
    [{ isRooted: true }, null, 'Blocked on a rooted or jailbroken phone'],
    [{}, 'INSUFFICIENT_FUNDS', 'Insufficient funds'],
  ])('with %j and error code %s is disabled with its reason', async (options, errorCode, expectedReason) => {
    await renderSignedIn(<PayButton request={request} errorCode={errorCode} />, options);
    expect(screen.getByRole('button', { name: 'Pay €980.00' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeVisible();
  });
});

describe('DecisionButtons', () => {
  test('offers no decision on an own payment', async () => {
    await renderSignedIn(<DecisionButtons approval={{ canDecide: false }} approveLabel="Approve" />);
    expect(screen.queryByRole('button')).toBeNull();
    expect(screen.getByText('Another approver has to decide on your own payment')).toBeVisible();
  });

  test('disables both decisions offline', async () => {
    await renderSignedIn(<DecisionButtons approval={{ canDecide: true }} approveLabel="Approve" />, {
      isOnline: false,
    });
    expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(2);
    expect(screen.getByText("You're offline")).toBeVisible();
  });

  test('lets a rooted phone reject but not approve', async () => {
    const handlers = { onApprove: jest.fn(), onReject: jest.fn() };
    await renderSignedIn(<DecisionButtons approval={{ canDecide: true }} approveLabel="Approve" {...handlers} />, {
      isRooted: true,
    });
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
    expect(handlers.onReject).toHaveBeenCalledTimes(1);
  });
});

test('the result of a run with a failed payment counts only the discount that was earned', async () => {
  const payments = [
    { ...payment, id: 'first', status: 'executed' },
    { ...payment, id: 'second', status: 'failed', failure: { code: 'refused', detail: null, isReturned: false } },
  ];
  await renderSignedIn(<OrderResult orderId="first" payments={payments} />);
  for (const text of ['Partly paid', '€1,960.00', 'You saved €20.00', 'Paid', 'Failed'])
    expect(screen.getByText(text)).toBeVisible();
});
