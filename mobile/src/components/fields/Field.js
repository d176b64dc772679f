import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { makeStyles } from '#theme/index.js';
import { IconButton } from '../Button.js';
import { Text } from '../Text.js';

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  field: { gap: space.xs },
  outline: { borderRadius: radius.control },
  notes: { minHeight: size.notesBox },
  besideButton: { paddingRight: size.touch },
  button: { position: 'absolute', right: size.line, bottom: size.line },
  box: {
    minHeight: size.field,
    marginTop: space.sm - space.xxs,
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.outline,
  },
  badBox: { borderWidth: size.focusLine, borderColor: colors.tones.error.text },
  boxLabel: {
    position: 'absolute',
    top: 0,
    transform: [{ translateY: '-50%' }],
    left: space.md,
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

/** An outlined text box. `button` holds the props of an `IconButton` at its end. */
export function TextField({ label, isRequired = false, error, hint, button, style, ...rest }) {
  const styles = useStyles();
  return (
    <Field error={error} hint={hint} style={style}>
      <View>
        <TextInput
          mode="outlined"
          label={withStar(label, isRequired)}
          accessibilityLabel={label}
          aria-required={isRequired}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          outlineStyle={styles.outline}
          contentStyle={[rest.multiline && styles.notes, button && styles.besideButton]}
          {...rest}
        />
        {button && <IconButton {...button} style={styles.button} />}
      </View>
    </Field>
  );
}

/** The same outline and label around a control that is not a text box. */
export function BoxedField({ label, isRequired = false, error, hint, style, children }) {
  const styles = useStyles();
  return (
    <Field error={error} hint={hint} style={style}>
      <View style={[styles.box, error && styles.badBox]}>
        {children}
        <Text aria-hidden variant="caption" tone={error ? 'error' : 'subtle'} numberOfLines={1} style={styles.boxLabel}>
          {withStar(label, isRequired)}
        </Text>
      </View>
    </Field>
  );
}
