import type { Translation } from '../../translation';
import type { desktop as english } from '../en/desktop';

export const desktop: Translation<typeof english> = {
  navigation: {
    label: 'Hauptmenü',
    skip: 'Zum Inhalt springen',
  },
  signIn: {
    documentTitle: 'Anmelden',
    title: 'Mit dem Telefon anmelden',
    steps: {
      open: 'Öffnen Sie die App Corporate Bank auf Ihrem Telefon.',
      scan: 'Tippen Sie auf „{{scan}}“. Schon angemeldet? Tippen Sie unter Start auf das QR-Symbol.',
      confirm: 'Richten Sie die Kamera auf diesen Code und tippen Sie auf „{{confirm}}“.',
    },
    firstTime:
      'Zum ersten Mal hier? Melden Sie sich zuerst mit Benutzername und Passwort in der App an. So wird Ihr Telefon verknüpft.',
    endReasons: {
      signed_out: 'Sie haben sich abgemeldet.',
      expired:
        'Wir haben Sie nach {{minutes}} Minuten ohne Aktivität abgemeldet. Nach der Anmeldung geht es an derselben Stelle weiter.',
      revoked: 'Diese Sitzung wurde auf einem anderen Gerät oder von der Bank beendet.',
    },
  },
  qr: {
    imageLabel: 'QR-Code',
    typeCode: 'Oder diesen Code in der App eingeben',
    validFor: 'Gültig: {{time}}',
    titles: {
      scanned: 'Code gescannt',
      approved: 'Bestätigt',
      rejected: 'Am Telefon abgelehnt',
      expired: 'Code abgelaufen',
      error: 'Kein Code verfügbar',
    },
    hints: {
      scanned: 'Es geht am Telefon weiter. Diese Seite aktualisiert sich von selbst.',
      approved: 'Einen Moment …',
      rejected: 'Aktualisieren Sie, um es mit einem neuen Code zu versuchen.',
      expired: 'Aktualisieren Sie, um einen neuen zu erhalten.',
    },
  },
  signing: {
    next: 'Gesendet wird erst, wenn Sie am Telefon bestätigen.',
    title: 'Am Telefon bestätigen',
    instruction: 'Scannen Sie diesen Code in der App unter Start. Bis zur Bestätigung bleibt die Zahlung ein Entwurf.',
    blocked: 'Als Entwurf gespeichert, Senden noch nicht möglich',
  },
  approvals: {
    intro:
      'Öffnen Sie eine Zahlung, um ihren QR-Code zu sehen. Wer freigeben darf, scannt ihn und entscheidet am Telefon.',
    title: 'Zum Entscheiden scannen',
    ownInstruction: 'Scannen Sie diesen Code in der App unter Start.',
    otherInstruction:
      'Zeigen Sie diesen Code einer Person, die freigeben darf. Sie findet die Zahlung auch in ihrer App unter Freigaben.',
    showCode: 'Freigabecode anzeigen',
    next: 'Nächste Freigabe',
  },
  phoneOnly: {
    cancel: 'Zum Stornieren öffnen Sie die Zahlung in der App unter Zahlungen.',
    credit: 'Zum Verrechnen öffnen Sie diese Rechnung in der App.',
    payees:
      'Zu Ihrer Sicherheit werden Empfänger in der App angelegt, geändert und gelöscht. Änderungen erscheinen hier sofort.',
    firstPayee:
      'Legen Sie einen Empfänger in der App an, er erscheint sofort hier. Lieferantenrechnungen brauchen keinen Empfänger.',
    addPayee: 'Neue Empfänger legen Sie in der App an.',
    security:
      'Passwort, verknüpfte Telefone und andere Sitzungen verwalten Sie in der App unter Einstellungen, Sicherheit.',
  },
  columns: {
    date: 'Datum',
    counterparty: 'Von oder an',
    recipient: 'Empfänger',
    source: 'Rechnung oder Beschreibung',
    reason: 'Grund',
    discount: 'Skonto',
    statusAndDiscount: 'Status und Skonto',
  },
  table: {
    selection: 'Auswahl',
    selectAll: 'Alle auswählen',
  },
  shortcuts: {
    move: {
      key: '↑ ↓',
      action: 'Bewegen',
    },
    select: {
      key: 'Leertaste',
      action: 'Auswählen',
    },
    range: {
      key: 'Umschalt',
      action: 'Bereich auswählen',
    },
    open: {
      key: 'Eingabe',
      action: 'Details',
    },
  },
  date: {
    incomplete: 'Geben Sie ein vollständiges Datum ein',
    tooEarly: 'Frühestens {{date}}',
    tooLate: 'Spätestens {{date}}',
  },
  states: {
    refreshFailed: 'Aktualisierung fehlgeschlagen',
    reloadHint: 'Prüfen Sie Ihre Verbindung und laden Sie die Seite neu.',
    reload: 'Neu laden',
  },
  settings: {
    widgetsHint: 'Was Start zeigt, hier und auf Ihrem Telefon.',
    profile: 'Ihr Zugang',
    signedInAs: 'Angemeldet als',
    roles: 'Rollen',
    approvalLimit: 'Limit ohne Freigabe',
  },
  downloadPdf: 'PDF laden',
  payPart: 'Teil zahlen',
  payInFull: 'Ganz zahlen',
};
