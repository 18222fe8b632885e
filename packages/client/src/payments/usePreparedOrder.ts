import { useState } from 'react';
import * as v from 'valibot';
import { useDiscardOnLeave } from '../forms';
import { useUserStorage } from '../session';
import { orderSchema, type Order } from './order';

// A form passes its order to Review through storage, because a run does not fit in a URL.
const STORAGE_KEY = 'preparedOrder';

export function usePrepareOrder(): (order: Order) => void {
  const { drafts } = useUserStorage();
  return (order) => void drafts.setItem(STORAGE_KEY, order).catch(() => undefined);
}

/** Returns the order that was prepared under `orderId` when the screen mounted, or null. */
export function usePreparedOrder(orderId: string | undefined): Order | null {
  const { drafts } = useUserStorage();
  const [stored] = useState(() => v.safeParse(orderSchema, drafts.getItem(STORAGE_KEY)));
  useDiscardOnLeave(STORAGE_KEY);
  return stored.success && stored.output.orderId === orderId ? stored.output : null;
}
