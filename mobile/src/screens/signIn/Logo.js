import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';

/** A visitor's badge on its lanyard. */
export function Logo() {
  const { colors, size } = useTheme();
  return (
    <Svg width={size.logo} height={size.logo} viewBox="0 0 96 96" aria-hidden>
      <Path
        d="M34 2 48 26 62 2"
        stroke={colors.primary}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Rect x={19} y={24} width={58} height={70} rx={10} fill={colors.primary} />
      <Rect x={40} y={31} width={16} height={5} rx={2.5} fill={colors.background} />
      <Circle cx={48} cy={54} r={9} fill={colors.background} />
      <Path d="M31 83a17 16 0 0 1 34 0Z" fill={colors.background} />
    </Svg>
  );
}
