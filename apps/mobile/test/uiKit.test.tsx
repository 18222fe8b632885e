import { ClientError } from '@bank/client/api';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AmountText,
  Button,
  DateField,
  QueryView,
  SelectField,
  showToast,
  Text,
  TextField,
  ToastHost,
} from '../src/ui';
import { renderSignedIn } from './support/render';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('AmountText marks money received and has a spoken label', async () => {
  await renderSignedIn(<AmountText amount={{ minorUnits: 123_450, currency: 'EUR' }} isSigned />);
  expect(screen.getByLabelText('+1,234.50 euros')).toHaveTextContent('+€1,234.50');
});

test('Button ignores presses while it is loading or disabled, and shows the reason', async () => {
  const onPress = jest.fn();
  await renderSignedIn(
    <>
      <Button label="Send" isLoading onPress={onPress} />
      <Button label="Pay" disabledReason="Insufficient funds" onPress={onPress} />
    </>,
  );
  pressButton('Send');
  pressButton('Pay');
  expect(onPress).not.toHaveBeenCalled();
  expect(screen.getByText('Insufficient funds')).toBeOnTheScreen();
});

test('TextField replaces its hint with the error and reveals a password on request', async () => {
  await renderSignedIn(<TextField label="Password" secureTextEntry hint="At least 12 characters" error="Too short" />);
  expect(screen.getByText('Too short')).toBeOnTheScreen();
  expect(screen.queryByText('At least 12 characters')).toBeNull();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  pressButton('Show characters');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('SelectField searches a long list without regard to accents', async () => {
  const onChange = jest.fn();
  const options = [...'ABCDEFGHI', 'Österreich'].map((label, value) => ({ label, value }));
  await renderSignedIn(<SelectField label="Country" options={options} value={null} onChange={onChange} />);
  pressButton('Country: Choose');
  fireEvent.changeText(screen.getByLabelText('Search'), 'oster');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange.mock.calls).toEqual([[9]]);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('DateField refuses a day before minDate and steps from December into January of the next year', async () => {
  const onChange = jest.fn();
  await renderSignedIn(<DateField label="Date" value="2026-12-31" minDate="2026-12-30" onChange={onChange} />);
  pressButton('Date: 31 Dec 2026');
  pressButton('29');
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  pressButton('Next month');
  pressButton('5');
  expect(onChange.mock.calls).toEqual([['2027-01-05']]);
});

test('ToastHost has no touchable content until a toast is shown', async () => {
  await renderSignedIn(<ToastHost>{null}</ToastHost>);
  expect(screen.queryByTestId('toastTouchableContainer')).toBeNull();

  act(() => showToast({ tone: 'positive', message: 'Payee saved' }));
  expect(screen.getByText('Payee saved')).toBeOnTheScreen();
  screen.unmount();
});

describe('QueryView', () => {
  const error = new ClientError('NO_RESPONSE');

  function renderQuery(query, options?) {
    return renderSignedIn(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>, options);
  }

  test('keeps cached data visible after a failed refresh', async () => {
    await renderQuery({ data: 'Cached', error });
    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });

  test('offers a retry after a failed first load', async () => {
    const refetch = jest.fn();
    await renderQuery({ error, refetch });
    pressButton('Try again');
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('explains missing data offline instead of loading forever', async () => {
    await renderQuery({}, { isOnline: false });
    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  });
});
