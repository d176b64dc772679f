import { TextInput } from 'react-native';
import { LIMITS } from '../../../common/limits.js';
import { makeStyles, useTheme } from '../theme/index.js';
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
  input: { ...type.input, flex: 1, minWidth: 0, minHeight: size.touch, paddingHorizontal: space.xs, color: colors.text },
}));

export function SearchBar({ label = 'Search', value, onChange, style, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row style={[styles.bar, style]}>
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
        style={styles.input}
        {...rest}
      />
      {value ? <IconButton icon="close" label="Clear search" onPress={() => onChange('')} /> : null}
    </Row>
  );
}
