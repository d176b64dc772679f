import { Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { makeStyles } from '#theme/index.js';

const useStyles = makeStyles(() => ({ actions: { justifyContent: 'flex-end' } }));

/** One thing to decide: whose it is, what happened, and the buttons that settle it. */
export function ReviewCard({ title, story, actions, children }) {
  const styles = useStyles();
  return (
    <Section title={title}>
      <Text tone="subtle">{story}</Text>
      {children}
      <Row wraps style={styles.actions}>
        {actions}
      </Row>
    </Section>
  );
}
