import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { ActionRow } from '#components/ActionRow.js';
import { Dialog } from '#components/Dialog.js';
import { ReachRows } from '#components/followUp/ReachRows.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { countOf } from '#words/format.js';
import { STATES } from '#words/labels.js';
import { selectCard } from '#store/indexes/board.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { TagDialog } from './TagDialog.js';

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

export const MoveDialog = ({ ids, actions, onClose }) => (
  <Dialog title={`Move ${countOf(ids.length, 'contact')} to`} onDismiss={onClose}>
    <StateButtons onPress={closing(onClose, (state) => actions.move(ids, state))} />
  </Dialog>
);

/** It stays open behind a call or an email, so that "Log contact" is at hand on return. */
export function CardMenu({ ids, actions, onClose }) {
  const card = useSelector((state) => selectCard(state, ids[0]));
  const [isTagging, setTagging] = useState(false);
  if (!card) {
    return <Dialog title="This contact has been deleted" dismissLabel="Close" onDismiss={onClose} />;
  }
  return (
    <Dialog title={card.contact.name} dismissLabel="Close" onDismiss={onClose}>
      <Text variant="strong">Move to</Text>
      <StateButtons except={card.contact.followUpState} onPress={closing(onClose, (state) => actions.move(ids, state))} />
      <View>
        <ReachRows contact={card.contact} onToast={onClose} />
        <ActionRow icon="message-check-outline" label="Log contact" onPress={closing(onClose, () => actions.log(card.id))} />
        <ActionRow icon="tag-outline" label="Add tags" onPress={() => setTagging(true)} />
        <ActionRow
          icon="checkbox-multiple-marked-outline"
          label="Select"
          onPress={closing(onClose, () => actions.toggle(card))}
        />
      </View>
      {/* Nested, since iOS cannot swap one dialog for another in a single step. */}
      {isTagging && <TagDialog ids={ids} onClose={onClose} />}
    </Dialog>
  );
}
