import { createPhoneClient } from '@bank/client/auth';
import { onTestFinished, vi } from 'vitest';
import { createMemoryAdapters } from './phoneAdapters';

const realFetch = globalThis.fetch;

/** Starts the phone's client without its views. It stops when the test ends. */
async function startPhoneClient(server, adapters = createMemoryAdapters()) {
  const client = createPhoneClient({ apiUrl: server.url, adapters });
  onTestFinished(client.stop);
  await client.start();
  return client;
}

export async function startSignedInClient(server, user, adapters?) {
  const client = await startPhoneClient(server, adapters);
  const challenge = await client.signInWithPassword(user.username, user.password);
  await client.linkDevice({ challengeId: challenge.challengeId, smsCode: server.smsSender.findLatestCode(user.phone) });
  return client;
}

export function restartPhoneClient(server, client) {
  client.stop();
  return startPhoneClient(server, client.adapters);
}

/** Passes each request for `pathname` to `handleRequest(sendRequest)`, and returns the list of their bodies. */
export function interceptRequests(pathname, handleRequest = (sendRequest) => sendRequest()) {
  const bodies = [];
  vi.stubGlobal('fetch', (url, options) => {
    if (typeof url !== 'string' || new URL(url).pathname !== pathname) return realFetch(url, options);
    bodies.push(options.body && JSON.parse(options.body));
    return handleRequest(() => realFetch(url, options));
  });
  onTestFinished(() => void vi.unstubAllGlobals());
  return bodies;
}

/** Moves the device's clock, and with it the test server's, which is relative to Date.now. */
export function advanceDeviceClock(seconds) {
  const getPreviousNow = Date.now;
  Date.now = () => getPreviousNow() + seconds * 1000;
  onTestFinished(() => {
    Date.now = getPreviousNow;
  });
}
