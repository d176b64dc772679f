import { useNavigation } from '@react-navigation/native';
import { Button } from '#components/Button.js';
import { Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';

export function DuplicatesSection() {
  const navigation = useNavigation();
  return (
    <Section title="Duplicates">
      <Text tone="subtle">Contacts and exhibitors that seem to have been captured twice.</Text>
      <Row>
        <Button mode="contained-tonal" icon="call-merge" label="Find duplicates" onPress={() => navigation.push('Duplicates')} />
      </Row>
    </Section>
  );
}
