import type { describeOrderResult, OrderState } from '@bank/client/payments';
import {
  Ban,
  CalendarClock,
  Check,
  Clock,
  FilePen,
  ShieldCheck,
  TriangleAlert,
  Undo2,
  X,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/Feedback';

const ICONS: Record<OrderState, LucideIcon> = {
  draft: FilePen,
  pending_approval: ShieldCheck,
  scheduled: CalendarClock,
  processing: Clock,
  executed: Check,
  partly_executed: TriangleAlert,
  rejected: X,
  failed: X,
  returned: Undo2,
  cancelled: Ban,
};

export function OrderStatus({ result, action }: { result: ReturnType<typeof describeOrderResult>; action: ReactNode }) {
  if (!result) return null;
  const { state, tone, title, explanation } = result;
  const message = [explanation.title, explanation.message].filter(Boolean).join('\n');
  return <EmptyState icon={ICONS[state]} tone={tone} title={title} message={message} action={action} isCompact />;
}
