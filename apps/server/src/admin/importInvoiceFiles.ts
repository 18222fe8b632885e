import { MAX_DOCUMENT_BYTES, type RecordResult } from '@bank/contract';
import type { CoreDependencies } from '../dependencies';
import { describeError } from '../errors/describeError';
import { importDocuments } from '../features/supplierFeed/documents/importDocuments';
import type { BusinessScope } from '../scope';
import { readInvoiceFile } from './invoiceFiles';

const MAX_BATCH_FILES = 100;

interface FileResult extends Omit<RecordResult, 'index'> {
  filePath: string;
}

/** Imports in batches of bounded size, and yields one result per file. */
export async function* importInvoiceFiles(
  dependencies: CoreDependencies,
  scope: BusinessScope,
  filePaths: string[],
): AsyncGenerator<FileResult> {
  let files: { fileName: string; content: Buffer }[] = [];
  for (const [fileIndex, filePath] of filePaths.entries()) {
    try {
      files.push({ fileName: filePath, content: await readInvoiceFile(filePath) });
    } catch (error) {
      yield { filePath, status: 'rejected', error: `${filePath}: ${describeError(error)}` };
    }
    const byteCount = files.reduce((sum, { content }) => sum + content.length, 0);
    if (fileIndex < filePaths.length - 1 && files.length < MAX_BATCH_FILES && byteCount < MAX_DOCUMENT_BYTES) continue;
    for (const { index, ...result } of await importDocuments(dependencies, scope, files))
      yield { filePath: files[index]?.fileName ?? '', ...result };
    files = [];
  }
}
