import type { Translation } from '../../translation';
import type { payees as english } from '../en/payees';

export const payees: Translation<typeof english> = {
  add: 'Ajouter un bénéficiaire',
  edit: 'Modifier le bénéficiaire',
  payPayee: 'Payer {{name}}',
  search: 'Rechercher un nom ou un compte',
  empty: 'Aucun bénéficiaire pour l’instant',
  emptyHint: 'Ajoutez les personnes et entreprises que vous payez. Les factures du fournisseur n’en ont pas besoin.',
  noMatches: 'Aucun bénéficiaire ne correspond',
  saved: 'Bénéficiaire enregistré',
  delete: 'Supprimer le bénéficiaire',
  deleteQuestion: 'Supprimer {{name}}\u00a0?',
  deleteMessage: 'Les paiements passés restent inchangés.',
  deleted: 'Bénéficiaire supprimé',
  incomplete: 'Pour enregistrer, vérifiez\u00a0: {{fields}}',
  optionalField: '{{label}} (facultatif)',
  nameHint: 'Tel qu’il figure sur son compte bancaire',
  accountKind: 'Type de compte',
  accountKinds: {
    iban: 'Avec IBAN',
    accountNumber: 'Sans IBAN',
  },
  fields: {
    name: 'Nom',
    iban: 'IBAN',
    accountNumber: 'Numéro de compte',
    bic: 'BIC/SWIFT',
    clearingCode: 'Code banque',
    town: 'Ville',
    country: 'Pays',
    currency: 'Devise',
  },
  clearingSystems: {
    USABA: 'Numéro de routage',
    AUBSB: 'BSB',
    CACPA: 'Numéro de transit et d’institution',
    INFSC: 'IFSC',
  },
};
