import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '#components/Badge.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { board } from '#theme/board.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { Card } from './Card.js';
import { CardStack } from './CardStack.js';
import { describeColumn } from './describeColumn.js';

const EMPTY_HINTS = {
  New: 'People you add or scan start here.',
  Contacted: '“Log contact” moves a new contact here.',
  InTalks: 'Drag a card here once you are talking terms.',
  Won: 'Drag a card here when the deal is made.',
  Dormant: 'Drag a card here to set it aside.',
};

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  slot: { height: '100%', paddingLeft: board.gap },
  column: { flex: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  outline: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    pointerEvents: 'none',
    borderRadius: radius.card,
    borderWidth: size.focusLine,
  },
  lane: { backgroundColor: colors.surface },
  heading: { paddingHorizontal: space.md },
  dot: { width: board.dot, height: board.dot, borderRadius: radius.pill },
  count: { flex: 1 },
  empty: {
    padding: space.xl,
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  centred: { textAlign: 'center' },
}));

function Heading({ words: { label, tone, count, overdue, spoken }, height }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row accessible role="heading" aria-level={2} aria-label={spoken} style={[styles.heading, { height }]}>
      <View style={[styles.dot, { backgroundColor: colors.tones[tone].text }]} />
      <Text variant="title">{label}</Text>
      <Text tone="subtle" numberOfLines={1} style={styles.count}>
        {count}
      </Text>
      {overdue > 0 && (
        <View>
          <Badge tone="error" label={`${overdue} overdue`} />
        </View>
      )}
    </Row>
  );
}

/** `counted` are its cards in due order, with none held in place. `selected` is a Set of ids, or null. `lifted` is the Set that is being dragged, or null. */
export const Column = memo(function Column({
  state,
  cards,
  counted,
  besideId,
  today,
  layout,
  isTarget,
  isNarrowed,
  isPartial,
  selected,
  lifted,
  actions,
  grip,
  ...stack
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const words = describeColumn(state, counted, today, isPartial);
  const empty = !isPartial && (
    <View style={[styles.empty, { marginHorizontal: layout.inset }]}>
      <Text variant="strong" style={styles.centred}>
        {isNarrowed ? `No match in ${words.label}` : `Nobody in ${words.label}`}
      </Text>
      {!isNarrowed && (
        <Text tone="subtle" style={styles.centred}>
          {EMPTY_HINTS[state]}
        </Text>
      )}
    </View>
  );
  const renderCard = (card) => (
    <Card
      card={card}
      today={today}
      measures={layout.card}
      isOpen={card.id === besideId}
      isSelected={selected?.has(card.id)}
      isLifted={Boolean(lifted?.has(card.id))}
      actions={actions}
      grip={grip}
    />
  );
  return (
    <View
      role="region"
      aria-label={words.label}

      style={[styles.slot, { width: layout.pitch }]}
    >
      <View
        style={[styles.column, !layout.isPaged && styles.lane, isTarget && { backgroundColor: colors.tones[words.tone].fill }]}
      >
        {!layout.isPaged && <Heading words={words} height={layout.headHeight} />}
        {isTarget && <View style={[styles.outline, { borderColor: colors.tones[words.tone].text }]} />}
        <CardStack cards={cards} layout={layout} renderCard={renderCard} empty={empty} {...stack} />
      </View>
    </View>
  );
});
