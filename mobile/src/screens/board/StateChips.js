import { View } from 'react-native';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { board } from '#theme/board.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { describeColumn } from './describeColumn.js';

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  // Above a dragged card, which would hide where it is going.
  row: {
    zIndex: 1,
    flexDirection: 'row',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingBottom: board.gap,
    backgroundColor: colors.background,
  },
  chip: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.background,
  },
  open: { borderStyle: 'dashed', borderColor: colors.outline },
  counts: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, maxWidth: '100%' },
  count: { flexShrink: 1 },
  overdue: {
    minWidth: size.smallIcon,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    textAlign: 'center',
    color: colors.tones.error.fill,
    backgroundColor: colors.tones.error.text,
  },
}));

const FITTED = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: board.tightTextScale };

/** All five states at once. A tap goes to that column, and while a card is dragged each takes the drop. */
export function StateChips({ columns, isPartial, today, layout, page, isDragging, target, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" aria-label="Follow-up states" style={[styles.row, { height: layout.headHeight }]}>
      {FOLLOW_UP_STATES.map((state, index) => {
        const { label, tone, count, overdue, spoken } = describeColumn(state, columns[state], today, isPartial);
        const isInView = index >= page && index < page + layout.inView;
        const isLit = isDragging ? state === target : isInView;
        const { text, fill } = colors.tones[tone];
        return (
          <Touchable
            key={state}
            role="tab"
            aria-selected={isInView}
            aria-label={spoken}
            style={[styles.chip, isLit ? { backgroundColor: fill, borderColor: text } : isDragging && styles.open]}
            onPress={() => onPress(state)}
          >
            <Text variant="tab" tone={isLit ? tone : 'subtle'} {...FITTED}>
              {label}
            </Text>
            <View style={styles.counts}>
              <Text variant="strong" tone={isLit ? tone : undefined} style={styles.count} {...FITTED}>
                {count}
              </Text>
              {overdue > 0 && (
                <Text variant="tab" style={styles.overdue} {...FITTED}>
                  {overdue}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
