import { View } from 'react-native';
import { Travelling } from '#components/primitives/travel';
import { Text } from '#components/Text.js';
import { countOf } from '#words/format.js';
import { STATES } from '#words/labels.js';
import { board } from '#theme/board.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { CardFace, useCardWords } from './CardFace.js';

const useStyles = makeStyles(({ card, colors, radius, size, space }) => ({
  ghost: {
    ...card,
    position: 'absolute',
    pointerEvents: 'none',
    borderColor: colors.primary,
    boxShadow: `0 ${space.sm}px ${space.xl}px ${colors.scrim}`,
  },
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: radius.card - size.line,
    borderBottomRightRadius: radius.card - size.line,
  },
}));

/** The card under the finger, which says what letting go will do. */
export function DraggedCard({ drag: { card, ids, corner }, target, travel, today, layout }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const words = useCardWords(card, today, layout.card);
  const { label, tone = 'neutral' } = STATES[target] ?? {};
  const what = ids.size > 1 ? ` ${countOf(ids.size, 'contact')}` : '';
  const place = { left: corner.x, top: corner.y, width: layout.pitch - board.gap - 2 * layout.inset };
  return (
    <Travelling aria-hidden travel={travel} tilt={board.tilt} style={[styles.ghost, place]}>
      <CardFace words={words} measures={layout.card} />
      <View style={[styles.banner, { height: layout.card.foot, backgroundColor: colors.tones[tone].fill }]}>
        <Text variant="strong" tone={tone} numberOfLines={1}>
          {target ? `Move${what} to ${label}` : `Drag${what} to a state`}
        </Text>
      </View>
    </Travelling>
  );
}
