import { useHeaderHeight } from '@react-navigation/elements';
import { useMemo, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { cardLine } from '#common/cards/publicCard.js';
import { contactFromCard } from '#common/cards/scannedCard.js';
import { adding } from '#common/records/edits.js';
import { Button } from '#components/Button.js';
import { CardDetails } from '#components/publicCard/CardDetails.js';
import { TextField } from '#components/fields/Field.js';
import { Page, Section } from '#components/Page.js';
import { PlanUsage, useIsFull } from '#components/records/PlanUsage.js';
import { Row } from '#components/Row.js';
import { SelectField } from '#components/fields/SelectField';
import { newId } from '#services/ids.js';
import { save } from '#store/commands/save.js';
import { selectExhibitionList } from '#store/records/selectors.js';
import { makeStyles } from '#theme/index.js';
import { meetingDefaults } from '../contacts/meetings.js';
import { SameContactNotice } from '../contacts/SameContactNotice.js';

const NO_EXHIBITION = { value: '', label: 'No exhibition' };

const useStyles = makeStyles(({ column, space }) => ({
  screen: { flex: 1 },
  bar: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  button: { flexGrow: 1 },
}));

/** A scanned card's approved `fields`, to be saved as a new contact who was met at the chosen exhibition. */
export function ScanPreview({ fields, exhibitionId, onChooseExhibition, onSaved, onAddMeeting, onDiscard }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const store = useStore();
  const exhibitions = useSelector(selectExhibitionList);
  const isFull = useIsFull('contact');
  const [typedName, setTypedName] = useState('');
  // Made once, so that a second tap on Save writes the same records.
  const [ids] = useState(() => ({ contact: newId(), meeting: newId() }));
  const contact = useMemo(() => contactFromCard(fields), [fields]);
  const name = fields.name ?? cardLine(typedName);

  async function saveContact() {
    const edits = [adding('contact', ids.contact, { ...contact, name, exhibitionId })];
    const meeting = meetingDefaults(store.getState().records, { contactId: ids.contact, exhibitionId });
    if (meeting.exhibitionId) edits.push(adding('meeting', ids.meeting, meeting));
    if (await dispatch(save(edits))) onSaved({ id: ids.contact, name });
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={styles.screen}>
      <Page>
        <PlanUsage entity="contact" keepsDraft={false} />
        <SameContactNotice {...contact} id={ids.contact} onAddMeeting={onAddMeeting} />
        <Section title="Approved fields">
          {!fields.name && (
            <TextField
              label="Name"
              isRequired
              hint="This card has no name. Type one to save it."
              autoCapitalize="words"
              value={typedName}
              onChangeText={setTypedName}
            />
          )}
          <CardDetails fields={fields} />
          <SelectField
            label="Exhibition"
            value={exhibitionId ?? NO_EXHIBITION.value}
            options={[NO_EXHIBITION, ...exhibitions.map((exhibition) => ({ value: exhibition.id, label: exhibition.name }))]}
            onChange={onChooseExhibition}
          />
        </Section>
      </Page>
      <Row wraps style={styles.bar}>
        <Button mode="outlined" label="Discard" style={styles.button} onPress={onDiscard} />
        <Button label="Save contact" style={styles.button} disabled={isFull || !name} onPress={saveContact} />
      </Row>
    </KeyboardAvoidingView>
  );
}
