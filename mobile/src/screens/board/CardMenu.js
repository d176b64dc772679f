import { View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { ActionRow } from '#components/ActionRow.js';
import { Dialog } from '#components/Dialog.js';
import { ReachRows } from '#components/followUp/ReachRows.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { namesOf } from '#words/followUpWords.js';
import { STATES } from '#words/labels.js';
import { addToCalendar } from '#store/commands/addToCalendar.js';
import { selectCard } from '#store/indexes/board.js';
import { makeStyles, useTheme } from '#theme/index.js';

const useStyles = makeStyles(({ radius, size, space }) => ({
  state: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: size.touch,
    padding: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
}));

function StateButtons({ except, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row wraps>
      {FOLLOW_UP_STATES.filter((state) => state !== except).map((state) => {
        const { label, tone } = STATES[state];
        return (
          <Touchable
            key={state}
            aria-label={`Move to ${label}`}
            style={[styles.state, { backgroundColor: colors.tones[tone].fill }]}
            onPress={() => onPress(state)}
          >
            <Text variant="strong" tone={tone}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const closing = (onClose, act) => (choice) => {
  onClose();
  act(choice);
};

const useNames = (ids) => useSelector((state) => namesOf(state.records, ids));

export const MoveDialog = ({ dialog: { ids }, actions, onClose }) => (
  <Dialog title={`Move ${useNames(ids)} to`} onDismiss={onClose}>
    <StateButtons onPress={closing(onClose, (state) => actions.move(ids, state))} />
  </Dialog>
);

/** What does not fit on the selection's bar. */
export function SelectionMenu({ dialog: { ids }, onOpen, onClose }) {
  const store = useStore();
  const toCalendar = () => store.dispatch(addToCalendar(ids.flatMap((id) => selectCard(store.getState(), id)?.meetings ?? [])));
  return (
    <Dialog title={useNames(ids)} dismissLabel="Close" onDismiss={onClose}>
      <View>
        <ActionRow icon="tag-outline" label="Add tags" onPress={() => onOpen({ kind: 'tag', ids })} />
        <ActionRow icon="calendar-clock" label="Set the due date" onPress={() => onOpen({ kind: 'due', ids })} />
        <ActionRow icon="calendar-plus" label="Next step" onPress={() => onOpen({ kind: 'next', ids })} />
        <ActionRow icon="calendar-export" label="Add to calendar" onPress={closing(onClose, toCalendar)} />
        <ActionRow icon="share-variant-outline" label="Share" onPress={() => onOpen({ kind: 'share', ids })} />
      </View>
    </Dialog>
  );
}

/** It stays open behind a call or an email, so that "Log contact" is at hand on return. */
export function CardMenu({ dialog: { ids }, actions, onOpen, onClose }) {
  const card = useSelector((state) => selectCard(state, ids[0]));
  if (!card) {
    return <Dialog title="This contact has been deleted" dismissLabel="Close" onDismiss={onClose} />;
  }
  return (
    <Dialog title={card.contact.name} dismissLabel="Close" onDismiss={onClose}>
      <Text variant="strong">Move to</Text>
      <StateButtons except={card.contact.followUpState} onPress={closing(onClose, (state) => actions.move(ids, state))} />
      <View>
        <ActionRow icon="email-edit-outline" label="Write" onPress={closing(onClose, () => actions.write(ids))} />
        <ActionRow icon="message-reply-text-outline" label="Note an answer" onPress={() => onOpen({ kind: 'answer', ids })} />
        <ActionRow icon="message-check-outline" label="Log contact" onPress={closing(onClose, () => actions.log(card.id))} />
        <ReachRows contact={card.contact} onToast={onClose} />
        <ActionRow icon="calendar-plus" label="Next step" onPress={() => onOpen({ kind: 'next', ids })} />
        <ActionRow icon="tag-outline" label="Add tags" onPress={() => onOpen({ kind: 'tag', ids })} />
        <ActionRow
          icon="checkbox-multiple-marked-outline"
          label="Select"
          onPress={closing(onClose, () => actions.toggle(card))}
        />
      </View>
    </Dialog>
  );
}
