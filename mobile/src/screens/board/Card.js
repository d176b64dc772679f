import { memo } from 'react';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { Box } from '#components/primitives/elements';
import { Touchable } from '#components/Touchable.js';
import { STATES } from '#words/labels.js';
import { board } from '#theme/board.js';
import { makeStyles } from '#theme/index.js';
import { CardFoot, MenuButton, SelectionMark } from './CardButtons.js';
import { CardFace, useCardWords } from './CardFace.js';
import { Draggable } from './Draggable';

const useStyles = makeStyles(({ card, colors, radius, size }) => ({
  card,
  open: { borderColor: colors.primary, boxShadow: `0 0 0 ${size.line}px ${colors.primary}` },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  lifted: { opacity: board.liftedOpacity },
  // The focus ring is drawn inside, where the column cannot clip it.
  face: { borderRadius: radius.card, outlineOffset: -size.focusLine },
}));

const PREFIX = 'card-';
export const cardElementId = (id) => PREFIX + id;
export const idOfCardElement = (elementId) => (elementId?.startsWith(PREFIX) ? elementId.slice(PREFIX.length) : undefined);

/** What a screen reader offers on the card, beside opening it. */
const spokenActions = ({ contact, action }) => [
  ...FOLLOW_UP_STATES.filter((state) => state !== contact.followUpState).map((name) => ({
    name,
    label: `Move to ${STATES[name].label}`,
  })),
  { name: 'log', label: 'Log contact' },
  ...(action ? [{ name: 'finish', label: 'Done' }] : []),
];

/**
 * `isSelected` is undefined unless cards are being selected, and without a `grip` it cannot be dragged.
 * `actions` and `grip` keep their identity, so only a changed card redraws.
 */
export const Card = memo(function Card({ card, today, measures, isSelected, isLifted, isOpen, actions, grip }) {
  const styles = useStyles();
  const words = useCardWords(card, today, measures);

  function onSpokenAction({ nativeEvent: { actionName } }) {
    if (actionName === 'log') actions.log(card.id);
    else if (actionName === 'finish') actions.finish(card.action);
    else if (actionName in STATES) actions.move([card.id], actionName);
  }

  const face = (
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
      <CardFace words={words} measures={measures} />
    </Touchable>
  );
  return (
    <Box style={[styles.card, isOpen && styles.open, isSelected && styles.selected, isLifted && styles.lifted]}>
      {grip ? (
        <Draggable id={card.id} testID={cardElementId(card.id)} grip={grip}>
          {face}
        </Draggable>
      ) : (
        face
      )}
      {isSelected === undefined ? (
        <MenuButton
          contact={card.contact}
          hasLabel={!measures.isTight || card.column !== card.contact.followUpState}
          onPress={() => actions.open({ kind: 'menu', ids: [card.id] })}
        />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
      <CardFoot card={card} words={words} measures={measures} actions={actions} />
    </Box>
  );
});
