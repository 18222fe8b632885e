import type { InvoiceDetail } from '@bank/contract';
import { formatIban } from '@bank/domain';
import { compactItems, type NoticeContent, type Presentation } from '../presentation';

interface InvoiceNotice extends NoticeContent {
  /** Phone and desktop use the same paths. */
  link?: { label: string; path: `/invoices/${string}` | `/payments/${string}` };
}

export function listInvoiceNotices({ t }: Presentation, invoice: InvoiceDetail): InvoiceNotice[] {
  const { unknownAccount, supersededBy, supersedes, collectionMethod, reservedByPaymentId } = invoice;
  return compactItems<InvoiceNotice>([
    unknownAccount !== null && {
      tone: 'warning',
      title: t('invoices.notices.unknownAccountTitle'),
      message: t('invoices.notices.unknownAccount', { account: formatIban(unknownAccount.replace(/\s/g, '')) }),
    },
    invoice.withdrawal === 'voided' && { tone: 'neutral', message: t('invoices.notices.voided') },
    supersededBy && {
      tone: 'neutral',
      message: t('invoices.notices.superseded', { number: supersededBy.number }),
      link: { label: t('invoices.notices.openCorrection'), path: `/invoices/${supersededBy.id}` },
    },
    supersedes && {
      tone: 'neutral',
      message: t('invoices.notices.supersedes', { number: supersedes.number }),
      link: { label: t('invoices.notices.openOriginal'), path: `/invoices/${supersedes.id}` },
    },
    collectionMethod && { tone: 'neutral', message: t(`invoices.notices.${collectionMethod}`) },
    reservedByPaymentId !== null && {
      tone: 'neutral',
      message: t('invoices.notices.reserved'),
      link: { label: t('invoices.notices.openPayment'), path: `/payments/${reservedByPaymentId}` },
    },
  ]);
}
