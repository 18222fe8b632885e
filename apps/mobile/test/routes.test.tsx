import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { createMemoryAdapters } from '../../../test/support/phoneAdapters';
import { renderWithClient, startTestClient } from './support/render';
import { startServerProcess } from './support/startServerProcess';

// Each text appears only after the screen has loaded its data.
const SIGNED_IN_ROUTES = [
  ['/', '€99,510.00'],
  ['/invoices', 'OPEN-1'],
  ['/payments', '€490.00'],
  ['/approvals', 'Ben Vogel'],
  ['/settings', 'Anna Keller'],
  ['/settings/notifications', 'Query answered'],
  ['/settings/password', 'Current password'],
  ['/settings/security', 'Test phone'],
  ['/scan', 'Type the code'],
  ['/accounts', 'EUR account'],
  ['/accounts/[accountId]', '€490.00'],
  ['/invoices/[invoiceId]', 'Portland cement 25 kg'],
  ['/invoices/[invoiceId]/query', 'OPEN-1'],
  ['/pay/invoices?ids=[invoiceId]', 'Pay €980.00'],
  ['/pay/run', 'OPEN-1'],
  ['/pay/transfer?payeeId=[payeeId]', 'Holzhandel Brandt'],
  ['/pay/review?draftId=[draftId]', 'Pay €123.45'],
  ['/orders/[orderId]', '€6,000.00'],
  ['/payments/[paymentId]', 'PAID-1'],
  ['/approvals/[orderId]', 'Approve €6,000.00'],
  ['/payees', 'Holzhandel Brandt'],
  ['/payees/new', 'IBAN'],
  ['/payees/[payeeId]', 'Germany'],
  ['/discounts', 'PAID-1'],
  ['/exports', 'EUR account'],
  ['/+not-found', "This page doesn't exist"],
];
const SIGNED_OUT_ROUTES = [
  ['/sign-in', 'Scan QR to sign in'],
  ['/set-password', 'One-time code from the bank'],
];

const routeContext = getMockContext('./src/app');
let server;

beforeAll(async () => {
  server = await startServerProcess();
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
});
afterAll(() => server.close());

beforeEach(() => {
  // The responses of a real server arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockClear();
});
afterEach(() => expect(console.error).not.toHaveBeenCalled());

function signIn(client) {
  return client.signInWithPassword(server.user.username, server.user.password);
}

async function renderRoute(route, { isSignedIn = true, ...adapterOverrides } = {}) {
  const client = await startTestClient(server.url, createMemoryAdapters(adapterOverrides));
  client.deviceLinkStore.setState({ links: [server.deviceLink] });
  if (isSignedIn) await signIn(client);
  const location = route.replace(/\[(\w+)]/g, (_match, name) => server.ids[name]);
  return renderWithClient(<ExpoRoot context={routeContext} location={location} />, client);
}

async function expectText(text) {
  expect((await screen.findAllByText(text, { exact: false }))[0]).toBeOnTheScreen();
}

test('the tables list every route file', () => {
  const routeFiles = routeContext.keys().filter((key) => !key.includes('_layout'));
  const expectedRoutes = routeFiles.map((key) => key.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  const routes = [...SIGNED_IN_ROUTES, ...SIGNED_OUT_ROUTES].map(([route]) => route.split('?')[0]);
  expect(routes.sort()).toEqual(expectedRoutes.sort());
});

test.each(SIGNED_IN_ROUTES)('%s shows "%s"', async (route, expectedText) => {
  await renderRoute(route);
  await expectText(expectedText);
});

test.each(SIGNED_OUT_ROUTES)('%s shows "%s"', async (route, expectedText) => {
  await renderRoute(route, { isSignedIn: false });
  await expectText(expectedText);
});

test('an SMS link that arrives while signed out opens after sign-in', async () => {
  Linking.addEventListener.mockClear();
  const client = await renderRoute('/', { isSignedIn: false });
  await expectText('Scan QR to sign in');

  const url = `corporatebank://approvals/${server.ids.orderId}`;
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await act(() => signIn(client));

  await expectText('Approve €6,000.00');
});

test('five camera events for one approval code open Approval Detail', async () => {
  const client = await renderRoute('/scan');
  await screen.findByTestId('camera', { includeHiddenElements: true });
  const { payload } = await act(() => client.getApi().qrCodes.createApprovalCode.call({ orderId: server.ids.orderId }));

  for (let eventCount = 0; eventCount < 5; eventCount += 1) {
    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: payload });
  }

  await expectText('Approve €6,000.00');
});

test('without camera permission, QR Scan opens the system settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const openSystemSettings = jest.fn();
  await renderRoute('/scan', { openSystemSettings });
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['balances', 'Booked'],
  ['invoices', 'OPEN-1'],
  ['discounts', 'Saved in this period'],
  ['approvals', 'From Ben Vogel'],
])('the %s widget opens its screen', async (widgetKey, expectedText) => {
  await renderRoute('/');
  fireEvent.press(await screen.findByTestId(`widget-${widgetKey}`));
  await expectText(expectedText);
});
