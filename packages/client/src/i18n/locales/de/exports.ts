import type { Translation } from '../../translation';
import type { exports as english } from '../en/exports';

export const exports: Translation<typeof english> = {
  content: 'Inhalt',
  format: 'Format',
  export: '{{fileType}} exportieren',
  accountRequired: 'Wählen Sie ein Konto',
  datasets: {
    statement: 'Kontoauszug',
    invoices: 'Rechnungen',
    payments: 'Zahlungen',
    discounts: 'Rabatte und Skonto',
  },
  formats: {
    pdf: {
      label: 'PDF',
      description: 'Zum Lesen, Drucken und Ablegen',
    },
    csv: {
      label: 'CSV',
      description: 'Für die Tabellenkalkulation',
    },
    camt053: {
      label: 'camt.053',
      description: 'Für die Buchhaltungssoftware',
    },
  },
};
