import { radii } from '@bank/client/design';
import { Pressable, View } from 'react-native';
import { RowDivider } from './Panel';
import { RowContent, useRowStyles } from './RowContent';
import { createStylesHook } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch: the platform control alone is smaller than a touch target. */
export function SwitchRow({ title, subtitle, value, onChange, isDisabled = false }: SwitchRowProps) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [rowStyles.row, pressed && rowStyles.pressed]}
    >
      <RowDivider />
      <RowContent title={title} subtitle={subtitle} />
      <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onAccent },
  disabled: { opacity: 0.4 },
}));
