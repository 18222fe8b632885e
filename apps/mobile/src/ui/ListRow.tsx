import { spacing } from '@bank/client/design';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { RowDivider } from './Panel';
import { RowContent, useRowStyles, type RowContentProps } from './RowContent';
import { createStylesHook } from './theme';

/** With large text, `trailingControl` wraps below the text instead of breaking its words. */
const MIN_BODY_WIDTH = 104;

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  isDisabled?: boolean;
  isSelected?: boolean;
  hasChevron?: boolean;
  /** Controls are siblings of the pressable area, because a screen reader cannot reach nested ones. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

export function ListRow({ onPress, isDisabled, leadingControl, trailingControl, ...props }: ListRowProps) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const { fontScale } = useWindowDimensions();
  const bodyStyle = [
    rowStyles.row,
    styles.body,
    Boolean(leadingControl) && styles.bodyAfterControl,
    Boolean(trailingControl) && [styles.bodyBeforeControl, { minWidth: MIN_BODY_WIDTH * fontScale }],
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      <RowContent {...props} />
      {props.hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );
  return (
    <View style={[styles.container, props.isSelected && styles.selected]}>
      <RowDivider />
      {leadingControl ? <View style={styles.controls}>{leadingControl}</View> : null}
      {onPress ? (
        <Pressable
          role="button"
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [bodyStyle, pressed && rowStyles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailingControl ? <View style={styles.controls}>{trailingControl}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  selected: { backgroundColor: colors.panel },
  body: { flex: 1 },
  bodyAfterControl: { paddingLeft: 0 },
  bodyBeforeControl: { paddingRight: 0 },
  disabled: { opacity: 0.5 },
  controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
}));
