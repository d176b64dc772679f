import { memo } from 'react';
import { View } from 'react-native';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { Draggable } from './Draggable';
import { Touchable } from '#components/Touchable.js';
import { useLatest } from '#components/useLatest.js';
import { STATES } from '#words/labels.js';
import { board } from '#theme/board.js';
import { makeStyles } from '#theme/index.js';
import { CardFoot, MenuButton, SelectionMark } from './CardButtons.js';
import { CardFace, useCardWords } from './CardFace.js';

const useStyles = makeStyles(({ card, colors, radius, size }) => ({
  card,
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  lifted: { opacity: board.liftedOpacity },
  // The focus ring is drawn inside, where the column cannot clip it.
  face: { borderRadius: radius.card, outlineOffset: -size.focusLine },
}));

export const cardElementId = (id) => `card-${id}`;

/** What a screen reader offers on the card, beside opening it. */
const spokenActions = ({ contact, action }) => [
  ...FOLLOW_UP_STATES.filter((state) => state !== contact.followUpState).map((name) => ({
    name,
    label: `Move to ${STATES[name].label}`,
  })),
  { name: 'log', label: 'Log contact' },
  ...(action ? [{ name: 'finish', label: 'Done' }] : []),
];

/** `isSelected` is undefined unless cards are being selected. `actions` and `grip` keep their identity, so only a changed card redraws. */
export const Card = memo(function Card({ card, today, heights, isSelected, isLifted, actions, grip }) {
  const styles = useStyles();
  const words = useCardWords(card, today);
  const onLift = useLatest((point) => grip.lift(card, point));
  const isSelecting = isSelected !== undefined;

  function onSpokenAction({ nativeEvent: { actionName } }) {
    if (actionName === 'log') actions.log(card.id);
    else if (actionName === 'finish') actions.finish(card.action);
    else if (actionName in STATES) actions.move([card.id], actionName);
  }

  return (
    <View style={[styles.card, isSelected && styles.selected, isLifted && styles.lifted]}>
      <Draggable
        testID={cardElementId(card.id)}
        travel={grip.travel}
        onLift={onLift}
        onTravel={grip.follow}
        onRelease={grip.release}
      >
        <Touchable
          id={cardElementId(card.id)}
          aria-pressed={isSelected}
          accessibilityState={{ selected: isSelected }}
          aria-label={words.spoken}
          accessibilityActions={spokenActions(card)}
          onAccessibilityAction={onSpokenAction}
          style={styles.face}
          onPress={(event) => actions.press(card, event?.nativeEvent)}
        >
          <CardFace words={words} height={heights.body} />
        </Touchable>
      </Draggable>
      {isSelecting ? (
        <SelectionMark isSelected={isSelected} />
      ) : (
        <MenuButton contact={card.contact} onPress={() => actions.openMenu(card.id)} />
      )}
      <CardFoot card={card} words={words} height={heights.foot} actions={actions} />
    </View>
  );
});
