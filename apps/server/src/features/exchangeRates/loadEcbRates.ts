import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { ExchangeRate } from '@bank/domain';
import { sendRequest } from '../../adapters/httpClient';
import { FormatError } from '../../errors/formatError';
import { parseEcbRates } from './parseEcbRates';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 30_000;

async function downloadFile(url: string, timeoutMs: number): Promise<Buffer> {
  const response = await sendRequest({ method: 'GET', url, headers: {}, timeoutMs, maxResponseBytes: MAX_FILE_BYTES });
  if (!response.ok) throw new FormatError(`rates download failed with HTTP status ${response.status}`);
  return response.body;
}

async function readLocalFile(filePath: string): Promise<Buffer> {
  const content = await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES }));
  if (content.length > MAX_FILE_BYTES) throw new FormatError(`rates file has more than ${MAX_FILE_BYTES} bytes`);
  return content;
}

/** Reads the newest rates from `source`, which is a file path or an HTTPS URL. */
export async function loadEcbRates(source: string, timeoutMs = DOWNLOAD_TIMEOUT_MS): Promise<ExchangeRate[]> {
  return parseEcbRates(await (/^https?:\/\//i.test(source) ? downloadFile(source, timeoutMs) : readLocalFile(source)));
}
