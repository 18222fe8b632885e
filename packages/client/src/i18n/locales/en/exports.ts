export const exportTexts = {
  content: 'What to export',
  format: 'Format',
  export: 'Export {{fileType}}',
  accountRequired: 'Choose an account',
  datasets: {
    statement: 'Account statement',
    invoices: 'Invoices',
    payments: 'Payments',
    discounts: 'Discounts',
  },
  formats: {
    pdf: {
      label: 'PDF',
      description: 'To read, print or file',
    },
    csv: {
      label: 'CSV',
      description: 'For a spreadsheet',
    },
    camt053: {
      label: 'camt.053',
      description: 'For accounting software',
    },
  },
} as const;
