import { View } from 'react-native';
import { makeStyles, useTheme } from '#theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const useStyles = makeStyles(({ size, space }) => ({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: size.dialog,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
    gap: space.md,
  },
  centred: { textAlign: 'center' },
}));

/** Says what to do next. Its children are its buttons. */
export function EmptyState({ icon, title, hint, children }) {
  const styles = useStyles();
  const { colors, size } = useTheme();
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={size.heroIcon} color={colors.primary} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {hint && (
        <Text tone="subtle" style={styles.centred}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

/** For a link to a record that was deleted, here or on another device. */
export const MissingRecord = ({ noun }) => (
  <EmptyState
    icon="delete-outline"
    title={`This ${noun} is not here`}
    hint="It has been deleted, or has not reached this device yet."
  />
);
