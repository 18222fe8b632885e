import { PAGE_SIZE, type Page } from '@bank/contract';
import * as v from 'valibot';
import { ApiError } from '../errors/apiError';

/** A keyset query reads one row more than a page, to learn whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Rows of a larger chunk survive young-generation collections, which doubles the memory of an export. */
export const STREAM_CHUNK_SIZE = 200;

export const sequenceSchema = v.pipe(v.number(), v.safeInteger());

/** Builds a page from up to PAGE_QUERY_LIMIT rows. `getSortKey` returns what `decodeCursor` reads back. */
export function createPage<Row, Item>(
  rows: Row[],
  getSortKey: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: lastRow === undefined ? null : Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url'),
  };
}

export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: v.GenericSchema<unknown, Key>,
): Key | undefined {
  if (!cursor) return undefined;
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), keySchema), Buffer.from(cursor, 'base64url').toString());
  if (!result.success) throw new ApiError('BAD_REQUEST', `cursor "${cursor}" is not a nextCursor of this list`);
  return result.output;
}

/** Returns the exclusive upper bound for a list ordered by a descending sequence number. */
export function decodeSequenceCursor(cursor: string | undefined): number {
  return decodeCursor(cursor, sequenceSchema) ?? Number.MAX_SAFE_INTEGER;
}
