import { useDispatch, useSelector } from 'react-redux';
import { ENTITIES } from '#common/records/entities.js';
import { choicesOf } from '#common/records/reading.js';
import { Badge } from '#components/Badge.js';
import { Button } from '#components/Button.js';
import { Section } from '#components/Page.js';
import { Box } from '#components/primitives/elements';
import { Row } from '#components/Row.js';
import { SelectField } from '#components/fields/SelectField';
import { Text } from '#components/Text.js';
import { describeLastContact } from '#words/followUpWords.js';
import { joinParts } from '#words/format.js';
import { describeState } from '#words/labels.js';
import { selectCompanyOf } from '#store/indexes/booths.js';
import { selectToday } from '#store/session/calendar.js';
import { moveContacts } from '#store/commands/followUps.js';
import { makeStyles } from '#theme/index.js';

const useStyles = makeStyles(({ size, space }) => ({
  who: { gap: space.xxs },
  controls: { alignItems: 'flex-end' },
  half: { flexGrow: 1, flexBasis: size.halfField },
  grows: { flexGrow: 1 },
}));

/** Who this is, where things stand, and the ways to move them on. */
export function ContactSummary({ card, followUp }) {
  const { id, contact } = card;
  const styles = useStyles();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const position = joinParts(
    contact.role,
    useSelector((state) => selectCompanyOf(state, contact)),
  );
  const secondary = { mode: 'contained-tonal', style: styles.grows };
  return (
    <Section>
      <Box style={styles.who}>
        <Text selectable variant="heading">
          {contact.name}
        </Text>
        {position ? <Text selectable>{position}</Text> : null}
        <Text tone="subtle">{describeLastContact(card, today)}</Text>
      </Box>
      <Row wraps>
        <Badge {...describeState(contact.followUpState)} />
        {contact.tags.map((tag, index) => (
          <Badge key={index} icon="tag-outline" label={tag} />
        ))}
      </Row>
      <Row wraps style={styles.controls}>
        <SelectField
          label="Follow-up state"
          value={contact.followUpState}
          options={choicesOf(ENTITIES.contact.fields.followUpState, contact.followUpState)}
          style={styles.half}
          onChange={(state) => dispatch(moveContacts([id], state))}
        />
        <Button icon="message-check-outline" label="Log contact" style={styles.grows} onPress={() => followUp.log(id)} />
      </Row>
      <Row wraps>
        <Button {...secondary} icon="email-edit-outline" label="Write" onPress={() => followUp.write([id])} />
        <Button
          {...secondary}
          icon="message-reply-text-outline"
          label="Note an answer"
          onPress={() => followUp.open({ kind: 'answer', ids: [id] })}
        />
      </Row>
    </Section>
  );
}
