import type { Translation } from '../../translation';
import type { accounts as english } from '../en/accounts';

export const accounts: Translation<typeof english> = {
  account: 'Compte',
  available: 'Disponible',
  availableAmount: '{{amount}} disponibles',
  booked: 'Comptabilisé',
  held: 'Réservé aux paiements',
  iban: 'IBAN',
  currency: 'Devise',
  statement: 'Obtenir un relevé',
  transactions: 'Opérations',
  empty: {
    title: 'Aucun compte pour l’instant',
    message: 'Demandez à votre banque d’ouvrir un compte pour votre entreprise.',
  },
  noTransactions: {
    title: 'Aucune opération pour l’instant',
    message: 'Les entrées et sorties de ce compte apparaîtront ici.',
  },
  kinds: {
    opening_balance: 'Solde initial',
    payment: 'Paiement',
    fee: 'Frais',
    adjustment: 'Ajustement',
    return: 'Paiement retourné',
    transfer: 'Virement',
    charge: 'Frais bancaires',
  },
};
