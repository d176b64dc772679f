import { Text as NativeText } from 'react-native';
import { useTheme } from '../theme/index.js';

/** `variant` names a type style in the theme. `tone` is `subtle`, or one of the theme's tones. */
export function Text({ variant = 'body', tone, style, ...rest }) {
  const { colors, type } = useTheme();
  const color = tone === 'subtle' ? colors.subtleText : (colors.tones[tone]?.text ?? colors.text);
  return <NativeText style={[type[variant], { color }, style]} {...rest} />;
}
