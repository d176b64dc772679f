import { View } from 'react-native';
import { makeStyles } from '#theme/index.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  target: { minHeight: size.touch, minWidth: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  track: {
    width: size.touch,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: size.focusLine,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  onTrack: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: size.smallIcon, height: size.smallIcon, borderRadius: radius.pill, backgroundColor: colors.outline },
  onThumb: { backgroundColor: colors.onPrimary },
}));

/** A switch whose label is part of its touch target, which the platform's own small one cannot offer. */
export function Toggle({ label, showsLabel = true, isOn, onChange }) {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={isOn} aria-label={label} style={styles.target} onPress={() => onChange(!isOn)}>
      {showsLabel && <Text style={styles.label}>{label}</Text>}
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={[styles.thumb, isOn && styles.onThumb]} />
      </View>
    </Touchable>
  );
}
