import type { Translation } from '../../translation';
import type { queries as english } from '../en/queries';

export const queries: Translation<typeof english> = {
  history: 'Historique des réclamations',
  reasons: {
    price: 'Prix',
    quantity: 'Quantité',
    not_received: 'Non reçu',
    other: 'Autre',
  },
  statuses: {
    open: 'En attente',
    answered: 'Réponse reçue',
    closed: 'Clôturée',
  },
  form: {
    title: 'Contester {{number}}',
    reason: 'Motif',
    reasonRequired: 'Choisissez un motif',
    line: 'Ligne de facture (facultatif)',
    wholeInvoice: 'Toute la facture',
    message: 'Message',
    explanation: 'La facture ne pourra être payée qu’après la réponse du fournisseur ou la clôture de la réclamation.',
    tooShort_one: 'Saisissez un message',
    tooShort_other: 'Saisissez au moins {{count}} caractères',
    tooLong: 'Utilisez au plus {{maxLength}} caractères',
    priceIncreaseMessage:
      'Le prix unitaire de cette ligne est de {{price}}, soit {{percent}} de plus que les {{previousPrice}} de la facture {{number}}. Merci d’expliquer cette hausse ou d’émettre un avoir pour la différence.',
    send: 'Envoyer la réclamation',
    sent: 'Réclamation envoyée',
  },
  conflict: {
    title: 'Annuler d’abord le paiement ?',
    message:
      'Cette facture fait partie d’un paiement qui n’a pas encore été envoyé. Vous pourrez la contester une fois ce paiement annulé.',
    scope_one: 'Le paiement de {{amount}} ne couvre que cette facture.',
    scope_other: 'Le paiement de {{amount}} couvre {{count}} factures, qui resteront toutes impayées.',
    confirm: 'Annuler le paiement et envoyer',
    keep: 'Conserver le paiement',
  },
  thread: {
    line: 'Ligne {{number}} : {{description}}',
    reply: 'Répondre',
    continueReply: 'Reprendre la réponse',
    replyLabel: 'Votre réponse',
    replyHint: 'Le paiement est suspendu jusqu’à la réponse.',
    sendReply: 'Envoyer la réponse',
    replySent: 'Réponse envoyée',
    close: 'Clôturer',
    closeTitle: 'Clôturer cette réclamation ?',
    closeMessage: 'Elle ne bloquera plus le paiement, et ni vous ni le fournisseur ne pourrez y répondre.',
    closed: 'Réclamation clôturée',
  },
  credits: {
    credit_note: 'Avoir {{number}}',
    applied_credit: 'Avoir imputé de {{number}}',
  },
};
