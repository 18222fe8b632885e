import type { SmsSender } from '@bank/server/ports/smsSender';

const CODE_PATTERN = /(?<![\w-])\d{6}(?![\w-])/;

export interface SmsMessage {
  phone: string;
  text: string;
  sentAt: Date;
}

export interface FakeSmsSender extends SmsSender {
  readonly messages: SmsMessage[];
  findLatestCode: (phone: string) => string | undefined;
}

/** Records each message in memory and passes it to `writeLog`. */
export function createFakeSmsSender(writeLog: (line: string) => void): FakeSmsSender {
  const messages: SmsMessage[] = [];
  return {
    messages,
    findLatestCode: (phone) =>
      messages
        .findLast((message) => message.phone === phone && CODE_PATTERN.test(message.text))
        ?.text.match(CODE_PATTERN)?.[0],
    send(phone, text) {
      messages.push({ phone, text, sentAt: new Date() });
      writeLog(`SMS to ${phone}: ${text}`);
      return Promise.resolve();
    },
  };
}
