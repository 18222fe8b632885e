import { radii, spacing } from '@bank/client/design';
import type { QueryThreadView } from '@bank/client/invoiceQueries';
import { View } from 'react-native';
import { createStylesHook, Panel, SplitLine, StatusChip, Text } from '../../ui';
import { QueryThreadActions } from './QueryThreadActions';

export function QueryThread({ thread }: { thread: QueryThreadView }) {
  const styles = useStyles();
  return (
    <Panel isPadded>
      <View>
        <SplitLine end={<StatusChip {...thread.status} />}>
          <Text weight="medium">{thread.title}</Text>
        </SplitLine>
        <Text variant="secondary" color="textMuted">
          {thread.subtitle}
        </Text>
      </View>
      {thread.messages.map(({ id, author, time, text, isFromSupplier }) => (
        <View key={id} accessible style={[styles.message, isFromSupplier ? styles.received : styles.sent]}>
          <Text variant="caption" color="textMuted">{`${author} · ${time}`}</Text>
          <Text variant="secondary">{text}</Text>
        </View>
      ))}
      {!thread.isClosed && <QueryThreadActions queryId={thread.id} />}
    </Panel>
  );
}

const useStyles = createStylesHook((colors) => ({
  message: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.field },
  sent: { marginLeft: spacing.xl, backgroundColor: colors.panelPressed },
  received: { marginRight: spacing.xl, backgroundColor: colors.background },
}));
