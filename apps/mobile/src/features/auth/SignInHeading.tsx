import { spacing } from '@bank/client/design';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';

export function SignInHeading({ title, message }: { title: string; message: string | null }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="figure">
        {title}
      </Text>
      {message ? <Text color="textMuted">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, marginBottom: spacing.xs } });
