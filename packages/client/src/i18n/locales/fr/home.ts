import type { Translation } from '../../translation';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  scan: 'Scanner un code QR',
  customise: 'Personnaliser l’accueil',
  headline: {
    discounts: 'd’escompte {{deadline}}',
    laterDiscounts: '{{invoices}} · {{amount}} de plus expirent d’ici une semaine',
    overdue: 'en retard de paiement',
    open: 'à payer, aucun retard',
    otherCurrencies: 'Hors factures dans d’autres devises',
    available: 'disponibles sur {{account}}',
    nothingToPay: 'Aucune facture à payer',
    payAndSave: 'Payer et économiser',
    planRun: 'Préparer un lot de paiements',
  },
  reviewApprovals_one: 'Examiner {{count}} paiement',
  reviewApprovals_other: 'Examiner {{count}} paiements',
  widgets: {
    balances: 'Soldes',
    invoices: 'Factures à payer',
    discounts: 'Remises de l’année',
    approvals: 'Validations en attente',
  },
  moreAccounts_one: '{{count}} autre compte',
  moreAccounts_other: '{{count}} autres comptes',
  overdueCount: '{{invoiceCount}} en retard',
  queriedCount: '{{invoiceCount}} en litige',
  unusedCredit: '{{amount}} d’avoir disponible',
  missedAmount: '{{amount}} manqués',
  noOpenInvoices: 'Rien à payer',
  noDiscounts: 'Aucune cette année',
  noApprovals: 'Rien en attente',
  pendingCount_one: '{{count}} paiement',
  pendingCount_other: '{{count}} paiements',
  decidableCount: '{{paymentCount}} à valider par vous',
  saved: 'Économisé',
};
