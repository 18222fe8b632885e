import { hash } from 'node:crypto';

/** Hashes the JSON form of `content`, to tell a retry from a conflicting request. */
export function hashContent(content: unknown): string {
  return hash('sha256', JSON.stringify(content), 'base64url');
}
