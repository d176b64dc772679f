import { useState } from 'react';
import { useSelector } from 'react-redux';
import { actionText, openActions } from '#common/followUps/rules.js';
import { Badge } from '#components/Badge.js';
import { Button } from '#components/Button.js';
import { Section } from '#components/Page.js';
import { Fill, Row } from '#components/Row.js';
import { TapShield } from '#components/TapShield.js';
import { Text } from '#components/Text.js';
import { describeUrgency } from '#words/followUpWords.js';
import { selectToday } from '#store/session/calendar.js';
import { makeStyles } from '#theme/index.js';

const useStyles = makeStyles(({ size, space }) => ({
  action: { justifyContent: 'flex-end' },
  words: { flexBasis: size.halfField, gap: space.xs },
  label: { marginHorizontal: space.md },
}));

/** Every open action, the earliest due first. */
export function OpenActions({ card: { id, contact, meetings }, followUp }) {
  const styles = useStyles();
  const today = useSelector(selectToday);
  const [finishedId, noteFinished] = useState(null);
  const actions = openActions(meetings);

  function finish(action) {
    noteFinished(action.id);
    followUp.finish(action);
  }

  return (
    <Section
      title={actions.length > 1 ? 'Next actions' : 'Next action'}
      action={<Button mode="text" icon="plus" label="Next step" onPress={() => followUp.plan(id)} />}
    >
      {actions.length === 0 && <Text tone="subtle">Nothing is planned.</Text>}
      {actions.map((action) => (
        <Row key={action.id} wraps style={styles.action}>
          <Fill style={styles.words}>
            <Text selectable>{actionText(action)}</Text>
            <Badge {...describeUrgency(contact, action, today)} />
          </Fill>
          <Button mode="text" label="Snooze" labelStyle={styles.label} onPress={() => followUp.plan(id, action)} />
          <Button mode="contained-tonal" label="Done" labelStyle={styles.label} onPress={() => finish(action)} />
        </Row>
      ))}
      {finishedId && <TapShield key={finishedId} />}
    </Section>
  );
}
