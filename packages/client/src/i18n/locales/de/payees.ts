import type { Translation } from '../../translation';
import type { payees as english } from '../en/payees';

export const payees: Translation<typeof english> = {
  add: 'Empfänger hinzufügen',
  edit: 'Empfänger bearbeiten',
  payPayee: 'An {{name}} zahlen',
  search: 'Name oder Konto suchen',
  empty: 'Noch keine Empfänger',
  emptyHint: 'Fügen Sie Personen und Firmen hinzu, an die Sie zahlen. Lieferantenrechnungen brauchen keinen Empfänger.',
  noMatches: 'Kein Empfänger passt zur Suche',
  saved: 'Empfänger gespeichert',
  delete: 'Empfänger löschen',
  deleteQuestion: '{{name}} löschen?',
  deleteMessage: 'Bisherige Zahlungen bleiben unverändert.',
  deleted: 'Empfänger gelöscht',
  incomplete: 'Zum Speichern bitte prüfen: {{fields}}',
  optionalField: '{{label}} (optional)',
  nameHint: 'Wie bei der Bank des Empfängers hinterlegt',
  accountKind: 'Kontoart',
  accountKinds: {
    iban: 'Mit IBAN',
    accountNumber: 'Ohne IBAN',
  },
  fields: {
    name: 'Name',
    iban: 'IBAN',
    accountNumber: 'Kontonummer',
    bic: 'BIC/SWIFT',
    clearingCode: 'Bankleitzahl',
    town: 'Ort',
    country: 'Land',
    currency: 'Währung',
  },
  clearingSystems: {
    USABA: 'Routing-Nummer',
    AUBSB: 'BSB',
    CACPA: 'Transit- und Institutsnummer',
    INFSC: 'IFSC',
  },
};
