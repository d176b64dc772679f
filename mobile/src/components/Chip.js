import { ScrollView } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { makeStyles } from '#theme/index.js';
import { announcePressed } from './pressedState';

const useStyles = makeStyles(({ colors, isDark, radius, size, space, type }) => ({
  chip: { borderRadius: radius.control, borderColor: isDark ? colors.outline : colors.border, maxWidth: '100%' },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  // Paper's touch area is as tall as its text and margins.
  text: { marginVertical: (size.touch - type.body.lineHeight) / 2, minWidth: size.smallIcon, textAlign: 'center', flexShrink: 1 },
  selectedText: { color: colors.onPrimaryContainer },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: space.sm, alignItems: 'center' },
}));

/** A choice that can be tapped. For a label that cannot, use `Badge`. */
export function Chip({ label, selected, accessibilityLabel = label, style, ...rest }) {
  const styles = useStyles();
  const isToggle = selected !== undefined && rest.icon !== 'close';
  return (
    <PaperChip
      ref={isToggle ? announcePressed(selected) : undefined}
      mode="outlined"
      selected={selected}
      // Paper's own tick is an image without a label.
      icon={selected ? 'check' : undefined}
      accessibilityLabel={accessibilityLabel}
      style={[styles.chip, selected && styles.selected, style]}
      textStyle={[styles.text, selected && styles.selectedText]}
      {...rest}
    >
      {label}
    </PaperChip>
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
