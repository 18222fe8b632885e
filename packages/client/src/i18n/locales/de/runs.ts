import type { Translation } from '../../translation';
import type { runs as english } from '../en/runs';

export const runs: Translation<typeof english> = {
  title: 'Zahllauf',
  cashToKeep: 'Reserve',
  nextRunDate: 'Nächster Zahllauf',
  nextRunHint: 'Was bis dahin warten kann, bleibt offen',
  settingsSummary: 'Reserve {{amount}} · nächster Lauf {{date}}',
  available: 'Verfügbar',
  committed: 'Offen und terminiert',
  budget: 'Frei verwendbar',
  saves: 'Spart {{amount}}',
  selectedCount: '{{selected}} von {{total}} Rechnungen',
  unusedCredit:
    'Sie haben {{amount}} ungenutztes Guthaben. Öffnen Sie eine Rechnung, um es vor dem Bezahlen zu verrechnen.',
  overBudget: 'Diese Auswahl verbraucht {{amount}} Ihrer Reserve oder des Geldes für andere Zahlungen.',
  dueLeftOut_one: '{{count}} fällige Rechnung passt nicht in diesen Zahllauf.',
  dueLeftOut_other: '{{count}} fällige Rechnungen passen nicht in diesen Zahllauf.',
  resetSelection: 'Vorschlag übernehmen',
  selectInvoice: '{{number}} auswählen',
  empty: 'Nichts zu bezahlen',
  emptyHint: 'Neue Rechnungen erscheinen hier, sobald der Lieferant sie sendet.',
  reasons: {
    due: 'Fällig am {{dueDate}}, vor dem nächsten Lauf',
    overdue: 'Überfällig, war fällig am {{dueDate}}',
    discount: '{{discount}} Skonto bis {{until}}',
    due_over_budget: 'Fällig am {{dueDate}}, Geld reicht nicht',
    discount_over_budget: '{{discount}} Skonto, Geld reicht nicht',
    can_wait: 'Hat Zeit, fällig am {{dueDate}}',
    other_currency: 'Andere Währung',
    run_full: 'Zahllauf ist voll',
    INVOICE_QUERIED: 'In Klärung',
    INVOICE_PAID: 'Bezahlt',
    INVOICE_RESERVED: 'Zahlung läuft',
    INVOICE_COLLECTED: 'Wird eingezogen',
  },
};
