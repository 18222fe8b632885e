import type { DetailItem } from '@bank/client/presentation';
import { DetailRow } from './DetailRow';
import { Panel } from './Panel';

export function DetailList({ items }: { items: readonly DetailItem[] }) {
  if (items.length === 0) return null;
  return (
    <Panel>
      {items.map((item, index) => (
        <DetailRow key={index} {...item} />
      ))}
    </Panel>
  );
}
