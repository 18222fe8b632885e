import type { Translation } from '../../translation';
import type { scan as english } from '../en/scan';

export const scan: Translation<typeof english> = {
  title: 'Scanner un code QR',
  instruction: 'Visez le code affiché sur l’ordinateur pour vous connecter ou valider un paiement.',
  permission: {
    title: 'Accès à l’appareil photo requis',
    message: 'Autorisez l’appareil photo dans les réglages du téléphone ou saisissez le code ci-dessous.',
    openSettings: 'Ouvrir les réglages',
  },
  unavailable: {
    title: 'L’appareil photo est indisponible',
    message: 'Saisissez plutôt le code ci-dessous.',
  },
  code: 'Saisir le code',
  codeHint: 'Les {{length}} caractères sous le code QR',
  login: {
    title: 'Connexion sur ordinateur',
    question: 'Se connecter sur cet ordinateur ?',
    warning:
      'Confirmez uniquement si vous venez d’ouvrir vous-même la banque en ligne. La banque ne vous envoie jamais de code à scanner.',
    browser: 'Navigateur',
    requestedAt: 'Demande',
    user: 'Utilisateur',
    decline: 'Refuser',
  },
  signed_in: {
    title: 'Connecté sur l’ordinateur',
    message: 'Vous pouvez fermer cette session à tout moment dans Réglages, Sécurité.',
  },
  declined: {
    title: 'Connexion refusée',
    message: 'Cet ordinateur n’a pas accès à votre compte.',
  },
};
