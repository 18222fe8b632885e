import type { FileStorage } from '@bank/client/cache';
import { Directory, File, Paths } from 'expo-file-system';

/** Uses the document directory, because the system may purge the cache directory and its unresolved submission. */
export function createFileStorage(): FileStorage {
  const directory = new Directory(Paths.document, 'storage');
  directory.create({ idempotent: true });
  return {
    listFileNames: () => Promise.resolve(directory.list().map(({ name }) => name)),
    async readFile(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(fileName, content) {
      const temporaryFile = new File(directory, `temporary.${fileName}`);
      temporaryFile.write(content);
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
  };
}
