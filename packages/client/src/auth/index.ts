export type { DeviceKeyStore, PhoneAdapters } from './adapters';
export { createPhoneClient } from './createPhoneClient';
export { useChangePassword } from './useChangePassword';
export { usePasswordSetup } from './usePasswordSetup';
export { useRevokeAccess, useSecurityOverview, type RevocationTarget } from './useSecurityOverview';
export { useSignIn, type SignInMethod } from './useSignIn';
export { useSmsCode, type SmsStep } from './useSmsCode';
