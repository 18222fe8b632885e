import * as v from 'valibot';
import type { SmsSender } from '../ports/smsSender';
import { sendRequest } from './httpClient';

export interface TwilioConfig {
  url: string;
  accountSid: string;
  authToken: string;
  /** A phone number, an alphanumeric sender or a Messaging Service SID. */
  from: string;
  timeoutMs: number;
}

const acceptedMessageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ sid: v.string(), status: v.pipe(v.string(), v.notValues(['failed', 'undelivered', 'canceled'])) }),
);
const errorSchema = v.pipe(v.string(), v.parseJson(), v.object({ code: v.number() }));

export function createTwilioSmsSender({ url, accountSid, authToken, from, timeoutMs }: TwilioConfig): SmsSender {
  const authorization = `Basic ${Buffer.from(`${accountSid}:${authToken}`).toString('base64')}`;
  const senderParameter = /^MG\w{32}$/.test(from) ? 'MessagingServiceSid' : 'From';
  return {
    async send(phone, text) {
      const { ok, status, body } = await sendRequest({
        method: 'POST',
        url: `${url}/2010-04-01/Accounts/${accountSid}/Messages.json`,
        headers: { authorization },
        body: new URLSearchParams({ To: phone, [senderParameter]: from, Body: text }),
        timeoutMs,
      });
      if (ok && v.safeParse(acceptedMessageSchema, body.toString()).success) return;
      // Only the code is reported, because Twilio's message quotes the phone number.
      const error = v.safeParse(errorSchema, body.toString());
      const errorCode = error.success ? error.output.code : 'none';
      throw new Error(`Twilio did not accept the message: HTTP ${status}, error code ${errorCode}`);
    },
  };
}
