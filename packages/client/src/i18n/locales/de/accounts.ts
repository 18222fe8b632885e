import type { Translation } from '../../translation';
import type { accounts as english } from '../en/accounts';

export const accounts: Translation<typeof english> = {
  account: 'Konto',
  available: 'Verfügbar',
  availableAmount: '{{amount}} verfügbar',
  booked: 'Gebucht',
  held: 'Für Zahlungen vorgemerkt',
  iban: 'IBAN',
  currency: 'Währung',
  statement: 'Kontoauszug abrufen',
  transactions: 'Umsätze',
  empty: {
    title: 'Noch keine Konten',
    message: 'Bitten Sie Ihre Bank, ein Konto für Ihr Unternehmen zu eröffnen.',
  },
  noTransactions: {
    title: 'Noch keine Umsätze',
    message: 'Ein- und Ausgänge dieses Kontos erscheinen hier.',
  },
  kinds: {
    opening_balance: 'Anfangssaldo',
    payment: 'Zahlung',
    fee: 'Gebühr',
    adjustment: 'Korrektur',
    return: 'Rücküberweisung',
    transfer: 'Überweisung',
    charge: 'Bankentgelt',
  },
};
