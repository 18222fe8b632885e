import { useTranslation } from '@bank/client/i18n';
import { useSelectionSummary, type InvoiceSelection } from '@bank/client/invoices';
import { usePaymentBlock } from '@bank/client/payments';
import { Button, DisabledReason, LinkButton } from '../../ui/Button';
import { Inline } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import styles from './SelectionBar.module.css';

export function SelectionBar({ selection, hasRows }: { selection: InvoiceSelection; hasRows: boolean }) {
  const { t } = useTranslation();
  const summary = useSelectionSummary(selection);
  const blockReason = usePaymentBlock();
  if (!summary && !hasRows) return null;
  return (
    <div className={styles.bar}>
      {!summary && (
        <ul className={styles.shortcuts}>
          {(['move', 'select', 'range', 'open'] as const).map((name) => (
            <li key={name}>
              <kbd>{t(`desktop.shortcuts.${name}.key`)}</kbd>
              {t(`desktop.shortcuts.${name}.action`)}
            </li>
          ))}
        </ul>
      )}
      <div role="status">
        <Text as="p" variant="heading">
          {summary?.label}
        </Text>
        <Text as="p" variant="caption" tone="positive">
          {summary?.discountLabel}
        </Text>
      </div>
      {summary && (
        <Inline>
          <DisabledReason reason={blockReason} />
          <Button variant="plain" onClick={selection.clearSelection}>
            {t('invoices.selection.clear')}
          </Button>
          <LinkButton
            href={`/pay/invoices?ids=${summary.invoiceIds.join()}`}
            variant="primary"
            isDisabled={blockReason !== null}
          >
            {t('invoices.selection.pay')}
          </LinkButton>
        </Inline>
      )}
    </div>
  );
}
