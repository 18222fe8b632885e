import type { Translation } from '../../translation';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  scan: 'QR-Code scannen',
  customise: 'Startseite anpassen',
  headline: {
    discounts: 'Skonto {{deadline}}',
    laterDiscounts: '{{invoices}} · weitere {{amount}} verfallen binnen einer Woche',
    overdue: 'überfällig',
    open: 'zu zahlen, nichts überfällig',
    otherCurrencies: 'Dazu Rechnungen in anderen Währungen',
    available: 'verfügbar auf {{account}}',
    nothingToPay: 'Keine Rechnungen zu zahlen',
    payAndSave: 'Zahlen und sparen',
    planRun: 'Zahllauf starten',
  },
  reviewApprovals_one: '{{count}} Zahlung prüfen',
  reviewApprovals_other: '{{count}} Zahlungen prüfen',
  widgets: {
    balances: 'Kontostände',
    invoices: 'Offene Rechnungen',
    discounts: 'Nachlässe in diesem Jahr',
    approvals: 'Ausstehende Freigaben',
  },
  moreAccounts_one: '{{count}} weiteres Konto',
  moreAccounts_other: '{{count}} weitere Konten',
  overdueCount: '{{invoiceCount}} überfällig',
  queriedCount: '{{invoiceCount}} in Klärung',
  unusedCredit: '{{amount}} Guthaben',
  missedAmount: '{{amount}} verpasst',
  noOpenInvoices: 'Nichts zu zahlen',
  noDiscounts: 'In diesem Jahr noch keine',
  noApprovals: 'Nichts offen',
  pendingCount_one: '{{count}} Zahlung',
  pendingCount_other: '{{count}} Zahlungen',
  decidableCount: '{{paymentCount}} von Ihnen freizugeben',
  saved: 'Gespart',
};
