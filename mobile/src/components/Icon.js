import { useTheme } from '#theme/index.js';
import { Glyph } from './primitives/elements';

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size, color }) {
  const theme = useTheme();
  return <Glyph name={name} size={size ?? theme.size.icon} color={color ?? theme.colors.subtleText} />;
}
