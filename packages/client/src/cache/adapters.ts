/** The keychain or keystore. A value must stay under 2 kB. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** One private directory. */
export interface FileStorage {
  listFileNames: () => Promise<string[]>;
  readFile: (fileName: string) => Promise<Uint8Array | null>;
  /** An interrupted write must not leave a partial file under `fileName`. */
  writeFile: (fileName: string, content: Uint8Array<ArrayBuffer>) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
}

export interface StorageAdapters {
  secureStorage: SecureStorage;
  fileStorage: FileStorage;
  getRandomBytes: (byteCount: number) => Uint8Array;
}
