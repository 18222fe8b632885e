import type { Account, PaymentDetail, PaymentSummary } from '@bank/contract';
import { sumMoney } from '@bank/domain';
import type { Tone, TonedLabel } from '../design';
import { compactItems, type DetailItem, type NoticeContent, type Presentation } from '../presentation';
import type { OrderDescription } from './describeReview';
import { describeCharges, describeTerms, formatRate } from './describeTerms';
import { getOrderState, getPaymentState, type OrderState } from './paymentState';

const tonesByState: Record<OrderState, Tone> = {
  draft: 'neutral',
  pending_approval: 'warning',
  scheduled: 'neutral',
  processing: 'neutral',
  executed: 'positive',
  partly_executed: 'warning',
  rejected: 'danger',
  failed: 'danger',
  returned: 'danger',
  cancelled: 'neutral',
};

function describeState({ t }: Presentation, state: OrderState): TonedLabel {
  return { label: t(`payments.states.${state}`), tone: tonesByState[state] };
}

export function describePaymentStatus(presentation: Presentation, payment: PaymentSummary): TonedLabel {
  return describeState(presentation, getPaymentState(payment));
}

/** Returns what the payment is for, in one short line. */
export function describePurpose({ t }: Presentation, { invoiceCount, reference, type }: PaymentSummary): string {
  if (invoiceCount > 1 || (invoiceCount === 1 && reference === '')) return t('invoices.count', { count: invoiceCount });
  return reference || t(`payments.types.${type}`);
}

function explainState(
  { t, format }: Presentation,
  state: OrderState,
  { executionDate, failure }: Pick<PaymentSummary, 'executionDate' | 'failure'>,
): NoticeContent {
  const explanation = t(`payments.stateDescriptions.${state}`, { date: format.formatDate(executionDate) });
  return {
    tone: tonesByState[state],
    title: failure ? t(`payments.failures.${failure.code}`) : undefined,
    message: compactItems([explanation, failure?.detail]).join('\n'),
  };
}

/** Describes the live result of an order. Returns null for an order without payments. */
export function describeOrderResult(presentation: Presentation, payments: readonly PaymentSummary[]) {
  const { t, format } = presentation;
  const [firstPayment] = payments;
  if (!firstPayment) return null;
  const { destination, executionDate, amount } = firstPayment;
  const state = getOrderState(payments);
  const status = describeState(presentation, state);
  const failure = payments.find((payment) => getPaymentState(payment) === state)?.failure ?? null;
  const executedPayments = payments.filter((payment) => getPaymentState(payment) === 'executed');
  const earnedDiscount = sumMoney(
    executedPayments.map(({ discount }) => discount),
    amount.currency,
  );
  return {
    state,
    title: state === 'pending_approval' ? t('payments.result.sentForApproval') : status.label,
    tone: status.tone,
    explanation: explainState(presentation, state, { executionDate, failure }),
    recipientName: destination.name,
    total: sumMoney(
      payments.map((payment) => payment.amount),
      amount.currency,
    ),
    saving:
      earnedDiscount.minorUnits > 0
        ? ({
            label: t('payments.result.saved', { amount: format.formatMoney(earnedDiscount) }),
            tone: 'positive',
          } as const)
        : null,
    isCancellable: payments.every(({ isCancellable }) => isCancellable),
  };
}

/** Adds the cause of a rejection or an automatic cancellation, which only the history holds. */
function explainPayment(presentation: Presentation, payment: PaymentDetail): NoticeContent {
  const { t } = presentation;
  const notice = explainState(presentation, getPaymentState(payment), payment);
  const event = payment.history.at(-1);
  if (event?.type === 'cancelled_by_invoice_change' || event?.type === 'recalculated') {
    return { ...notice, title: t(`payments.events.${event.type}`) };
  }
  if (event?.type !== 'rejected' || !event.note) return notice;
  return {
    ...notice,
    title: t('payments.detail.rejectionReason', { name: event.actorName ?? '', reason: event.note }),
  };
}

export interface PaymentDescription extends OrderDescription {
  status: TonedLabel;
  history: { title: string; caption: string; note: string | null }[];
}

export function describePayment(
  presentation: Presentation,
  payment: PaymentDetail,
  sourceAccount: Account | undefined,
): PaymentDescription {
  const { t, format } = presentation;
  const { amount, fee, debit, fxRate, approvedBy, processorRef } = payment;
  const state = getPaymentState(payment);
  const rateItem =
    fxRate === null
      ? null
      : {
          label: t(payment.isDebitEstimated ? 'payments.fields.indicativeRate' : 'payments.fields.finalRate'),
          value: formatRate(presentation, fxRate, fee.currency, amount.currency),
        };
  return {
    status: describeState(presentation, state),
    total: amount,
    recipientName: payment.destination.name,
    notices: state === 'executed' ? [] : [explainPayment(presentation, payment)],
    termItems: compactItems<DetailItem>([
      ...describeTerms(presentation, [payment], sourceAccount),
      { label: t('payments.fields.createdBy'), value: payment.createdBy.displayName },
      approvedBy && { label: t('payments.fields.approvedBy'), value: approvedBy.displayName },
      processorRef !== null && { label: t('payments.fields.processorRef'), value: processorRef },
    ]),
    chargeItems: debit && isDebitExpected(state) ? describeCharges(presentation, { ...payment, debit, rateItem }) : [],
    allocations: payment.allocations,
    history: payment.history.map(({ type, at, actorName, note }) => ({
      title: t(`payments.events.${type}`),
      caption: compactItems([format.formatDateTime(at), actorName]).join(' · '),
      note,
    })),
  };
}

function isDebitExpected(state: OrderState): boolean {
  return state !== 'rejected' && state !== 'failed' && state !== 'cancelled';
}
