import type { Translation } from '../../translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  appName: 'Corporate Bank',
  cancel: 'Annuler',
  save: 'Enregistrer',
  done: 'Terminé',
  close: 'Fermer',
  back: 'Retour',
  confirm: 'Confirmer',
  continue: 'Continuer',
  retry: 'Réessayer',
  refresh: 'Actualiser',
  search: 'Rechercher',
  loading: 'Chargement',
  signOut: 'Se déconnecter',
  today: 'Aujourd’hui',
  sections: {
    home: 'Accueil',
    accounts: 'Comptes',
    invoices: 'Factures',
    payments: 'Paiements',
    approvals: 'Validations',
    payees: 'Bénéficiaires',
    discounts: 'Remises',
    exports: 'Exports',
    settings: 'Réglages',
  },
  notFound: {
    title: 'Cette page n’existe pas',
    message: 'Le lien est peut-être incomplet ou périmé.',
    action: 'Aller à l’accueil',
  },
  crash: {
    title: 'Cet écran n’a pas pu être affiché',
    message: 'Si vous étiez en train de payer, consultez Paiements avant de recommencer.',
  },
};
