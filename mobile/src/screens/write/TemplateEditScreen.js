import { useWatch } from 'react-hook-form';
import { PLACEHOLDERS, shippedTemplate, unknownPlaceholders } from '#common/followUps/templates.js';
import { FormPage } from '#components/form/FormPage.js';
import { FormText } from '#components/form/inputs.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { Text } from '#components/Text.js';

const braced = (names) => names.map((name) => `{${name}}`).join(', ');

function UnknownNotice() {
  const unknown = unknownPlaceholders(useWatch({ name: ['template.subject', 'template.body'] }).join('\n'));
  return (
    unknown.length > 0 && (
      <Notice tone="warning" message={`Nothing fills ${braced(unknown)}, so its sentence would be left out.`} />
    )
  );
}

/** Takes `{ id }`, or `{ replaces }` to make one's own version of a shipped template, or nothing for a new one. */
export function TemplateEditScreen({ route: { params: { id, replaces } = {} } }) {
  const form = useRecordForm(() => ({ template: { id, defaults: { ...shippedTemplate(replaces), replaces } } }));
  return (
    <FormPage form={form}>
      <Section>
        <FormText name="template.name" next="template.subject" />
        <FormText name="template.subject" next="template.body" />
        <FormText name="template.body" numberOfLines={16} />
        <UnknownNotice />
      </Section>
      <Section title="Filled in for each person">
        <Text selectable>{braced(PLACEHOLDERS)}</Text>
        <Text tone="subtle">
          A sentence is left out when its value is missing. To leave out less, put that part in [square brackets]. Your name and
          company come from My Card.
        </Text>
      </Section>
    </FormPage>
  );
}
