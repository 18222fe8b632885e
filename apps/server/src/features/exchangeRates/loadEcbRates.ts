import { createReadStream } from 'node:fs';
import type { ExchangeRate } from '@bank/domain';
import { FormatError } from '../../formatError';
import { parseEcbRates } from './parseEcbRates';

/** The complete history since 1999 has about 8 MB as XML. */
const MAX_FILE_BYTES = 20 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 30_000;

async function openSource(source: string, timeoutMs: number): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:\/\//i.test(source)) return createReadStream(source);
  const response = await fetch(source, { signal: AbortSignal.timeout(timeoutMs) });
  if (response.ok && response.body) return response.body;
  await response.body?.cancel();
  throw new FormatError(`rates download failed with HTTP status ${response.status}`);
}

/** Reads the newest rates from `source`, which is a file path or an HTTP(S) URL. */
export async function loadEcbRates(source: string, timeoutMs = DOWNLOAD_TIMEOUT_MS): Promise<ExchangeRate[]> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of await openSource(source, timeoutMs)) {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_BYTES) throw new FormatError(`rates file has more than ${MAX_FILE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return parseEcbRates(Buffer.concat(chunks));
}
