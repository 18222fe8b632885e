import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui';
import { BRAND_MARK } from './brandMarkShape';

export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();
  const { gridSize, cornerRadius, path, strokeWidth } = BRAND_MARK;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`}>
        <Rect width={gridSize} height={gridSize} rx={cornerRadius} fill={colors.accent} />
        <Path d={path} stroke={colors.onAccent} strokeWidth={strokeWidth} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
