import type { Translation } from '../../translation';
import type { ui as english } from '../en/ui';

export const ui: Translation<typeof english> = {
  choose: 'Auswählen',
  clear: 'Leeren',
  noMatches: 'Keine Treffer',
  showCharacters: 'Zeichen anzeigen',
  hideCharacters: 'Zeichen verbergen',
  previousYear: 'Vorheriges Jahr',
  previousMonth: 'Vorheriger Monat',
  nextMonth: 'Nächster Monat',
  nextYear: 'Nächstes Jahr',
  offline: 'Offline',
  offlineAsOf: 'Offline · Stand {{time}}',
  loadFailed: 'Laden fehlgeschlagen',
  notCached: {
    title: 'Offline nicht verfügbar',
    message: 'Die Daten werden geladen, sobald Sie wieder online sind.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Änderungen sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  period: {
    label: 'Zeitraum',
    this_month: 'Dieser Monat',
    last_month: 'Letzter Monat',
    this_year: 'Dieses Jahr',
    custom: 'Von–bis',
    from: 'Von',
    to: 'Bis',
  },
};
