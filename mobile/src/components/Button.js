import { Button as PaperButton } from 'react-native-paper';
import { makeStyles, useTheme } from '#theme/index.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const useStyles = makeStyles(({ radius, size, space }) => ({
  button: { borderRadius: radius.control, maxWidth: '100%' },
  content: { minHeight: size.touch },
  label: { marginHorizontal: space.lg, flexShrink: 1 },
  labelAfterIcon: { marginLeft: space.xl },
  iconButton: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

/** `mode` is Paper's: `contained`, `contained-tonal`, `outlined` or `text`. */
export function Button({ label, mode = 'contained', isDanger = false, style, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const danger =
    mode === 'contained'
      ? { buttonColor: colors.tones.error.text, textColor: colors.tones.error.fill }
      : { textColor: colors.tones.error.text };
  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={label}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, rest.icon && mode !== 'text' && styles.labelAfterIcon]}
      {...(isDanger && danger)}
      {...rest}
    >
      {label}
    </PaperButton>
  );
}

export function IconButton({ icon, label, color, style, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...rest}>
      <Icon name={icon} color={color ?? colors.primary} />
    </Touchable>
  );
}
