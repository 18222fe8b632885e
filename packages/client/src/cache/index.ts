export type { FileStorage, SecureStorage, StorageAdapters } from './adapters';
export { createSecureRecord } from './secureRecord';
export { eraseUserCache, openUserCache, type UserCache } from './userCache';
