import type { SmsTemplates } from './en';

export const germanTemplates: SmsTemplates = {
  link_device: (code, minutes) =>
    `${code} ist Ihr Code, um ein Telefon mit Ihrem Geschäftskonto zu verknüpfen. Er gilt ${minutes} Minuten. Geben Sie ihn nie weiter, auch nicht an die Bank.`,
  set_password: (code, minutes) =>
    `${code} ist Ihr Code, um das Passwort Ihres Geschäftskontos festzulegen. Er gilt ${minutes} Minuten. Geben Sie ihn nie weiter, auch nicht an die Bank.`,
  device_linked: (deviceName) =>
    `Ein neues Telefon wurde mit Ihrem Geschäftskonto verknüpft: "${deviceName}". Waren Sie das nicht, wenden Sie sich sofort an Ihre Bank.`,
  approval_needed: (amount, recipient, creator) =>
    `Freigabe erforderlich: ${amount} an ${recipient}, erstellt von ${creator}.`,
  payment_failed: (amount, recipient) => `Ihre Zahlung über ${amount} an ${recipient} ist fehlgeschlagen.`,
  payment_rejected: (amount, recipient) => `Ihre Zahlung über ${amount} an ${recipient} wurde abgelehnt.`,
  payment_returned: (amount, recipient) =>
    `Ihre Zahlung über ${amount} an ${recipient} wurde von der Empfängerbank zurückgegeben.`,
  payment_cancelled: (amount, recipient) =>
    `Ihre Zahlung über ${amount} an ${recipient} wurde storniert, weil der Lieferant eine Rechnung geändert hat. Bitte prüfen Sie die Zahlung.`,
  query_answered: (invoiceNumber) => `Ihre Rückfrage zur Rechnung ${invoiceNumber} wurde beantwortet.`,
  discounts_at_risk: (totals, invoiceCount, date) =>
    `Sichern Sie sich ${totals} Skonto: Zahlen Sie ${invoiceCount === 1 ? '1 Rechnung' : `${invoiceCount} Rechnungen`} bis ${date}.`,
};
