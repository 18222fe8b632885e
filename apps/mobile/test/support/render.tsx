import { createKeyValueStore } from '@bank/client/session';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createMemoryAdapters } from '../../../../test/support/phoneAdapters';
import { AppProviders } from '../../src/AppProviders';
import { createAppClient } from '../../src/createAppClient';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 740 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};
const PROFILE = {
  user: {
    id: 'user-id',
    username: 'anna',
    displayName: 'Anna Keller',
    maskedPhone: '•••• 01',
    roles: ['payer', 'approver'],
    approvalLimit: { minorUnits: 500_000, currency: 'EUR' },
  },
  business: { id: 'business-id', name: 'Keller Bau GmbH', timeZone: 'Europe/Berlin' },
  serverTime: '2027-01-04T09:00:00Z',
};

const cleanupTasks = [];
afterEach(() => {
  for (const runCleanup of cleanupTasks.splice(0)) runCleanup();
});

export async function startTestClient(apiUrl, adapters) {
  const client = createAppClient(apiUrl, adapters);
  cleanupTasks.push(client.stop, () => client.queryClient.clear());
  await client.start();
  return client;
}

export async function renderWithClient(element, client) {
  render(
    <AppProviders client={client} adapters={client.adapters}>
      <SafeAreaProvider initialMetrics={SCREEN_METRICS}>{element}</SafeAreaProvider>
    </AppProviders>,
  );
  await act(client.start);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return client;
}

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** Renders `element` for a signed-in user on 4 January 2027. No request is answered. Returns the client. */
export async function renderSignedIn(element, { isOnline = true, ...adapterOverrides } = {}) {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(waitForAbort);
  const adapters = createMemoryAdapters(adapterOverrides);
  adapters.setOnline(isOnline);
  const client = await startTestClient('https://bank.invalid', adapters);
  cleanupTasks.push(() => fetchSpy.mockRestore());
  client.beginSession({
    profile: PROFILE,
    userStorage: { drafts: createKeyValueStore(), durable: createKeyValueStore() },
  });
  return renderWithClient(element, client);
}
