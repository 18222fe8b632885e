import { useRef } from 'react';
import { useCreateId } from '../session';

/** A retry of the same content reuses its id. Edited content gets a new one, or the server would drop the edit. */
export function useIdempotencyKey() {
  const createId = useCreateId();
  const lastAttempt = useRef<{ json: string; id: string } | null>(null);
  return {
    getKey: (content: unknown): string => {
      const json = JSON.stringify(content);
      if (lastAttempt.current?.json !== json) lastAttempt.current = { json, id: createId() };
      return lastAttempt.current.id;
    },
    resetKey: () => {
      lastAttempt.current = null;
    },
  };
}
