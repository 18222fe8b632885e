import { useOrderTemplate, type OrderTemplate } from '@bank/client/payments';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PendingScreen } from '../../ui';

interface TemplateLoaderProps {
  title: string;
  children: (template: OrderTemplate | null) => ReactNode;
}

/** Mounts a form once the payment in the route's `paymentId`, if there is one, has loaded. */
export function TemplateLoader({ title, children }: TemplateLoaderProps) {
  const { paymentId } = useLocalSearchParams<{ paymentId?: string }>();
  const { query, template } = useOrderTemplate(paymentId);
  if (!paymentId || query.data) return children(template);
  return <PendingScreen title={title} query={query} />;
}
