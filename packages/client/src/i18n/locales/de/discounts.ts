import type { Translation } from '../../translation';
import type { discounts as english } from '../en/discounts';

export const discounts: Translation<typeof english> = {
  captured: 'Genutzt',
  missed: 'Verpasst',
  saved: 'In diesem Zeitraum gespart',
  savedInMonth: 'Im {{month}} gespart',
  chart: 'Nachlässe nach Monat',
  earlyPayment: 'Skontonutzung',
  capturedPercent: '{{percent}} genutzt',
  records: 'Einzelposten',
  reversed: 'storniert',
  types: {
    line: 'Positionsrabatt',
    early_payment: 'Skonto',
    volume: 'Mengenrabatt',
  },
  empty: {
    title: 'Keine Nachlässe in diesem Zeitraum',
    message: 'Zahlen Sie eine Rechnung innerhalb der Skontofrist oder wählen Sie einen anderen Zeitraum.',
  },
  deadline: {
    today: 'nur noch heute',
    tomorrow: 'bis morgen',
    weekday: 'bis {{weekday}}',
    date: 'bis {{date}}',
  },
  capturedShare: '{{percent}} des Skontos genutzt',
};
