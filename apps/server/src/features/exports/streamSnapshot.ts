import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import type { Transaction } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { acquireExportSlot } from './exportSlots';

const DEFAULT_TIMEOUTS = { queueMs: 15_000, stallMs: 30_000, totalMs: 15 * 60_000 };
const BUFFER_BYTES = 256 * 1024;

type Chunks = AsyncIterable<string | Buffer>;

/** Unlike `pipeline`, this settles only after `chunks` has closed its database cursor. */
async function writeChunks(chunks: Chunks, output: PassThrough, timeouts: typeof DEFAULT_TIMEOUTS): Promise<void> {
  const closeController = new AbortController();
  output.once('close', () => closeController.abort());
  const stallTimer = setTimeout(
    () => output.destroy(new Error(`export stalled for ${timeouts.stallMs} ms`)),
    timeouts.stallMs,
  );
  const totalTimer = setTimeout(
    () => output.destroy(new Error(`export exceeded ${timeouts.totalMs} ms`)),
    timeouts.totalMs,
  );
  try {
    for await (const chunk of chunks) {
      if (output.destroyed) return;
      stallTimer.refresh();
      if (!output.write(chunk)) await once(output, 'drain', { signal: closeController.signal });
    }
  } finally {
    clearTimeout(stallTimer);
    clearTimeout(totalTimer);
  }
}

/**
 * Streams a file that is read in one repeatable-read transaction, at the speed of its consumer. A failure
 * destroys the stream, so that a partial file never looks complete. Destroying the stream releases the connection.
 */
export async function streamSnapshot(
  dependencies: Pick<Dependencies, 'database' | 'config'>,
  businessId: string,
  generateChunks: (transaction: Transaction) => Chunks,
  timeouts = DEFAULT_TIMEOUTS,
): Promise<Readable> {
  const releaseSlot = await acquireExportSlot(dependencies, businessId, timeouts.queueMs);
  const output = new PassThrough({ highWaterMark: BUFFER_BYTES });
  dependencies.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((transaction) => writeChunks(generateChunks(transaction), output, timeouts))
    .finally(releaseSlot)
    .then(
      () => output.end(),
      (error: unknown) => output.destroy(error as Error),
    );
  return output;
}
