import * as v from 'valibot';
import { useUserStorage } from '../session';
import { orderSchema, type Order } from './order';

const STORAGE_KEY = 'preparedOrder';

/** Passes an order from its form to Review without saving a draft. A run does not fit in a URL. */
export function usePreparedOrder() {
  const { drafts } = useUserStorage();
  return {
    storeOrder: (order: Order) => void drafts.setItem(STORAGE_KEY, order).catch(() => undefined),
    findOrder: (orderId: string | undefined): Order | null => {
      const stored = v.safeParse(orderSchema, drafts.getItem(STORAGE_KEY));
      return stored.success && stored.output.orderId === orderId ? stored.output : null;
    },
  };
}
