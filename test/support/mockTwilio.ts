import { randomBytes } from 'node:crypto';
import { createFakeSmsSender } from '../fakeSmsSender';
import { createJsonResponse, startMockHttpServer } from './mockHttpServer';

/** Twilio's Messages resource. `inbox` holds the accepted messages, with the helpers of the fake SMS sender. */
export async function startMockTwilio() {
  const accountSid = `AC${randomBytes(16).toString('hex')}`;
  const authToken = randomBytes(16).toString('hex');
  const inbox = createFakeSmsSender();
  const server = await startMockHttpServer(({ method, path, headers, body }) => {
    if (headers.authorization !== `Basic ${btoa(`${accountSid}:${authToken}`)}`)
      return createJsonResponse(401, { code: 20003, message: 'Authenticate', status: 401 });
    if (method !== 'POST' || path !== `/2010-04-01/Accounts/${accountSid}/Messages.json`)
      return createJsonResponse(404, { code: 20404, message: 'Not found', status: 404 });
    const form = new URLSearchParams(body);
    inbox.send(form.get('To'), form.get('Body'));
    return createJsonResponse(201, { sid: `SM${randomBytes(16).toString('hex')}`, status: 'queued', error_code: null });
  });
  return { ...server, accountSid, authToken, inbox };
}
