import { createFakeSmsSender as createDevSmsSender } from '../dev/fakeSmsSender';

/** The dev fake without output. While `isFailing` is true, `send` rejects. */
export function createFakeSmsSender() {
  const devSender = createDevSmsSender(() => undefined);
  const sender = {
    ...devSender,
    isFailing: false,
    send: (phone, text) =>
      sender.isFailing ? Promise.reject(new Error('SMS provider is unavailable')) : devSender.send(phone, text),
    listTexts: (phone) => devSender.messages.filter((message) => message.phone === phone).map(({ text }) => text),
  };
  return sender;
}
