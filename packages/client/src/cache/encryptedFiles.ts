import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import type { StorageAdapters } from './adapters';
import { createRecordCipher } from './recordCipher';
import { createTaskQueue } from './taskQueue';

const KEY_BYTES = 32;

async function listNames({ fileStorage }: StorageAdapters, namespace: string): Promise<string[]> {
  const prefix = `${namespace}.`;
  const fileNames = await fileStorage.listFileNames();
  return fileNames.filter((fileName) => fileName.startsWith(prefix)).map((fileName) => fileName.slice(prefix.length));
}

async function getOrCreateKey({ secureStorage, getRandomBytes }: StorageAdapters, namespace: string) {
  const storedKey = await secureStorage.getItem(namespace);
  if (storedKey !== null) return hexToBytes(storedKey);
  const key = getRandomBytes(KEY_BYTES);
  await secureStorage.setItem(namespace, bytesToHex(key));
  return key;
}

/** Opens the files of `namespace`. They share one key, which stays in secure storage. */
export async function openEncryptedFiles(adapters: StorageAdapters, namespace: string) {
  const { fileStorage } = adapters;
  const cipher = createRecordCipher(await getOrCreateKey(adapters, namespace), adapters.getRandomBytes);
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  return {
    listNames: () => listNames(adapters, namespace),
    /** A file that is missing or fails authentication has no records. */
    async readRecords(name: string): Promise<object[]> {
      const content = await fileStorage.readFile(`${namespace}.${name}`);
      return content ? cipher.decryptRecords(content).catch(() => []) : [];
    },
    async writeRecords(name: string, records: object[]): Promise<void> {
      if (isClosed) throw new Error(`file ${name} was not written because its namespace is closed`);
      const fileName = `${namespace}.${name}`;
      await enqueueTask(async () => {
        if (records.length === 0) await fileStorage.deleteFile(fileName);
        else await fileStorage.writeFile(fileName, await cipher.encryptRecords(records));
      });
    },
    /** Refuses further writes, and resolves when the earlier ones have finished. */
    close(): Promise<void> {
      isClosed = true;
      return enqueueTask(() => Promise.resolve());
    },
  };
}

export type EncryptedFiles = Awaited<ReturnType<typeof openEncryptedFiles>>;

/** Removes the key first: without it, files left by an interruption are unreadable. */
export async function eraseEncryptedFiles(adapters: StorageAdapters, namespace: string): Promise<void> {
  await adapters.secureStorage.removeItem(namespace);
  const names = await listNames(adapters, namespace);
  await Promise.all(names.map((name) => adapters.fileStorage.deleteFile(`${namespace}.${name}`)));
}
