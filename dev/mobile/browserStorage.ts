import type { FileStorage, SecureStorage } from '@bank/client/cache';

/** Stands in for the keychain. It protects nothing. */
export function createFakeSecureStorage(namespace: string): SecureStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(`${namespace}/${key}`)),
    setItem(key, value) {
      localStorage.setItem(`${namespace}/${key}`, value);
      return Promise.resolve();
    },
    removeItem(key) {
      localStorage.removeItem(`${namespace}/${key}`);
      return Promise.resolve();
    },
  };
}

/** Stores each file as a response in the browser's Cache Storage. */
export function createFakeFileStorage(namespace: string): FileStorage {
  const cache = caches.open(namespace);
  return {
    listFileNames: async () => (await (await cache).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    async readFile(fileName) {
      const response = await (await cache).match(`/${fileName}`);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    writeFile: async (fileName, content) => (await cache).put(`/${fileName}`, new Response(content)),
    async deleteFile(fileName) {
      await (await cache).delete(`/${fileName}`);
    },
  };
}
