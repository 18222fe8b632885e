import type { SmsSender } from '@bank/server/ports/smsSender';

export interface SmsMessage {
  phone: string;
  text: string;
  sentAt: Date;
}

export interface FakeSmsSender extends SmsSender {
  readonly messages: SmsMessage[];
}

/** Records each message in memory and passes it to `writeLog`. */
export function createFakeSmsSender(writeLog: (line: string) => void): FakeSmsSender {
  const messages: SmsMessage[] = [];
  return {
    messages,
    send(phone, text) {
      messages.push({ phone, text, sentAt: new Date() });
      writeLog(`SMS to ${phone}: ${text}`);
      return Promise.resolve();
    },
  };
}
