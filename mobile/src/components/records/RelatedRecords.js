import { useState } from 'react';
import { Button } from '../Button.js';
import { Section } from '../Page.js';
import { Row } from '../Row.js';
import { StoredRecordCard } from './StoredRecordCard.js';
import { Text } from '../Text.js';

const PAGE = 20;

/** A section that lists other records. `renderAside` gives a button for the end of each row. */
export function RelatedRecords({ entity, records, emptyText, renderAside, ...section }) {
  const [shown, setShown] = useState(PAGE);
  return (
    <Section {...section}>
      {records.length === 0 && <Text tone="subtle">{emptyText}</Text>}
      {records.slice(0, shown).map((record) => (
        <Row key={record.id}>
          <StoredRecordCard isPlain entity={entity} record={record} />
          {renderAside?.(record)}
        </Row>
      ))}
      {records.length > shown && (
        <Button mode="text" label={`Show more (${records.length - shown})`} onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}
