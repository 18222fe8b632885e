export interface SmsSender {
  /** `phone` is in E.164 form. Rejects when the provider has not accepted the message. */
  send(phone: string, text: string): Promise<void>;
}
