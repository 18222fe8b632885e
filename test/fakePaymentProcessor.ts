import { createFakePaymentProcessor as createDevPaymentProcessor } from '../dev/fakePaymentProcessor';

/** The dev fake, with every `submit` call recorded in `submittedPayments`. */
export function createFakePaymentProcessor(options) {
  const devProcessor = createDevPaymentProcessor(options);
  const submittedPayments = [];
  return {
    ...devProcessor,
    submittedPayments,
    submit(payment, attempt) {
      submittedPayments.push(payment);
      return devProcessor.submit(payment, attempt);
    },
  };
}
