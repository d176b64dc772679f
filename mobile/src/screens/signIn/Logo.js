import Svg, { Path } from 'react-native-svg';
import { useTheme } from '#theme/index.js';
import { LOGO } from '#theme/logo.js';

export function Logo() {
  const { colors, size } = useTheme();
  return (
    <Svg width={size.logo} height={size.logo} viewBox={`0 0 ${LOGO.side} ${LOGO.side}`} aria-hidden>
      <Path {...LOGO.lanyard} stroke={colors.primary} />
      <Path {...LOGO.badge} fill={colors.primary} />
    </Svg>
  );
}
