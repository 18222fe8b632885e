import type { Translation } from '../../translation';
import type { queries as english } from '../en/queries';

export const queries: Translation<typeof english> = {
  history: 'Rückfragen und Gutschriften',
  reasons: {
    price: 'Preis',
    quantity: 'Menge',
    not_received: 'Nicht erhalten',
    other: 'Sonstiges',
  },
  statuses: {
    open: 'Antwort offen',
    answered: 'Beantwortet',
    closed: 'Geschlossen',
  },
  form: {
    title: 'Rückfrage zu {{number}}',
    reason: 'Grund',
    reasonRequired: 'Wählen Sie einen Grund',
    line: 'Position (optional)',
    wholeInvoice: 'Gesamte Rechnung',
    message: 'Nachricht',
    explanation:
      'Die Rechnung kann erst bezahlt werden, wenn der Lieferant antwortet oder die Rückfrage geschlossen wird.',
    tooShort_one: 'Schreiben Sie eine Nachricht',
    tooShort_other: 'Schreiben Sie mindestens {{count}} Zeichen',
    tooLong: 'Verwenden Sie höchstens {{maxLength}} Zeichen',
    priceIncreaseMessage:
      'Der Einzelpreis dieser Position beträgt {{price}} und liegt {{percent}} über den {{previousPrice}} aus Rechnung {{number}}. Bitte erläutern Sie die Erhöhung oder senden Sie eine Gutschrift über die Differenz.',
    send: 'Rückfrage senden',
    sent: 'Rückfrage gesendet',
  },
  conflict: {
    title: 'Zahlung zuerst stornieren?',
    message:
      'Diese Rechnung gehört zu einer Zahlung, die noch nicht gesendet wurde. Eine Rückfrage ist möglich, sobald die Zahlung storniert ist.',
    scope_one: 'Die Zahlung über {{amount}} umfasst nur diese Rechnung.',
    scope_other: 'Die Zahlung über {{amount}} umfasst {{count}} Rechnungen, die dann alle unbezahlt bleiben.',
    confirm: 'Stornieren und Rückfrage senden',
    keep: 'Zahlung beibehalten',
  },
  thread: {
    line: 'Position {{number}}: {{description}}',
    reply: 'Antworten',
    continueReply: 'Antwort fortsetzen',
    replyLabel: 'Ihre Antwort',
    replyHint: 'Die Zahlung ruht, bis der Lieferant antwortet.',
    sendReply: 'Antwort senden',
    replySent: 'Antwort gesendet',
    close: 'Rückfrage schließen',
    closeTitle: 'Rückfrage schließen?',
    closeMessage: 'Sie hält die Zahlung dann nicht mehr auf. Weder Sie noch der Lieferant können danach antworten.',
    closed: 'Rückfrage geschlossen',
  },
  credits: {
    credit_note: 'Gutschrift {{number}}',
    applied_credit: 'Guthaben aus {{number}}',
  },
};
