import type { Translation } from '../../translation';
import type { approvals as english } from '../en/approvals';

export const approvals: Translation<typeof english> = {
  detailTitle: 'Freigabe',
  empty: 'Nichts freizugeben',
  emptyHint: 'Zahlungen, die eine zweite Person freigeben muss, erscheinen hier.',
  approve: 'Freigeben',
  approveAmount: '{{amount}} freigeben',
  signPrompt: '{{amount}} an {{name}} freigeben',
  openApproval: 'Freigeben oder ablehnen',
  reject: 'Ablehnen',
  rejectQuestion: 'Diese Zahlung ablehnen?',
  rejectConfirm: 'Zahlung ablehnen',
  scan: 'Zum Freigeben scannen',
  rejectReason: 'Grund (optional)',
  rejectReasonHint: '{{name}} sieht diesen Text',
  rejected: 'Zahlung abgelehnt',
  createdBy: 'Von {{name}}',
  scheduledFor: 'zum {{date}}',
  approverOnly: 'Wartet auf Freigabe',
  discountAtRisk: 'Bis {{date}} freigeben, um {{amount}} Skonto zu behalten',
  totalChangedTitle: 'Ein Skonto ist abgelaufen',
  totalChanged: 'Die Summe betrug {{submittedTotal}} und beträgt jetzt {{total}}.',
  accountFlags: {
    new: 'Erste Zahlung auf dieses Konto',
    changed: 'Das Konto dieses Empfängers hat sich geändert',
  },
  accountFlagHint: 'Rufen Sie den Empfänger im Zweifel unter einer Ihnen bekannten Nummer an.',
};
