import { parse } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { RecordResult } from '@bank/contract';
import type { CoreDependencies } from '../../../dependencies';
import { FormatError } from '../../../errors/formatError';
import type { BusinessScope } from '../../../scope';
import { importInvoices, type OriginalDocument } from '../importInvoices';
import { isPdf } from './extractInvoiceXml';
import type { InvoiceDocument } from './invoiceDocument';
import { readInvoiceDocument } from './readDocument';
import { toInvoiceRecord } from './toInvoiceRecord';
import { findVisualCopy } from './visualCopy';

interface DocumentFile {
  fileName: string;
  content: Buffer;
}

function listOriginals({ fileName, content }: DocumentFile, document: InvoiceDocument): OriginalDocument[] {
  const { base, name } = parse(fileName.replace(/[\p{Cc}\p{Cs}]/gu, ''));
  if (isPdf(content)) return [{ mediaType: 'application/pdf', fileName: base, content }];
  const originals: OriginalDocument[] = [{ mediaType: 'application/xml', fileName: base, content }];
  const visualCopy = findVisualCopy(document);
  if (visualCopy) originals.push({ mediaType: 'application/pdf', fileName: `${name}.pdf`, content: visualCopy });
  return originals;
}

/** Imports e-invoices and returns one result per file, in order. An invalid file is rejected alone. */
export async function importDocuments(
  dependencies: CoreDependencies,
  scope: BusinessScope,
  files: readonly DocumentFile[],
): Promise<RecordResult[]> {
  const results: RecordResult[] = [];
  const entries = [];
  for (const [index, file] of files.entries()) {
    try {
      const document = await readInvoiceDocument(file.content);
      entries.push({ index, record: toInvoiceRecord(document), originals: listOriginals(file, document) });
    } catch (error) {
      if (!(error instanceof FormatError)) throw error;
      results.push({ index, status: 'rejected', error: error.message });
    }
    // Parsing is synchronous; other requests run between documents.
    await setImmediate();
  }
  for (const result of await importInvoices(dependencies, scope, entries)) {
    results.push({ ...result, index: entries[result.index]?.index ?? result.index });
  }
  return results
    .sort((left, right) => left.index - right.index)
    .map(({ error, ...result }) =>
      error === undefined ? result : { ...result, error: `${files[result.index]?.fileName ?? ''}: ${error}` },
    );
}
