import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../api';
import { useToday } from '../session';
import { toOrderTemplate, type Order } from './order';
import { usePayment } from './usePayments';

/** The result is never cached or refreshed in the background, so the figures cannot change while the user reads them. */
export function useOrderReview(order: Order | null) {
  return useQuery(
    useApi().payments.reviewOrder.queryOptions({
      input: order ?? skipToken,
      gcTime: 0,
      staleTime: Infinity,
      meta: { isLive: false, isPersisted: false },
    }),
  );
}

/**
 * Loads a draft, or a payment to start again. `template` fills a form; `draft` is set only while
 * the payment is a draft.
 */
export function useOrderTemplate(paymentId: string | undefined) {
  const query = usePayment(paymentId);
  const today = useToday();
  const { template, draft } = useMemo(() => {
    const template = query.data ? toOrderTemplate(query.data, today) : null;
    return {
      template,
      draft: template?.orderId ? { orderId: template.orderId, instruction: template.instruction } : null,
    };
  }, [query.data, today]);
  return { query, template, draft };
}
