import { useInvoicePdf } from '@bank/client/exports';
import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import type { InvoiceView } from '@bank/client/invoices';
import { usePaymentBlock } from '@bank/client/payments';
import type { InvoiceDetail } from '@bank/contract';
import { Download, MessageSquare } from 'lucide-react';
import { AmountText } from '../../ui/AmountText';
import { Button, DisabledReason, LinkButton } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { Chip, Text } from '../../ui/Text';

export function InvoiceHeader({
  invoice,
  view,
  onQuery,
}: {
  invoice: InvoiceDetail;
  view: InvoiceView;
  onQuery: () => void;
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const paymentBlock = usePaymentBlock();
  const { downloadPdf, isDownloading, blockReason } = useInvoicePdf(invoice.id);
  const payBlock = paymentBlock ?? (view.blockCode && getErrorMessage(view.blockCode));
  return (
    <Stack>
      <Stack gap={4}>
        <Text tone="neutral">{view.headline.label}</Text>
        <AmountText amount={view.headline.amount} variant="figure" />
        <Inline gap={4}>
          <Chip {...view.status} />
          {view.discount && <Chip {...view.discount} />}
          {view.priceIncreases && <Chip {...view.priceIncreases} />}
        </Inline>
      </Stack>
      <Stack gap={8}>
        <Inline>
          {view.isUnpaid && (
            <LinkButton href={`/pay/invoices?ids=${invoice.id}`} variant="primary" isDisabled={payBlock !== null}>
              {t('invoices.actions.pay')}
            </LinkButton>
          )}
          {view.canQuery && (
            <Button icon={MessageSquare} isDisabled={blockReason !== null} onClick={onQuery}>
              {t('invoices.actions.query')}
            </Button>
          )}
          <Button icon={Download} isPending={isDownloading} isDisabled={blockReason !== null} onClick={downloadPdf}>
            {t('desktop.downloadPdf')}
          </Button>
        </Inline>
        <DisabledReason reason={blockReason ?? (view.isUnpaid ? payBlock : null)} />
      </Stack>
    </Stack>
  );
}
