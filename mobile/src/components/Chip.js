import { ScrollView } from 'react-native';
import { makeStyles, useTheme } from '#theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const useStyles = makeStyles(({ colors, isDark, radius, size, space }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: size.touch,
    maxWidth: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: isDark ? colors.outline : colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  text: { flexShrink: 1 },
  selectedText: { color: colors.onPrimaryContainer },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: space.sm, alignItems: 'center' },
}));

/** A choice that can be tapped. For a label that cannot, use `Badge`. */
export function Chip({ label, selected, icon = selected && 'check', accessibilityLabel = label, style, ...rest }) {
  const styles = useStyles();
  const { colors, size } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      // A browser reads the first and a phone the second.
      aria-pressed={icon === 'close' ? undefined : selected}
      accessibilityState={{ selected }}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      {icon ? <Icon name={icon} size={size.smallIcon} color={selected ? colors.onPrimaryContainer : colors.primary} /> : null}
      <Text numberOfLines={1} style={[styles.text, selected && styles.selectedText]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ contentStyle, ...rest }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.stripContent, contentStyle]}
      {...rest}
    />
  );
}
