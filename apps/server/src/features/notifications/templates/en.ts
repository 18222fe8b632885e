/** Each function receives formatted values. A link, where there is one, is appended. */
export const englishTemplates = {
  link_device: (code: string, minutes: number) =>
    `${code} is your code to link a phone to your business account. It is valid for ${minutes} minutes. Never share it, not even with the bank.`,
  set_password: (code: string, minutes: number) =>
    `${code} is your code to set the password of your business account. It is valid for ${minutes} minutes. Never share it, not even with the bank.`,
  device_linked: (deviceName: string) =>
    `A new phone was linked to your business account: "${deviceName}". If this wasn't you, contact your bank at once.`,
  approval_needed: (amount: string, recipient: string, creator: string) =>
    `Approval needed: ${amount} to ${recipient}, from ${creator}.`,
  payment_failed: (amount: string, recipient: string) => `Payment failed: ${amount} to ${recipient} was not paid.`,
  payment_rejected: (amount: string, recipient: string) =>
    `Payment rejected: ${amount} to ${recipient} was not approved.`,
  payment_returned: (amount: string, recipient: string) =>
    `Payment returned: ${amount} to ${recipient} was sent back by the receiving bank.`,
  payment_cancelled: (amount: string, recipient: string) =>
    `Payment cancelled: ${amount} to ${recipient}, because the supplier changed an invoice. Please review it.`,
  query_answered: (invoiceNumber: string) => `Your query about invoice ${invoiceNumber} was answered.`,
  discounts_at_risk: (totals: string, invoiceCount: number, date: string) =>
    `Pay ${invoiceCount === 1 ? '1 invoice' : `${invoiceCount} invoices`} by ${date} to keep ${totals} in discounts.`,
};

export type SmsTemplates = typeof englishTemplates;
