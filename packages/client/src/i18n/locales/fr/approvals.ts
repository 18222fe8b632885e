import type { Translation } from '../../translation';
import type { approvals as english } from '../en/approvals';

export const approvals: Translation<typeof english> = {
  detailTitle: 'Validation',
  empty: 'Rien à valider',
  emptyHint: 'Les paiements à valider par une seconde personne apparaissent ici.',
  approve: 'Valider',
  approveAmount: 'Valider {{amount}}',
  signPrompt: 'Valider {{amount}} pour {{name}}',
  openApproval: 'Valider ou refuser',
  reject: 'Refuser',
  rejectQuestion: 'Refuser ce paiement\u00a0?',
  rejectConfirm: 'Refuser le paiement',
  scan: 'Scanner pour valider',
  rejectReason: 'Motif (facultatif)',
  rejectReasonHint: '{{name}} verra ce message',
  rejected: 'Paiement refusé',
  createdBy: 'De {{name}}',
  scheduledFor: 'pour le {{date}}',
  approverOnly: 'En attente d’un valideur',
  discountAtRisk: 'Validez d’ici le {{date}} pour conserver {{amount}} d’escompte',
  totalChangedTitle: 'Un escompte a expiré',
  totalChanged: 'Le total était de {{submittedTotal}} et s’élève maintenant à {{total}}.',
  accountFlags: {
    new: 'Premier paiement vers ce compte',
    changed: 'Le compte de ce bénéficiaire a changé',
  },
  accountFlagHint: 'En cas de doute, appelez le bénéficiaire à un numéro que vous connaissez déjà.',
};
