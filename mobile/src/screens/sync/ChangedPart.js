import { View } from 'react-native';
import { isEmpty } from '#common/review/replacedEdits.js';
import { Icon } from '#components/Icon.js';
import { Fill } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { inWords, labelOf } from './reviewWords.js';

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  part: { gap: space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));

function Option({ title, value, partLabel, isChosen, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${partLabel}, ${title}: ${value}`}
      style={[styles.option, isChosen && styles.chosen]}
      onPress={onPress}
    >
      <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} color={isChosen ? colors.primary : undefined} />
      <Fill>
        <Text variant="caption" tone={isChosen ? 'primary' : 'subtle'}>
          {title}
        </Text>
        <Text>{value}</Text>
      </Fill>
    </Touchable>
  );
}

function explain({ base, isShared }, words) {
  if (!base) return 'The two versions differ.';
  if (!isShared) return 'Only the replaced edit changed this.';
  return isEmpty(base) ? 'Both edits changed this.' : `Both edits changed this. Before: ${words(base)}`;
}

/** One part of a replaced edit (see `partsOf`), with a choice among its values. */
export function ChangedPart({ entity, part, records, choice, onChoose }) {
  const styles = useStyles();
  const { standing, lost, both } = part;
  const label = labelOf(entity, lost);
  const words = (fields) => inWords(entity, fields, records);
  const options = [
    ['standing', 'Now', words(standing)],
    ['lost', 'Replaced edit', words(lost)],
    ...(both ? [['both', 'Keep both', both.isSecondAction ? 'As two separate actions' : words(both.fields)]] : []),
  ];
  return (
    <View style={styles.part}>
      <Text variant="strong">{label}</Text>
      <Text variant="caption" tone="subtle" numberOfLines={2}>
        {explain(part, words)}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.part}>
        {options.map(([name, title, value]) => (
          <Option
            key={name}
            title={title}
            value={value}
            partLabel={label}
            isChosen={choice === name}
            onPress={() => onChoose(name)}
          />
        ))}
      </View>
    </View>
  );
}
