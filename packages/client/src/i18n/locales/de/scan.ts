import type { Translation } from '../../translation';
import type { scan as english } from '../en/scan';

export const scan: Translation<typeof english> = {
  title: 'QR-Code scannen',
  instruction:
    'Richten Sie die Kamera auf den Code im Desktop-Banking, um sich anzumelden oder eine Zahlung freizugeben.',
  permission: {
    title: 'Kamerazugriff erforderlich',
    message: 'Erlauben Sie die Kamera in den Telefoneinstellungen oder geben Sie den Code unten ein.',
    openSettings: 'Einstellungen öffnen',
  },
  unavailable: {
    title: 'Die Kamera ist nicht verfügbar',
    message: 'Geben Sie den Code stattdessen unten ein.',
  },
  code: 'Code eingeben',
  codeHint: 'Die {{length}} Zeichen unter dem QR-Code',
  login: {
    title: 'Desktop-Anmeldung',
    question: 'Auf diesem Computer anmelden?',
    warning:
      'Bestätigen Sie nur, wenn Sie das Desktop-Banking gerade selbst geöffnet haben. Die Bank sendet Ihnen nie einen Code zum Scannen.',
    browser: 'Browser',
    requestedAt: 'Angefordert',
    user: 'Anmeldung als',
    decline: 'Ablehnen',
  },
  signed_in: {
    title: 'Am Desktop angemeldet',
    message: 'Sie können die Sitzung jederzeit unter Einstellungen, Sicherheit beenden.',
  },
  declined: {
    title: 'Anmeldung abgelehnt',
    message: 'Dieser Computer hat keinen Zugriff auf Ihr Konto.',
  },
};
