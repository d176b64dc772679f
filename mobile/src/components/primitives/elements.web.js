// react-native-web wraps each view and text in hooks for layout and touch, which is most of what drawing a list costs.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';
import { opacity } from '#theme/measures.js';

const RESET = {
  backgroundColor: 'transparent',
  border: '0 solid black',
  boxSizing: 'border-box',
  margin: 0,
  padding: 0,
  position: 'relative',
};

// A name that ends in $raw becomes one class, which any other style overrides.
const styles = StyleSheet.create({
  box$raw: {
    ...RESET,
    alignContent: 'flex-start',
    alignItems: 'stretch',
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minHeight: 0,
    minWidth: 0,
    zIndex: 0,
  },
  words$raw: {
    ...RESET,
    display: 'inline',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  glyph$raw: { font: `1px ${MaterialCommunityIcons.getFontFamily()}`, lineHeight: '1', position: 'relative', userSelect: 'none' },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap', wordWrap: 'normal' },
  fewLines: { display: '-webkit-box', maxWidth: '100%', overflow: 'clip', WebkitBoxOrient: 'vertical' },
  enabled: { cursor: 'pointer', touchAction: 'manipulation' },
  disabled: { opacity: opacity.disabled },
});

document.head.appendChild(document.createElement('style')).textContent =
  `[data-press]:enabled:active { opacity: ${opacity.pressed} }`;
// Offline before the first download has ended, the labels still say what each icon would.
MaterialCommunityIcons.loadFont().catch(() => {});

const PASSED_ON = /^(aria-|(children|id|ref|role|tabIndex)$)/;
const isPassedOn = {};

function toDomProps(props, style) {
  const [className, inline] = StyleSheet(style);
  const domProps = { className, style: inline };
  for (const name in props) if ((isPassedOn[name] ??= PASSED_ON.test(name))) domProps[name] = props[name];
  return domProps;
}

export const Box = (props) => <div {...toDomProps(props, [styles.box$raw, props.style])} />;

export function Words(props) {
  const { role, numberOfLines: lines } = props;
  const Tag = role === 'heading' ? `h${props['aria-level']}` : 'div';
  const clamp = lines > 1 ? [styles.fewLines, { WebkitLineClamp: lines }] : lines === 1 && styles.oneLine;
  return <Tag dir="auto" {...toDomProps(props, [styles.words$raw, clamp, props.style])} />;
}

const [glyphClass] = StyleSheet([styles.glyph$raw]);

export const Glyph = ({ name, size, color }) => (
  <span aria-hidden className={glyphClass} style={{ fontSize: size, color }}>
    {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name] ?? '?'.codePointAt(0))}
  </span>
);

export function Press(props) {
  const { disabled, onPress } = props;
  const style = [styles.box$raw, props.style, disabled ? styles.disabled : styles.enabled];
  return <button type="button" data-press disabled={disabled} onClick={onPress} {...toDomProps(props, style)} />;
}
