import { Pressable } from 'react-native';
import { useTheme } from '#theme/index.js';

/** A button with no look of its own, which shows that it is pressed. */
export function Touchable({ style, disabled, ...rest }) {
  const { opacity } = useTheme();
  const feedback = ({ pressed }) => [style, pressed && { opacity: opacity.pressed }, disabled && { opacity: opacity.disabled }];
  return <Pressable role="button" disabled={disabled} style={feedback} {...rest} />;
}
