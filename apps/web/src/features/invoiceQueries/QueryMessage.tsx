import type { QueryThreadView } from '@bank/client/invoiceQueries';
import { Text } from '../../ui/Text';
import styles from './QueryMessage.module.css';

export function QueryMessage({ message }: { message: QueryThreadView['messages'][number] }) {
  return (
    <div className={styles.message} data-supplier={message.isFromSupplier}>
      <Text as="p" variant="caption" tone="neutral">
        {message.author} · {message.time}
      </Text>
      <Text as="p" isMultiline>
        {message.text}
      </Text>
    </div>
  );
}
