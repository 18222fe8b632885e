/** Maps `items` with at most `concurrency` calls in progress, keeping their order. */
export async function mapConcurrently(items, concurrency, mapItem) {
  const results = [];
  const entries = items.entries();
  async function consumeEntries() {
    for (const [index, item] of entries) results[index] = await mapItem(item, index);
  }
  await Promise.all(Array.from({ length: concurrency }, consumeEntries));
  return results;
}

export function listIndexes(count) {
  return [...Array(count).keys()];
}
