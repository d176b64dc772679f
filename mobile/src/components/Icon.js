import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '#theme/index.js';

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size, color }) {
  const theme = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size ?? theme.size.icon}
      color={color ?? theme.colors.subtleText}
      selectable={false}
      aria-hidden
    />
  );
}
