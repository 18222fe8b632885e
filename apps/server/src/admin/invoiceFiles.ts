import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MAX_DOCUMENT_BYTES } from '@bank/contract';
import { describeError } from '../errors/describeError';
import { assertDocumentSize, readInvoiceDocument } from '../features/supplierFeed/documents/readDocument';
import { toStatedValues } from '../features/supplierFeed/documents/statedValues';

const DOCUMENT_EXTENSION = /\.(xml|pdf)$/i;
const HIDDEN_PATH = /(^|[\\/])\./;

async function expandPath(path: string): Promise<string[]> {
  // A missing file is reported in its own result.
  const stats = await stat(path).catch(() => null);
  if (!stats?.isDirectory()) return [path];
  const relativePaths = await readdir(path, { recursive: true });
  return relativePaths
    .filter((relativePath) => DOCUMENT_EXTENSION.test(relativePath) && !HIDDEN_PATH.test(relativePath))
    .sort()
    .map((relativePath) => join(path, relativePath));
}

/** Replaces each directory in `paths` with the XML and PDF files below it. */
export async function listInvoiceFiles(paths: string[]): Promise<string[]> {
  const filePaths = (await Promise.all(paths.map(expandPath))).flat();
  if (filePaths.length === 0) throw new Error(`no .xml or .pdf file is in ${paths.join(', ')}`);
  return filePaths;
}

export async function readInvoiceFile(filePath: string): Promise<Buffer> {
  assertDocumentSize((await stat(filePath)).size);
  // A pipe has no size, so the read is bounded too.
  return buffer(createReadStream(filePath, { end: MAX_DOCUMENT_BYTES }));
}

export async function readStatedValues(filePath: string) {
  try {
    return { filePath, ...toStatedValues(await readInvoiceDocument(await readInvoiceFile(filePath))) };
  } catch (error) {
    return { filePath, error: describeError(error) };
  }
}
