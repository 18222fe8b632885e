import { radii, sizes, spacing, typography } from '@bank/client/design';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type TextInputProps } from 'react-native';
import { fontFamilies } from './fonts';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string | null;
  /** Shown on the error line while there is no error. */
  hint?: string | null;
  counter?: string;
}

export function FieldFrame({ label, error, hint, counter, children }: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <Text variant="secondary" weight="medium">
        {label}
      </Text>

      {children}
      <View style={[styles.messageLine, { minHeight: typography.caption.lineHeight * fontScale }]}>
        <Text variant="caption" color={error ? 'danger' : 'textMuted'} aria-live="polite" style={styles.fill}>
          {error ? error : hint}
        </Text>
        {counter ? (
          <Text variant="caption" color="textMuted" isTabular>
            {counter}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function useInputThemeProps(): TextInputProps {
  const { colors, scheme } = useTheme();
  return { placeholderTextColor: colors.textMuted, cursorColor: colors.text, keyboardAppearance: scheme };
}

export const useFieldStyles = createStylesHook((colors) => ({
  frame: { gap: spacing.xs },
  messageLine: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  control: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  pressed: { backgroundColor: colors.panel },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The surrounding control draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
