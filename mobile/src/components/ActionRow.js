import { makeStyles, useTheme } from '#theme/index.js';
import { Icon } from './Icon.js';
import { Fill } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const useStyles = makeStyles(({ size, space }) => ({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));

/** One line of a menu: what it does, and under that what it does it to. */
export function ActionRow({ icon, label, detail, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={detail ? `${label} ${detail}` : label} style={styles.row} onPress={onPress}>
      <Icon name={icon} color={colors.primary} />
      <Fill>
        <Text variant={detail ? 'caption' : 'body'} tone={detail && 'subtle'}>
          {label}
        </Text>
        {detail && <Text>{detail}</Text>}
      </Fill>
    </Touchable>
  );
}
