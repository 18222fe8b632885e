import type { QueryClient } from '@tanstack/react-query';
import { createKeyValueStore, waitForDelay, type KeyValueStore, type StoredItems } from '../session';
import type { StorageAdapters } from './adapters';
import { eraseEncryptedFiles, openEncryptedFiles, type EncryptedFiles } from './encryptedFiles';
import { startQueryPersister } from './queryPersister';

/** Large files finish restoring behind the first screen. */
const MAX_RESTORE_WAIT_MS = 150;

function getCacheNamespace(userId: string): string {
  return `cache-${userId}`;
}

async function openKeyValueStore(files: EncryptedFiles): Promise<KeyValueStore> {
  const [items = {}] = await files.readRecords('items');
  return createKeyValueStore(items as StoredItems, (nextItems) => files.writeRecords('items', [nextItems]));
}

/** Restores the user's queries into `queryClient`, and persists them until `close` is called. */
export async function openUserCache(adapters: StorageAdapters, queryClient: QueryClient, userId: string) {
  const [cacheFiles, durableFiles] = await Promise.all([
    openEncryptedFiles(adapters, getCacheNamespace(userId)),
    openEncryptedFiles(adapters, `durable-${userId}`),
  ]);
  const [drafts, durable] = await Promise.all([openKeyValueStore(cacheFiles), openKeyValueStore(durableFiles)]);
  const persister = startQueryPersister(queryClient, cacheFiles);
  await Promise.race([persister.restoration, waitForDelay(MAX_RESTORE_WAIT_MS)]);

  return {
    userStorage: { drafts, durable },
    flushQueries: persister.writeDirtyFiles,
    async close(): Promise<void> {
      persister.stop();
      await Promise.all([cacheFiles.close(), durableFiles.close()]);
    },
  };
}

export type UserCache = Awaited<ReturnType<typeof openUserCache>>;

/** Erases queries and drafts. The durable store has its own key and stays. */
export function eraseUserCache(adapters: StorageAdapters, userId: string): Promise<void> {
  return eraseEncryptedFiles(adapters, getCacheNamespace(userId));
}
