import { useTranslation } from '@bank/client/i18n';
import { usePaymentBlock } from '@bank/client/payments';
import type { Payee } from '@bank/contract';
import { formatIban } from '@bank/domain';
import { DisabledReason, LinkButton } from '../../ui/Button';
import { Inline } from '../../ui/Layout';
import { SidePanel } from '../../ui/Page';
import { DetailCard } from '../../ui/Rows';

const FIELD_NAMES = ['iban', 'accountNumber', 'clearingCode', 'bic', 'town', 'country', 'currency'] as const;

export function PayeePanel({
  payee,
  countryName,
  onClose,
}: {
  payee: Payee;
  countryName: string | undefined;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const blockReason = usePaymentBlock();
  const values = { ...payee, iban: payee.iban && formatIban(payee.iban), country: countryName };
  const items = FIELD_NAMES.flatMap((name) => {
    const value = values[name];
    return value ? { label: t(`payees.fields.${name}`), value } : [];
  });
  return (
    <SidePanel title={payee.name} onClose={onClose}>
      <Inline>
        <LinkButton href={`/pay/transfer?payeeId=${payee.id}`} variant="primary" isDisabled={blockReason !== null}>
          {t('payments.newPayment')}
        </LinkButton>
        <DisabledReason reason={blockReason} />
      </Inline>
      <DetailCard items={items} />
    </SidePanel>
  );
}
