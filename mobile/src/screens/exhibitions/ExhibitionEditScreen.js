import { useDispatch } from 'react-redux';
import { FormPage } from '#components/form/FormPage.js';
import { FormCode, FormDate, FormText } from '#components/form/inputs.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Section } from '#components/Page.js';
import { COUNTRY_OPTIONS } from '#words/isoLists.js';
import { rememberChoices } from '#store/session/preferences.js';

export function ExhibitionEditScreen({ route }) {
  const dispatch = useDispatch();
  const form = useRecordForm(({ today }) => ({
    exhibition: { id: route.params?.id, defaults: { startDate: today, endDate: today } },
  }));

  function bringEndAlong(start) {
    const { getFieldState, setValue } = form.fields;
    if (form.isNew && start && !form.isRestored && !getFieldState('exhibition.endDate').isDirty)
      setValue('exhibition.endDate', start);
  }

  return (
    <FormPage form={form} onSaved={({ exhibition }) => dispatch(rememberChoices({ country: exhibition.fields.country }))}>
      <Section title="Show">
        <FormText name="exhibition.name" next="exhibition.venue" autoCapitalize="words" autoFocus={form.isNew} />
        <FormText name="exhibition.venue" next="exhibition.city" autoCapitalize="words" />
        <FormText name="exhibition.city" autoCapitalize="words" />
        <FormCode name="exhibition.country" list="country" options={COUNTRY_OPTIONS} />
      </Section>
      <Section title="Dates">
        <FormDate name="exhibition.startDate" checks="exhibition.endDate" beforeChange={bringEndAlong} />
        <FormDate name="exhibition.endDate" />
      </Section>
    </FormPage>
  );
}
