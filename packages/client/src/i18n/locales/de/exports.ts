import type { Translation } from '../../translation';
import type { exportTexts as english } from '../en/exports';

export const exportTexts: Translation<typeof english> = {
  content: 'Inhalt',
  format: 'Format',
  export: '{{fileType}} exportieren',
  accountRequired: 'Wählen Sie ein Konto',
  datasets: {
    statement: 'Kontoauszug',
    invoices: 'Rechnungen',
    payments: 'Zahlungen',
    discounts: 'Nachlässe',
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
