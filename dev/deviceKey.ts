import { generateKeyPairSync, sign } from 'node:crypto';

export function createDeviceKey(namedCurve = 'P-256') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve });
  return {
    publicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    signPayload: (payload: string) => sign('sha256', Buffer.from(payload), privateKey).toString('base64'),
  };
}
