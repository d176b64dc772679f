import { makeStyles, useTheme } from '#theme/index.js';
import { Box } from './primitives/elements';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const useStyles = makeStyles(({ radius, space }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
}));

/** A small coloured label. */
export function Badge({ label, tone = 'neutral', icon }) {
  const styles = useStyles();
  const { colors, size } = useTheme();
  const { text, fill } = colors.tones[tone];
  return (
    <Box style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={size.smallIcon} color={text} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}
