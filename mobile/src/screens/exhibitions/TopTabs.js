import { View } from 'react-native';
import { makeStyles } from '#theme/index.js';
import { table } from '#theme/lists.js';
import { useTableWidth } from '#components/SearchPane.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';

const useStyles = makeStyles(({ colors, size, space }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: size.line, borderBottomColor: colors.border },
  tab: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.xs,
    borderBottomWidth: size.focusLine,
    borderBottomColor: 'transparent',
  },
  roomy: { paddingHorizontal: space.lg },
  selected: { borderBottomColor: colors.primary },
}));

/** `tabs` are `{ key, label, count }`. */
export function TopTabs({ tabs, selected, onSelect }) {
  const styles = useStyles();
  const isRoomy = useTableWidth() >= table.wide;
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ key, label, count }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selected}
          style={[styles.tab, isRoomy && styles.roomy, key === selected && styles.selected]}
          onPress={() => onSelect(key)}
        >
          <Text variant="strong" tone={key === selected ? 'primary' : 'subtle'}>
            {label}
          </Text>
          <Text variant="caption" tone="subtle">
            {count}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
