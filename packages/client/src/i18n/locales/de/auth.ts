import type { Translation } from '../../translation';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  signIn: 'Anmelden',
  welcome: 'Willkommen',
  welcomeBack: 'Willkommen zurück',
  intro: 'Hier geht es zu Ihrem Geschäftskonto.',
  username: 'Benutzername',
  password: 'Passwort',
  newPassword: 'Neues Passwort',
  usernameRequired: 'Geben Sie Ihren Benutzernamen ein',
  passwordRequired: 'Geben Sie Ihr Passwort ein',
  passwordHint: 'Mindestens {{min}} Zeichen',
  passwordTooShort: 'Verwenden Sie mindestens {{min}} Zeichen',
  passwordTooLong: 'Verwenden Sie höchstens {{max}} Zeichen',
  signInAs: 'Als {{username}} anmelden',
  useDeviceKey: 'PIN oder Biometrie nutzen',
  scanToSignIn: 'Per QR-Code anmelden',
  forgotPassword: 'Neu hier oder Passwort vergessen?',
  unreachable: 'Anmeldung nicht erreichbar, bitte erneut versuchen',
  rooted: {
    title: 'Dieses Telefon hat Root oder Jailbreak',
    message: 'Zahlungen, Freigaben, das Ändern von Empfängern und die Desktop-Anmeldung sind gesperrt.',
  },
  sms: {
    title: 'Telefon verknüpfen',
    heading: 'Code eingeben',
    sent: 'Wir haben einen {{length}}-stelligen Code an {{phone}} gesendet. Er gilt {{minutes}} Minuten.',
    notSent:
      'Die SMS an {{phone}} konnte nicht gesendet werden. Nach einer Minute können Sie einen neuen Code anfordern.',
    code: 'SMS-Code',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{time}}',
    resent: 'Neuer Code gesendet',
    startAgain: 'Das hat zu lange gedauert. Bitte beginnen Sie erneut.',
  },
  setup: {
    title: 'Passwort festlegen',
    intro:
      'Fordern Sie bei der Bank einen Einmalcode an. Danach bestätigen Sie per SMS. Ihre anderen Telefone und Desktop-Sitzungen werden abgemeldet.',
    code: 'Einmalcode der Bank',
    codeRequired: 'Geben Sie den Code der Bank ein',
    invalidCode: 'Benutzername oder Einmalcode ist falsch, oder der Code ist abgelaufen',
  },
};
