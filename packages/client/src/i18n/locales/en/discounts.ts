export const discounts = {
  captured: 'Captured',
  missed: 'Missed',
  saved: 'Saved in this period',
  savedInMonth: 'Saved in {{month}}',
  chart: 'Discounts by month',
  earlyPayment: 'Early-payment discounts',
  capturedPercent: '{{percent}} captured',
  records: 'Records',
  reversed: 'reversed',
  types: {
    line: 'Line discount',
    early_payment: 'Early payment',
    volume: 'Volume discount',
  },
  empty: {
    title: 'No discounts in this period',
    message: 'Pay an invoice before its discount ends, or choose another period.',
  },
  deadline: {
    today: 'ends today',
    tomorrow: 'ends tomorrow',
    weekday: 'ends {{weekday}}',
    date: 'ends {{date}}',
  },
  capturedShare: '{{percent}} of early-payment discounts captured',
} as const;
