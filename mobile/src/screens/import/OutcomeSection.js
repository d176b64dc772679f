import { View } from 'react-native';
import { upgradeNote } from '#common/plans.js';
import { formatStand } from '#common/records/booths.js';
import { ENTITIES } from '#common/records/entities.js';
import { Badge } from '#components/Badge.js';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { Fill, Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { makeStyles } from '#theme/index.js';
import { countOf, formatPrice, joinParts } from '#words/format.js';
import { countryName } from '#words/isoLists.js';

const MOST_REMARKS = 10;
const OUTCOMES = {
  new: { label: 'new', tone: 'success' },
  filled: { label: 'known, filled in', tone: 'info' },
  same: { label: 'known', tone: 'neutral' },
  faulty: { label: 'faulty', tone: 'error' },
  overLimit: { label: 'over the limit', tone: 'warning' },
};

const useStyles = makeStyles(({ colors, size, space }) => ({
  record: { gap: space.xxs, paddingTop: space.md, borderTopWidth: size.line, borderTopColor: colors.border },
}));

function describeRemark({ reason, example, isFault, count, lines }, noun) {
  const which = lines.length ? `${noun}${count > 1 ? 's' : ''} ${lines.join(', ')}` : countOf(count, 'record');
  const more = lines.length && count > lines.length ? ` and ${(count - lines.length).toLocaleString('en')} more` : '';
  return `${which}${more}${isFault ? ', not imported' : ''}. ${reason}${(example && !isFault) || !lines.length ? `: “${example}”` : '.'}`;
}

function RecordPreview({ entity, record, outcome }) {
  const { titleField } = ENTITIES[entity];
  const lines = [
    joinParts(
      record.role,
      titleField !== 'company' && record.company,
      formatStand(record),
      countryName(record.country),
      formatPrice(record),
    ),
    joinParts(...(record.emails ?? []), ...(record.phones ?? []), record.handle, record.website),
    record.tags?.length && `Tags: ${record.tags.join(', ')}`,
  ];
  return (
    <View style={useStyles().record}>
      <Row>
        <Fill>
          <Text variant="title" numberOfLines={2}>
            {record[titleField]}
          </Text>
        </Fill>
        <Badge {...OUTCOMES[outcome]} />
      </Row>
      {lines.map((line, index) => (line ? <Text key={index}>{line}</Text> : null))}
      {record.notes && (
        <Text variant="caption" tone="subtle" numberOfLines={3}>
          {record.notes}
        </Text>
      )}
    </View>
  );
}

/** How many rows are new, known and faulty, why, and the first of them as they will be saved. */
export function OutcomeSection({ preview: { counts, remarks, firstRows, exceeds, areCards } }) {
  const total = counts.new + counts.filled + counts.same;
  return (
    <Section title="Preview">
      <Row wraps>
        {Object.entries(OUTCOMES).map(
          ([outcome, { label, tone }]) =>
            counts[outcome] > 0 && <Badge key={outcome} tone={tone} label={`${counts[outcome].toLocaleString('en')} ${label}`} />,
        )}
      </Row>
      {exceeds && <Notice tone="warning" message={`This export has more than your plan has room for. ${upgradeNote(exceeds)}`} />}
      {counts.overLimit > 0 && (
        <Notice
          tone="warning"
          message={`There is no room for the last ${countOf(counts.overLimit, 'new contact')}. ${upgradeNote('contact')} Then import this again: no one is doubled.`}
        />
      )}
      {remarks.slice(0, MOST_REMARKS).map((remark) => (
        <Notice
          key={remark.reason}
          tone={remark.isFault ? 'error' : 'info'}
          message={describeRemark(remark, areCards ? 'Card' : 'Row')}
        />
      ))}
      {remarks.length > MOST_REMARKS && (
        <Text tone="subtle">{`And ${countOf(remarks.length - MOST_REMARKS, 'more remark')}.`}</Text>
      )}
      {firstRows.map((row, index) => (
        <RecordPreview key={index} {...row} />
      ))}
      {firstRows.length > 0 && total > firstRows.length && (
        <Text variant="caption" tone="subtle">{`The first ${firstRows.length} of ${total.toLocaleString('en')}.`}</Text>
      )}
    </Section>
  );
}
