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
export function createBatchQueue<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result[]>,
  { concurrency, maxBatchSize }: { concurrency: number; maxBatchSize: number },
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
    while (queue.length > 0) await runBatch(queue.splice(0, maxBatchSize));
    runningCount -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (runningCount < concurrency) void drainQueue();
    });
}
