import type { Translation } from '../../translation';
import type { runs as english } from '../en/runs';

export const runs: Translation<typeof english> = {
  title: 'Lot de paiements',
  cashToKeep: 'Trésorerie à garder',
  nextRunDate: 'Prochain lot',
  nextRunHint: 'Les factures qui peuvent attendre sont écartées',
  settingsSummary: 'Garder {{amount}} · prochain lot le {{date}}',
  committed: 'En attente et programmé',
  budget: 'Budget du lot',
  saves: 'Économie de {{amount}}',
  selectedCount: 'Factures : {{selected}} sur {{total}}',
  unusedCredit:
    'Vous disposez d’un avoir de {{amount}}. Imputez-le dans l’application sur votre téléphone avant de payer.',
  overBudget: 'Cette sélection utilise {{amount}} de la trésorerie à garder ou destinée à d’autres paiements.',
  dueLeftOut_one: '{{count}} facture à échéance ne tient pas dans ce lot.',
  dueLeftOut_other: '{{count}} factures à échéance ne tiennent pas dans ce lot.',
  resetSelection: 'Reprendre la suggestion',
  empty: 'Rien à payer',
  emptyHint: 'Les nouvelles factures apparaissent ici dès que le fournisseur les envoie.',
  reasons: {
    due: 'Due le {{dueDate}}, avant le prochain lot',
    overdue: 'En retard, due le {{dueDate}}',
    discount: '{{discount}} d’escompte jusqu’au {{until}}',
    due_over_budget: 'Due le {{dueDate}}, budget insuffisant',
    discount_over_budget: '{{discount}} d’escompte, budget insuffisant',
    can_wait: 'Peut attendre, due le {{dueDate}}',
    other_currency: 'En {{currency}}, à payer séparément',
    run_full: 'Lot complet',
    INVOICE_QUERIED: 'En litige',
    INVOICE_PAID: 'Payée',
    INVOICE_RESERVED: 'Paiement en cours',
    INVOICE_COLLECTED: 'Prélevée par le fournisseur',
  },
};
