import { useState } from 'react';
import { TextInput } from 'react-native';
import { LIMITS } from '#common/limits.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  bar: {
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: size.line, outlineStyle: 'solid' },
  input: {
    outlineWidth: 0,
    outlineStyle: 'solid',
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    color: colors.text,
  },
}));

export function SearchBar({ label = 'Search', value, onChange, style, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <Row style={[styles.bar, isFocused && styles.focused, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.subtleText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.lineLength}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...rest}
      />
      {value ? <IconButton icon="close" label="Clear search" onPress={() => onChange('')} /> : null}
    </Row>
  );
}
