import { Section } from '#components/Page.js';
import { ImportButton } from '#components/records/ImportButton.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';

export function ImportSection() {
  return (
    <Section title="Import a list">
      <Text>Bring in an address book, an exhibitor list or an export of this app. It works offline.</Text>
      <Row wraps>
        <ImportButton mode="contained-tonal" />
      </Row>
    </Section>
  );
}
