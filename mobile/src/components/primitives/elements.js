// What long lists are built from. The web twin draws each as one plain element, which takes only `style`, `id`, `ref`,
// `role`, `aria-` props and those named here.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Pressable } from 'react-native';
import { opacity } from '#theme/measures.js';

/** `Words` also takes `numberOfLines`. */
export { View as Box, Text as Words } from 'react-native';

export const Glyph = (props) => <MaterialCommunityIcons selectable={false} aria-hidden {...props} />;

export function Press({ style, disabled, ...rest }) {
  const feedback = ({ pressed }) => [style, pressed && { opacity: opacity.pressed }, disabled && { opacity: opacity.disabled }];
  return <Pressable role="button" disabled={disabled} style={feedback} {...rest} />;
}
