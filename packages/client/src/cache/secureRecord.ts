import type { SecureStorage } from './adapters';
import { createTaskQueue } from './taskQueue';

/** One JSON value in secure storage. Operations are ordered, so that a slow write cannot undo a removal. */
export function createSecureRecord<Value>(secureStorage: SecureStorage, key: string) {
  const enqueueTask = createTaskQueue();
  return {
    readValue: () => enqueueTask(async () => JSON.parse((await secureStorage.getItem(key)) ?? 'null') as Value | null),
    writeValue: (value: Value) => enqueueTask(() => secureStorage.setItem(key, JSON.stringify(value))),
    removeValue: () => enqueueTask(() => secureStorage.removeItem(key)),
  };
}
