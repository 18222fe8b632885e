import { sizes, type ColorName } from '@bank/client/design';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
