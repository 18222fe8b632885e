import type { Insertable } from 'kysely';
import type { Database, Schema } from '../../database/schema';

const INSERT_CHUNK_SIZE = 100;

export type OriginalDocumentRow = Insertable<Schema['originalDocuments']>;
export type OriginalDocument = Pick<OriginalDocumentRow, 'mediaType' | 'fileName' | 'content'>;

/** Of several rows with one key, the last is stored. */
export async function saveOriginalDocuments(database: Database, rows: readonly OriginalDocumentRow[]): Promise<void> {
  const uniqueRows = [
    ...new Map(rows.map((row) => [`${row.documentType} ${row.mediaType} ${row.number}`, row])).values(),
  ];
  for (let index = 0; index < uniqueRows.length; index += INSERT_CHUNK_SIZE) {
    await database
      .insertInto('originalDocuments')
      .values(uniqueRows.slice(index, index + INSERT_CHUNK_SIZE))
      .onConflict((conflict) =>
        conflict.columns(['businessId', 'documentType', 'number', 'mediaType']).doUpdateSet((builder) => ({
          fileName: builder.ref('excluded.fileName'),
          content: builder.ref('excluded.content'),
          contentHash: builder.ref('excluded.contentHash'),
        })),
      )
      .execute();
  }
}

/** Returns the supplier's PDF, unless the invoice has changed since. */
export async function findOriginalPdf(
  database: Database,
  businessId: string,
  invoiceId: string,
): Promise<OriginalDocument | null> {
  const document = await database
    .selectFrom('invoices')
    .innerJoin('originalDocuments as document', (join) =>
      join
        .onRef('document.businessId', '=', 'invoices.businessId')
        .onRef('document.number', '=', 'invoices.number')
        .onRef('document.contentHash', '=', 'invoices.contentHash'),
    )
    .select(['mediaType', 'fileName', 'content'])
    .where('invoices.businessId', '=', businessId)
    .where('id', '=', invoiceId)
    .where('documentType', '=', 'invoice')
    .where('mediaType', '=', 'application/pdf')
    .executeTakeFirst();
  return document ?? null;
}
