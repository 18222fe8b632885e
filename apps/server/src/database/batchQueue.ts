import { setImmediate } from 'node:timers/promises';

const MAX_BATCH_SIZE = 64;

interface QueuedItem<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit: an item starts at once while fewer than `concurrency` batches run, and otherwise joins the
 * next batch. `processBatch` returns one result per item and must be idempotent, because the items of a
 * failed batch are repeated singly so that one cannot fail the others.
 */
function createBatchQueue<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result[]>,
  concurrency: number,
): (item: Item) => Promise<Result> {
  const queue: QueuedItem<Item, Result>[] = [];
  let runningCount = 0;

  async function runBatch(batch: QueuedItem<Item, Result>[]): Promise<void> {
    try {
      const results = await processBatch(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      if (batch.length === 1) batch[0]?.reject(error);
      else await Promise.all(batch.map((entry) => runBatch([entry])));
    }
  }

  async function drainQueue(): Promise<void> {
    runningCount += 1;
    // Requests that are already readable on other sockets join the first batch.
    await setImmediate();
    while (queue.length > 0) await runBatch(queue.splice(0, MAX_BATCH_SIZE));
    runningCount -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (runningCount < concurrency) void drainQueue();
    });
}

/** Defines a function that keeps one batch queue per `owner`, such as a pool. */
export function defineBatchedOperation<Owner extends object, Item, Result>(
  processBatch: (owner: Owner, items: Item[]) => Promise<Result[]>,
  { concurrency }: { concurrency: number },
): (owner: Owner, item: Item) => Promise<Result> {
  const queues = new WeakMap<Owner, (item: Item) => Promise<Result>>();
  return (owner, item) => {
    const enqueueItem =
      queues.get(owner) ?? createBatchQueue((items: Item[]) => processBatch(owner, items), concurrency);
    queues.set(owner, enqueueItem);
    return enqueueItem(item);
  };
}
