import type { Query, QueryClient } from '@tanstack/react-query';
import { findQueryProcedure } from '../api';
import { createThrottle } from '../session';
import type { EncryptedFiles } from './encryptedFiles';
import { restoreQueryRecords, toQueryRecords } from './queryRecords';

/** Increase when the shape of a response changes; files of other versions are deleted. */
const CACHE_VERSION = 2;
const FILE_PREFIX = 'queries.';
const VERSIONED_FILE_PREFIX = `${FILE_PREFIX}v${CACHE_VERSION}.`;
const WRITE_INTERVAL_MS = 500;
const UNCACHED_PROCEDURE_PATTERN = /^(auth|changes|exports|qrCodes)\./;

function findFileName({ queryKey, meta, state }: Query): string | null {
  const procedure = findQueryProcedure(queryKey);
  if (!procedure?.isRead || UNCACHED_PROCEDURE_PATTERN.test(procedure.name)) return null;
  return meta?.isPersisted === false || !state.data ? null : VERSIONED_FILE_PREFIX + procedure.name;
}

/** Keeps one file per procedure, so that a change rewrites little and the small files of Home are restored first. */
export function startQueryPersister(queryClient: QueryClient, files: EncryptedFiles) {
  const queryCache = queryClient.getQueryCache();
  const dirtyFileNames = new Set<string>();
  const writeThrottle = createThrottle(writeDirtyFiles, WRITE_INTERVAL_MS);
  let status: 'restoring' | 'active' | 'stopped' = 'restoring';
  let isApplyingRecords = false;

  function writeDirtyFiles(): void {
    // A write during the restore would drop the queries that are not in memory yet.
    if (status !== 'active' || dirtyFileNames.size === 0) return;
    const recordsByFileName = new Map([...dirtyFileNames].map((fileName) => [fileName, [] as object[]]));
    dirtyFileNames.clear();
    for (const query of queryCache.getAll()) {
      recordsByFileName.get(findFileName(query) ?? '')?.push(...toQueryRecords(query));
    }
    for (const [fileName, records] of recordsByFileName) {
      files.writeRecords(fileName, records).catch(() => dirtyFileNames.add(fileName));
    }
  }

  async function restoreFile(fileName: string): Promise<void> {
    if (!fileName.startsWith(VERSIONED_FILE_PREFIX)) return files.writeRecords(fileName, []);
    const records = await files.readRecords(fileName);
    if (status === 'stopped') return;
    isApplyingRecords = true;
    try {
      restoreQueryRecords(queryClient, records);
    } finally {
      isApplyingRecords = false;
    }
  }

  async function restoreFiles(): Promise<void> {
    const fileNames = await files.listNames().catch(() => []);
    await Promise.allSettled(fileNames.filter((fileName) => fileName.startsWith(FILE_PREFIX)).map(restoreFile));
    if (status === 'restoring') status = 'active';
    writeDirtyFiles();
  }

  const unsubscribe = queryCache.subscribe((event) => {
    const hasChanged = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    const fileName = hasChanged && !isApplyingRecords ? findFileName(event.query as Query) : null;
    if (fileName === null) return;
    dirtyFileNames.add(fileName);
    writeThrottle.requestRun();
  });

  return {
    restoration: restoreFiles(),
    writeDirtyFiles,
    stop(): void {
      writeDirtyFiles();
      status = 'stopped';
      writeThrottle.cancelRun();
      unsubscribe();
    },
  };
}
