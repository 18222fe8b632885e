import type { TonedLabel } from '@bank/client/design';
import type { OrderDescription } from '@bank/client/payments';
import { DetailList, NoticeList } from '../../ui';
import { AllocationList } from './AllocationList';
import { OrderHeadline } from './OrderHeadline';

/** The body of Review, Approval Detail and Payment Detail. */
export function OrderSummary({ description }: { description: OrderDescription & { status?: TonedLabel } }) {
  return (
    <>
      <OrderHeadline {...description} />
      <NoticeList notices={description.notices} />
      <DetailList items={description.termItems} />
      <DetailList items={description.chargeItems} />
      <AllocationList allocations={description.allocations} />
    </>
  );
}
