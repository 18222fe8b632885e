import { createHash } from 'node:crypto';

/** Returns a pseudorandom integer from `min` to `max` that depends only on `key`. */
export function pickInteger(key: string, min: number, max: number): number {
  return min + (createHash('sha256').update(key).digest().readUInt32BE() % (max - min + 1));
}

export function pickItem<Item>(key: string, items: readonly Item[]): Item {
  const item = items[pickInteger(key, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}
