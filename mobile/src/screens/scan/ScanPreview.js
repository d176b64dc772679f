import { useDispatch, useSelector } from 'react-redux';
import { cardLine } from '#common/cards/publicCard.js';
import { contactFromCard } from '#common/cards/scannedCard.js';
import { adding, derivedId } from '#common/records/edits.js';
import { AboveKeyboard } from '#components/AboveKeyboard.js';
import { Button } from '#components/Button.js';
import { CardDetails } from '#components/publicCard/CardDetails.js';
import { TextField } from '#components/fields/Field.js';
import { Page, Section } from '#components/Page.js';
import { PlanUsage, useIsFull } from '#components/records/PlanUsage.js';
import { Row } from '#components/Row.js';
import { SelectField } from '#components/fields/SelectField';
import { draftKeyOf } from '#components/form/useDraft.js';
import { save } from '#store/commands/save.js';
import { selectExhibitionList, useRecord } from '#store/records/selectors.js';
import { makeStyles } from '#theme/index.js';
import { SameContactNotice } from '../contacts/SameContactNotice.js';

const NO_EXHIBITION = { value: '', label: 'No exhibition' };

const useStyles = makeStyles(({ column, space }) => ({
  bar: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  button: { flexGrow: 1 },
}));

/** A scanned card's `draft`, to be saved as a new contact who was met at the chosen exhibition. `onChange` gets typed values. */
export function ScanPreview({ draft, onChange, onSaved, onAddMeeting, onDiscard }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const exhibitions = useSelector(selectExhibitionList);
  const isFull = useIsFull('contact');
  const { id, typed } = draft.parts.contact;
  const exhibitionId = useRecord('exhibition', typed.exhibitionId)?.id;
  const contact = { ...contactFromCard(draft.card), name: cardLine(typed.name), exhibitionId };

  // Both ids are fixed, so that a second tap on Save writes the same records.
  async function saveContact() {
    const edits = [adding('contact', id, contact)];
    if (exhibitionId) edits.push(adding('meeting', derivedId(id, 'scanned'), { contactId: id, exhibitionId }));
    if (await dispatch(save(edits, { draftKey: draftKeyOf(draft.route) }))) onSaved({ id, name: contact.name });
  }

  return (
    <AboveKeyboard>
      <Page>
        <PlanUsage entity="contact" />
        <SameContactNotice fields={{ ...contact, id }} onAddMeeting={onAddMeeting} />
        <Section title="Approved fields">
          {!draft.card.name && (
            <TextField
              label="Name"
              isRequired
              hint="This card has no name. Type one to save it."
              autoCapitalize="words"
              value={typed.name}
              onChangeText={(name) => onChange({ name })}
            />
          )}
          <CardDetails fields={draft.card} />
          <SelectField
            label="Exhibition"
            value={exhibitionId ?? NO_EXHIBITION.value}
            options={[NO_EXHIBITION, ...exhibitions.map((exhibition) => ({ value: exhibition.id, label: exhibition.name }))]}
            onChange={(chosen) => onChange({ exhibitionId: chosen })}
          />
        </Section>
      </Page>
      <Row wraps style={styles.bar}>
        <Button mode="outlined" label="Discard" style={styles.button} onPress={onDiscard} />
        <Button label="Save contact" style={styles.button} disabled={isFull || !contact.name} onPress={saveContact} />
      </Row>
    </AboveKeyboard>
  );
}
