import { useEffect } from 'react';
import { useClient, useUserStorage } from '../session';

/** Removes `storageKey` when the user leaves the screen, but not when the end of the session unmounts it. */
export function useDiscardOnLeave(storageKey: string): void {
  const { store } = useClient();
  const { drafts } = useUserStorage();
  useEffect(() => {
    const { epoch } = store.getState();
    return () => {
      if (store.getState().epoch === epoch) drafts.removeItem(storageKey).catch(() => undefined);
    };
  }, [store, drafts, storageKey]);
}
