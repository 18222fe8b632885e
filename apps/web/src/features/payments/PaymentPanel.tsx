import { useTranslation } from '@bank/client/i18n';
import { usePayment, usePaymentDescription } from '@bank/client/payments';
import type { PaymentDetail } from '@bank/contract';
import { NoticeList } from '../../ui/Feedback';
import { Section } from '../../ui/Layout';
import { SidePanel } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';
import { ListCard, ListRow } from '../../ui/Rows';
import { Chip, Text } from '../../ui/Text';
import { OrderDetails, OrderTotal } from './OrderDetails';
import { PaymentActions } from './PaymentActions';

function PaymentContent({ payment }: { payment: PaymentDetail }) {
  const { t } = useTranslation();
  const description = usePaymentDescription(payment);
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

export function PaymentPanel({ paymentId, onClose }: { paymentId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const query = usePayment(paymentId);
  return (
    <SidePanel title={t('payments.detail.title')} onClose={onClose}>
      <QueryState query={query}>{(payment) => <PaymentContent payment={payment} />}</QueryState>
    </SidePanel>
  );
}
