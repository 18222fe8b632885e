import type { Translation } from '../../translation';
import type { desktop as english } from '../en/desktop';

export const desktop: Translation<typeof english> = {
  navigation: {
    label: 'Menu principal',
    skip: 'Aller au contenu',
  },
  signIn: {
    documentTitle: 'Connexion',
    title: 'Connectez-vous avec votre téléphone',
    steps: {
      open: 'Ouvrez l’application Corporate Bank sur votre téléphone.',
      scan: 'Touchez « {{scan}} ». Session déjà ouverte ? Touchez le symbole QR sur l’accueil.',
      confirm: 'Visez ce code avec l’appareil photo, puis touchez « {{confirm}} ».',
    },
    firstTime:
      'Première visite ? Connectez-vous d’abord à l’application avec votre identifiant et votre mot de passe pour associer votre téléphone.',
    endReasons: {
      signed_out: 'Votre session est fermée.',
      expired:
        'Votre session a été fermée après {{minutes}} minutes d’inactivité. Reconnectez-vous pour reprendre où vous en étiez.',
      revoked: 'Cette session a été fermée depuis un autre appareil ou par la banque.',
    },
  },
  qr: {
    imageLabel: 'Code QR',
    typeCode: 'Ou saisissez ce code dans l’application',
    validFor: 'Valable {{time}}',
    titles: {
      scanned: 'Code scanné',
      approved: 'Confirmé',
      rejected: 'Refusé sur le téléphone',
      expired: 'Code expiré',
      error: 'Aucun code disponible',
    },
    hints: {
      scanned: 'Continuez sur le téléphone. Cette page se met à jour toute seule.',
      approved: 'Un instant…',
      rejected: 'Actualisez pour réessayer avec un nouveau code.',
      expired: 'Actualisez pour en obtenir un nouveau.',
    },
  },
  signing: {
    next: 'Rien n’est envoyé avant votre confirmation sur le téléphone.',
    title: 'Confirmez sur votre téléphone',
    instruction:
      'Scannez ce code depuis l’accueil de l’application. Le paiement reste un brouillon jusqu’à votre confirmation.',
    blocked: 'Brouillon enregistré, envoi impossible pour l’instant',
  },
  approvals: {
    intro: 'Ouvrez un paiement pour afficher son code QR. Un valideur le scanne, puis décide sur son téléphone.',
    title: 'Scanner pour valider ou refuser',
    ownInstruction: 'Scannez ce code depuis l’accueil de l’application.',
    otherInstruction: 'Montrez ce code à un valideur. Le paiement figure aussi dans son application, sous Validations.',
    showCode: 'Afficher le code de validation',
    next: 'Validation suivante',
  },
  phoneOnly: {
    cancel: 'Pour annuler le paiement, ouvrez-le dans l’application, sous Paiements.',
    credit: 'Pour l’utiliser, ouvrez cette facture dans l’application.',
    payees:
      'Pour votre sécurité, les bénéficiaires s’ajoutent, se modifient et se suppriment dans l’application. Les changements apparaissent ici aussitôt.',
    firstPayee:
      'Ajoutez un bénéficiaire dans l’application : il apparaît ici aussitôt. Les factures du fournisseur n’en ont pas besoin.',
    addPayee: 'Ajoutez les nouveaux bénéficiaires dans l’application.',
    security:
      'Gérez votre mot de passe, vos téléphones et vos autres sessions dans l’application, sous Réglages, Sécurité.',
  },
  columns: {
    date: 'Date',
    counterparty: 'Contrepartie',
    recipient: 'Destinataire',
    source: 'Facture ou description',
    reason: 'Motif',
    discount: 'Escompte',
    statusAndDiscount: 'Statut et escompte',
  },
  table: {
    selection: 'Sélection',
    selectAll: 'Tout sélectionner',
  },
  shortcuts: {
    move: {
      key: '↑ ↓',
      action: 'Parcourir',
    },
    select: {
      key: 'Espace',
      action: 'Sélectionner',
    },
    range: {
      key: 'Maj',
      action: 'Sélectionner une plage',
    },
    open: {
      key: 'Entrée',
      action: 'Détails',
    },
  },
  date: {
    incomplete: 'Saisissez une date complète',
    tooEarly: 'Au plus tôt le {{date}}',
    tooLate: 'Au plus tard le {{date}}',
  },
  states: {
    refreshFailed: 'Mise à jour impossible',
    reloadHint: 'Vérifiez votre connexion, puis rechargez la page.',
    reload: 'Recharger',
  },
  settings: {
    widgetsHint: 'Ce que l’accueil affiche, ici et sur votre téléphone.',
    profile: 'Votre accès',
    signedInAs: 'Session de',
    roles: 'Rôles',
    approvalLimit: 'Plafond sans validation',
  },
  downloadPdf: 'Télécharger le PDF',
  payPart: 'Payer une partie',
  payInFull: 'Tout payer',
};
