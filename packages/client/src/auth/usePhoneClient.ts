import { useClient } from '../session';
import type { PhoneClient } from './createPhoneClient';

export function usePhoneClient(): PhoneClient {
  const client = useClient();
  if (client.platform !== 'phone') throw new Error(`platform is "${client.platform}", expected "phone"`);
  return client as PhoneClient;
}
