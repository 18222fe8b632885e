export const accounts = {
  account: 'Account',
  available: 'Available',
  availableAmount: '{{amount}} available',
  booked: 'Booked',
  held: 'Held for payments',
  iban: 'IBAN',
  currency: 'Currency',
  statement: 'Get a statement',
  transactions: 'Transactions',
  empty: {
    title: 'No accounts yet',
    message: 'Ask your bank to open an account for your business.',
  },
  noTransactions: {
    title: 'No transactions yet',
    message: 'Money in and out of this account appears here.',
  },
  kinds: {
    opening_balance: 'Opening balance',
    payment: 'Payment',
    fee: 'Fee',
    adjustment: 'Adjustment',
    return: 'Returned payment',
    transfer: 'Transfer',
    charge: 'Bank charge',
  },
} as const;
