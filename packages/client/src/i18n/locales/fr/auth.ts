import type { Translation } from '../../translation';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  signIn: 'Se connecter',
  welcome: 'Bienvenue',
  welcomeBack: 'Bonjour',
  intro: 'Accédez à votre compte professionnel.',
  username: 'Identifiant',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  usernameRequired: 'Saisissez votre identifiant',
  passwordRequired: 'Saisissez votre mot de passe',
  passwordHint: 'Au moins {{min}} caractères',
  passwordTooShort: 'Utilisez au moins {{min}} caractères',
  passwordTooLong: 'Utilisez au plus {{max}} caractères',
  signInAs: 'Se connecter en tant que {{username}}',
  useDeviceKey: 'Code ou biométrie',
  scanToSignIn: 'Se connecter par code QR',
  forgotPassword: 'Premier accès ou mot de passe oublié ?',
  unreachable: 'Service de connexion injoignable, réessayez',
  rooted: {
    title: 'Ce téléphone est rooté ou jailbreaké',
    message:
      'Les paiements, les validations, la modification des bénéficiaires et la connexion sur ordinateur sont bloqués.',
  },
  sms: {
    title: 'Associer ce téléphone',
    heading: 'Saisissez le code',
    sent: 'Nous avons envoyé un code à {{length}} chiffres au {{phone}}. Il est valable {{minutes}} minutes.',
    notSent: 'Le SMS n’a pas pu être envoyé au {{phone}}. Vous pourrez demander un nouveau code dans une minute.',
    code: 'Code SMS',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Nouveau code dans {{time}}',
    resent: 'Nouveau code envoyé',
    startAgain: 'Le délai est dépassé. Veuillez recommencer.',
  },
  setup: {
    title: 'Définir le mot de passe',
    intro:
      'Demandez un code à usage unique à la banque, puis confirmez par SMS. Vos autres téléphones et sessions sur ordinateur seront déconnectés.',
    code: 'Code à usage unique de la banque',
    codeRequired: 'Saisissez le code fourni par la banque',
    invalidCode: 'L’identifiant ou le code est incorrect, ou le code a expiré',
  },
};
