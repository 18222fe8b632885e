import { useWriteBlock } from '@bank/client/session';
import { createKeys, isSensorAvailable, signWithOptions } from '@sbaiahmed1/react-native-biometrics';
import { screen } from '@testing-library/react-native';
import JailMonkey from 'jail-monkey';
import { deviceKeyStore } from '../src/adapters/deviceKeyStore';
import { createNativeAdapters } from '../src/adapters/nativeAdapters';
import { RootedWarning } from '../src/features/session/RootedWarning';
import { Button } from '../src/ui';
import { renderSignedIn } from './support/render';

// These stand-ins follow the libraries' sources. They test this app's side of each call, not the native code.
jest.mock('jail-monkey', () => ({ isJailBroken: jest.fn(), canMockLocation: () => true, trustFall: () => true }));
jest.mock('@sbaiahmed1/react-native-biometrics', () => ({
  createKeys: jest.fn(),
  isSensorAvailable: jest.fn(),
  signWithOptions: jest.fn(),
}));

function PaymentControls() {
  const writeBlock = useWriteBlock({ role: 'payer', blocksRootedDevice: true });
  return (
    <>
      <RootedWarning />
      <Button label="Pay" disabledReason={writeBlock} onPress={jest.fn()} />
    </>
  );
}

test.each([false, true])(
  'with a mock-location app, payments are blocked only if isJailBroken is true: %s',
  async (isJailBroken) => {
    JailMonkey.isJailBroken.mockReturnValue(isJailBroken);

    await renderSignedIn(<PaymentControls />, { isRooted: createNativeAdapters().isRooted });

    expect(screen.getByRole('button', { name: 'Pay', disabled: isJailBroken })).toBeOnTheScreen();
    expect(screen.queryByText('This phone is rooted or jailbroken') !== null).toBe(isJailBroken);
  },
);

test('a device key needs a screen lock, and is a P-256 key that the PIN can unlock', async () => {
  isSensorAvailable.mockResolvedValueOnce({ isDeviceSecure: false });
  await expect(deviceKeyStore.createKey('alias')).rejects.toMatchObject({ code: 'SCREEN_LOCK_REQUIRED' });

  isSensorAvailable.mockResolvedValueOnce({ available: false, isDeviceSecure: true });
  createKeys.mockResolvedValueOnce({ publicKey: 'public-key' });
  expect(await deviceKeyStore.createKey('alias')).toBe('public-key');
  expect(createKeys.mock.calls).toEqual([['alias', 'ec256', undefined, true]]);
});

test.each([
  ['USER_CANCEL', '', 'SIGNATURE_CANCELLED'],
  ['USER_CANCELED', '', 'SIGNATURE_CANCELLED'],
  ['KEY_NOT_FOUND', '', 'DEVICE_KEY_MISSING'],
  ['SIGNATURE_CREATION_FAILED', 'Key permanently invalidated', 'DEVICE_KEY_MISSING'],
  ['BIOMETRIC_LOCKOUT', '', 'SIGNATURE_FAILED'],
])(
  'the native failure %s "%s" becomes %s, whether it resolves or rejects',
  async (nativeCode, message, expectedCode) => {
    signWithOptions.mockResolvedValueOnce({ success: false, errorCode: nativeCode, error: message });
    signWithOptions.mockRejectedValueOnce(Object.assign(new Error(message), { code: nativeCode }));

    const results = await Promise.allSettled([1, 2].map(() => deviceKeyStore.signPayload('alias', 'payload', 'Pay')));

    expect(results.map(({ reason }) => reason.code)).toEqual([expectedCode, expectedCode]);
  },
);
