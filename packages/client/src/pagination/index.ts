import type { Page } from '@bank/contract';

/** Options of an infinite query over keyset pages. */
export const cursorOptions = {
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor,
};

export function selectPageItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}
