import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '#theme/index.js';
import { IconButton } from '../Button.js';
import { Text } from '../Text.js';

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  field: { gap: space.xs },
  input: {
    ...type.input,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  notes: { minHeight: size.notesBox, paddingVertical: space.md, textAlignVertical: 'top' },
  besideButton: { paddingRight: size.touch },
  button: { position: 'absolute', right: 0, bottom: 0 },
  box: {
    minHeight: size.field,
    marginTop: space.sm - space.xxs,
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.outline,
  },
  focusedBox: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: size.line, outlineStyle: 'solid' },
  badBox: { borderColor: colors.tones.error.text, outlineColor: colors.tones.error.text },
  boxLabel: {
    position: 'absolute',
    top: 0,
    transform: [{ translateY: '-50%' }],
    left: space.md,
    maxWidth: '90%',
    paddingHorizontal: space.xs,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));

const withStar = (label, isRequired) => (isRequired ? `${label} *` : label);

/** An input with its error, or else its hint, underneath. */
export function Field({ error, hint, style, children }) {
  return (
    <View style={[useStyles().field, style]}>
      {children}
      {error ? (
        <Text variant="caption" tone="error" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="subtle">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** An outline with a label on its edge, around any control. */
export function BoxedField({ label, isRequired = false, isFocused = false, error, hint, style, children }) {
  const styles = useStyles();
  return (
    <Field error={error} hint={hint} style={style}>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.badBox]}>
        {children}
        <Text aria-hidden variant="caption" tone={error ? 'error' : 'subtle'} numberOfLines={1} style={styles.boxLabel}>
          {withStar(label, isRequired)}
        </Text>
      </View>
    </Field>
  );
}

/** `button` holds the props of an `IconButton` at its end. Paper's text box measures and animates its label, which slows a form. */
export function TextField({ label, isRequired = false, error, hint, button, style, onFocus, onBlur, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const noteFocus = (hasFocus, tell) => (event) => {
    setFocused(hasFocus);
    tell?.(event);
  };
  return (
    <BoxedField label={label} isRequired={isRequired} isFocused={isFocused} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        aria-required={isRequired}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.subtleText}
        style={[styles.input, rest.multiline && styles.notes, button && styles.besideButton]}
        onFocus={noteFocus(true, onFocus)}
        onBlur={noteFocus(false, onBlur)}
        {...rest}
      />
      {button && <IconButton {...button} style={styles.button} />}
    </BoxedField>
  );
}
