import { sizes, spacing, type ColorName, type TonedLabel } from '@bank/client/design';
import type { Money } from '@bank/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AmountText } from './AmountText';
import { Icon } from './Icon';
import { SplitLine } from './SplitLine';
import { StatusChip } from './StatusChip';
import { Text } from './Text';
import { createStylesHook } from './theme';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  icon?: LucideIcon;
  amount?: Money;
  isAmountSigned?: boolean;
  status?: TonedLabel | null;
  /** Not interactive; placed after the text. */
  trailing?: ReactNode;
  /** Not interactive; placed below the subtitle. */
  children?: ReactNode;
}

export function RowContent({ title, subtitle, icon, amount, status, ...props }: RowContentProps) {
  const styles = useRowStyles();
  return (
    <>
      {icon && <Icon icon={icon} color={props.titleColor} />}
      <View style={styles.lines}>
        <SplitLine end={amount && <AmountText amount={amount} isSigned={props.isAmountSigned} />}>
          <Text weight="medium" color={props.titleColor}>
            {title}
          </Text>
        </SplitLine>
        {subtitle || status ? (
          <SplitLine end={status && <StatusChip {...status} />}>
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          </SplitLine>
        ) : null}
        {props.children}
      </View>
      {props.trailing}
    </>
  );
}

export const useRowStyles = createStylesHook((colors) => ({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.panelPressed },
  lines: { flex: 1, gap: 2 },
}));
