import { useSelector } from 'react-redux';
import { ENTITIES } from '#common/records/entities.js';
import { LIMITED_ENTITIES } from '#common/plans.js';
import { Badge } from '#components/Badge.js';
import { Section } from '#components/Page.js';
import { useUsage } from '#components/records/PlanUsage.js';
import { Fill, Row } from '#components/Row.js';
import { PlanHelp } from '#components/session/operator.js';
import { Text } from '#components/Text.js';
import { capitalise } from '#words/labels.js';
import { selectUser } from '#store/session/slice.js';

function Usage({ entity }) {
  const { used, allowed, isFull } = useUsage(entity);
  return (
    <Row>
      <Fill>
        <Text>{ENTITIES[entity].label}s</Text>
      </Fill>
      <Text variant="strong" tone={isFull ? 'warning' : undefined}>
        {allowed === Infinity ? `${used}, no limit` : `${used}/${allowed}`}
      </Text>
    </Row>
  );
}

export function PlanSection() {
  const { plan } = useSelector(selectUser);
  return (
    <Section title="Plan and limits">
      <Badge tone="primary" label={`${capitalise(plan)} plan`} />
      {LIMITED_ENTITIES.map((entity) => (
        <Usage key={entity} entity={entity} />
      ))}
      <PlanHelp />
    </Section>
  );
}
