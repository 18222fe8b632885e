import type { Translation } from '../../translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  appName: 'Corporate Bank',
  cancel: 'Abbrechen',
  save: 'Speichern',
  done: 'Fertig',
  close: 'Schließen',
  back: 'Zurück',
  confirm: 'Bestätigen',
  continue: 'Weiter',
  retry: 'Erneut versuchen',
  refresh: 'Aktualisieren',
  search: 'Suchen',
  loading: 'Wird geladen',
  signOut: 'Abmelden',
  today: 'Heute',
  sections: {
    home: 'Start',
    accounts: 'Konten',
    invoices: 'Rechnungen',
    payments: 'Zahlungen',
    approvals: 'Freigaben',
    payees: 'Empfänger',
    discounts: 'Nachlässe',
    exports: 'Exporte',
    settings: 'Einstellungen',
  },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Der Link ist vielleicht unvollständig oder veraltet.',
    action: 'Zur Startseite',
  },
  crash: {
    title: 'Diese Ansicht konnte nicht angezeigt werden',
    message: 'Falls Sie gerade bezahlt haben, prüfen Sie vor einem neuen Versuch Ihre Zahlungen.',
  },
};
