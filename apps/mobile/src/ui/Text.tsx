import { typography, type ColorName, type TextVariant } from '@bank/client/design';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { fontFamilies } from './fonts';
import { useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  isTabular?: boolean;
}

// At this scale a seven-digit amount still fits one line of a 360-point screen.
const MAX_FIGURE_SCALE = 1.3;
const tabularStyle: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({ variant = 'body', weight, color = 'text', align, isTabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultWeight = variant === 'figure' || variant === 'title' ? 'semibold' : 'regular';
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'figure' ? MAX_FIGURE_SCALE : undefined}
      // Unlike View, the native Text ignores aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], fontFamily: fontFamilies[weight ?? defaultWeight], textAlign: align },
        isTabular && tabularStyle,
        style,
      ]}
    />
  );
}
