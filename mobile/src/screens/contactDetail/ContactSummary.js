import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { actionText } from '#common/followUps/rules.js';
import { ENTITIES } from '#common/records/entities.js';
import { choicesOf } from '#common/records/reading.js';
import { Badge } from '#components/Badge.js';
import { Button } from '#components/Button.js';
import { NextActionDialog } from '#components/followUp/NextActionDialog.js';
import { useFollowUp } from '#components/followUp/useFollowUp.js';
import { Section } from '#components/Page.js';
import { Fill, Row } from '#components/Row.js';
import { SelectField } from '#components/fields/SelectField';
import { Text } from '#components/Text.js';
import { describeLastContact, describeUrgency } from '#words/followUpWords.js';
import { joinParts } from '#words/format.js';
import { describeState } from '#words/labels.js';
import { selectToday } from '#store/session/calendar.js';
import { moveContacts } from '#store/commands/followUps.js';
import { makeStyles } from '#theme/index.js';

const useStyles = makeStyles(({ size }) => ({
  top: { alignItems: 'flex-start' },
  controls: { alignItems: 'flex-end' },
  half: { flexGrow: 1, flexBasis: size.halfField },
  grows: { flexGrow: 1 },
}));

/** Who this is, where things stand, and what to do next. */
export function ContactSummary({ card: { id, contact, action } }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const [plannedId, plan] = useState(null);
  const { log, finish } = useFollowUp(plan);
  const position = joinParts(contact.role, contact.company);
  return (
    <>
      <Section>
        <Row style={styles.top}>
          <Fill>
            <Text selectable variant="heading">
              {contact.name}
            </Text>
            {position ? <Text selectable>{position}</Text> : null}
            <Text tone="subtle">{describeLastContact(contact, today)}</Text>
          </Fill>
          <Badge {...describeState(contact.followUpState)} />
        </Row>
        {contact.tags.length > 0 && (
          <Row wraps>
            {contact.tags.map((tag, index) => (
              <Badge key={index} icon="tag-outline" label={tag} />
            ))}
          </Row>
        )}
        <Row wraps style={styles.controls}>
          <SelectField
            label="Follow-up state"
            value={contact.followUpState}
            options={choicesOf(ENTITIES.contact.fields.followUpState, contact.followUpState)}
            style={styles.half}
            onChange={(state) => dispatch(moveContacts([id], state))}
          />
          <Button icon="message-check-outline" label="Log contact" style={styles.grows} onPress={() => log(id)} />
        </Row>
      </Section>
      <Section
        title="Next action"
        action={
          action && (
            <View>
              <Badge {...describeUrgency(contact, action, today)} />
            </View>
          )
        }
      >
        {action ? <Text selectable>{actionText(action)}</Text> : <Text tone="subtle">Nothing is planned.</Text>}
        <Row wraps>
          {action && (
            <Button mode="contained-tonal" icon="check" label="Done" style={styles.grows} onPress={() => finish(action)} />
          )}
          <Button
            mode="outlined"
            label={action ? 'Snooze or edit' : 'Set next action'}
            style={styles.grows}
            onPress={() => plan(id)}
          />
        </Row>
      </Section>
      {plannedId && <NextActionDialog ids={[plannedId]} onClose={() => plan(null)} />}
    </>
  );
}
