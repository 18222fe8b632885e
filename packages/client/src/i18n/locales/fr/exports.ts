import type { Translation } from '../../translation';
import type { exportTexts as english } from '../en/exports';

export const exportTexts: Translation<typeof english> = {
  content: 'Contenu',
  format: 'Format',
  export: 'Exporter en {{fileType}}',
  accountRequired: 'Choisissez un compte',
  datasets: {
    statement: 'Relevé de compte',
    invoices: 'Factures',
    payments: 'Paiements',
    discounts: 'Remises',
  },
  formats: {
    pdf: {
      label: 'PDF',
      description: 'À lire, imprimer ou archiver',
    },
    csv: {
      label: 'CSV',
      description: 'Pour un tableur',
    },
    camt053: {
      label: 'camt.053',
      description: 'Pour un logiciel comptable',
    },
  },
};
