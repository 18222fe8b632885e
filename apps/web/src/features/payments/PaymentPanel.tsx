import { useAccounts } from '@bank/client/accounts';
import { describePayment, usePayment } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import type { PaymentDetail } from '@bank/contract';
import { NoticeList } from '../../ui/Feedback';
import { Section } from '../../ui/Layout';
import { SidePanel } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';
import { ListCard, ListRow } from '../../ui/Rows';
import { Chip, Text } from '../../ui/Text';
import { OrderDetails, OrderTotal } from './OrderDetails';
import { PaymentActions } from './PaymentActions';

export function PaymentPanel({ paymentId, onClose }: { paymentId: string; onClose: () => void }) {
  const presentation = usePresentation();
  const { t } = presentation;
  const query = usePayment(paymentId);
  const accounts = useAccounts().data;

  function renderPayment(payment: PaymentDetail) {
    const sourceAccount = accounts?.find(({ id }) => id === payment.sourceAccountId);
    const description = describePayment(payment, sourceAccount, presentation);
    return (
      <>
        <OrderTotal order={description}>
          <Chip {...description.status} />
        </OrderTotal>
        <NoticeList notices={description.notices} />
        <PaymentActions payment={payment} />
        <OrderDetails order={description} headingLevel={3} />
        <Section headingLevel={3} title={t('payments.detail.history')}>
          <ListCard>
            {description.history.map(({ title, caption, note }, index) => (
              <ListRow key={index} title={title} subtitle={caption} footer={note && <Text isMultiline>{note}</Text>} />
            ))}
          </ListCard>
        </Section>
      </>
    );
  }

  return (
    <SidePanel title={t('payments.detail.title')} onClose={onClose}>
      <QueryState query={query}>{renderPayment}</QueryState>
    </SidePanel>
  );
}
