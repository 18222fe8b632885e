import { createFakeSmsSender as createDevSmsSender } from '../dev/fakeSmsSender';

/** The dev fake without output. While `isFailing` is true, `send` rejects. */
export function createFakeSmsSender() {
  const devSender = createDevSmsSender(() => undefined);
  const sender = {
    messages: devSender.messages,
    isFailing: false,
    send: (phone, text) =>
      sender.isFailing ? Promise.reject(new Error('SMS provider is unavailable')) : devSender.send(phone, text),
    listTexts: (phone) => devSender.messages.filter((message) => message.phone === phone).map(({ text }) => text),
    findLatestCode: (phone) =>
      sender
        .listTexts(phone)
        .flatMap((text) => /(?<![\w-])\d{6}(?![\w-])/.exec(text) ?? [])
        .at(-1),
  };
  return sender;
}
