import { EventEmitter, once } from 'node:events';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';

const CONNECTIONS_PER_SLOT = 3;

const slotsByPool = new WeakMap<Database, { businessIds: Set<string>; events: EventEmitter }>();

/**
 * Waits until an export may take a database connection, and returns the function that releases the slot.
 * Exports use at most a third of the pool, and each business one connection, so that payments never wait for them.
 */
export async function acquireExportSlot(
  { database, config }: Pick<Dependencies, 'database' | 'config'>,
  businessId: string,
  timeoutMs: number,
): Promise<() => void> {
  const slots = slotsByPool.get(database) ?? { businessIds: new Set(), events: new EventEmitter().setMaxListeners(0) };
  slotsByPool.set(database, slots);
  const { businessIds, events } = slots;
  const slotCount = Math.max(1, Math.floor(config.databasePoolSize / CONNECTIONS_PER_SLOT));
  const signal = AbortSignal.timeout(timeoutMs);
  while (businessIds.size >= slotCount || businessIds.has(businessId)) {
    await once(events, 'release', { signal }).catch(() => {
      throw new ApiError('TOO_MANY_REQUESTS', `no export slot became free within ${timeoutMs} ms`, {
        retryAfterSeconds: Math.ceil(timeoutMs / 1000),
      });
    });
  }
  businessIds.add(businessId);
  return () => {
    businessIds.delete(businessId);
    events.emit('release');
  };
}
