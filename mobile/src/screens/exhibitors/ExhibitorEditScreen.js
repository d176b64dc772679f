import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { findSameStand } from '#common/search/duplicates.js';
import { Button } from '#components/Button.js';
import { FormPage, SideBySide } from '#components/form/FormPage.js';
import { FormCode, FormText, PROPER_NAME, Suggestions, VERBATIM } from '#components/form/inputs.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { formatStand } from '#words/format.js';
import { COUNTRY_OPTIONS } from '#words/isoLists.js';
import { rememberChoices, selectRecent } from '#store/session/preferences.js';
import { selectExhibitorsByExhibition, useGroup } from '#store/records/selectors.js';

const CODE = { autoCapitalize: 'characters', autoCorrect: false };

// One show's halls mean nothing at the next.
const hallsAt = (exhibitionId) => `hall/${exhibitionId}`;

function SameStandNotice({ id, onOpen }) {
  const [exhibitionId, hall, booth] = useWatch({ name: ['exhibitor.exhibitionId', 'exhibitor.hall', 'exhibitor.booth'] });
  const twin = findSameStand({ id, hall, booth }, useGroup(selectExhibitorsByExhibition, exhibitionId));
  if (!twin) return null;
  return (
    <Notice icon="content-duplicate" message={`${twin.company} is already at ${formatStand(twin)}.`}>
      <Button mode="text" label="Open it" onPress={() => onOpen(twin)} />
    </Notice>
  );
}

export function ExhibitorEditScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { id, exhibitionId: showForNew } = route.params ?? {};
  const form = useRecordForm((state) => ({
    exhibitor: { id, defaults: { exhibitionId: showForNew, hall: selectRecent(state, hallsAt(showForNew))[0] } },
  }));
  const exhibitionId = useWatch({ control: form.fields.control, name: 'exhibitor.exhibitionId' });
  const isLatest = useSelector((state) => selectExhibitorsByExhibition(state).get(exhibitionId)?.at(-1).id === id);
  const halls = useSelector((state) => selectRecent(state, hallsAt(exhibitionId)));

  const boothFlow = {
    afterSave: { go: () => navigation.replace('ExhibitorDetail', { id: form.id }) },
    nextSteps: [{ label: 'Next: contact', go: () => navigation.replace('ContactEdit', { exhibitionId, exhibitorId: form.id }) }],
  };
  // Correcting an earlier booth says nothing about where the user is now.
  const remember = ({ exhibitor: { fields } }) =>
    dispatch(rememberChoices({ [hallsAt(exhibitionId)]: (form.isNew || isLatest) && fields.hall, country: fields.country }));
  return (
    <FormPage form={form} onSaved={remember} {...(form.isNew && boothFlow)}>
      <Section title="Booth">
        <FormText name="exhibitor.company" next="exhibitor.hall" {...PROPER_NAME} autoFocus={form.isNew} />
        <SideBySide>
          <FormText name="exhibitor.hall" next="exhibitor.booth" selectTextOnFocus {...CODE} />
          <FormText name="exhibitor.booth" next="exhibitor.website" {...CODE} />
        </SideBySide>
        {halls.length > 1 && <Suggestions name="exhibitor.hall" values={halls} toLabel={(hall) => formatStand({ hall })} />}
        <SameStandNotice id={form.id} onOpen={(twin) => navigation.push('ExhibitorDetail', { id: twin.id })} />
      </Section>
      <Section title="Details">
        <FormText name="exhibitor.website" next="exhibitor.notes" inputMode="url" {...VERBATIM} />
        <FormCode name="exhibitor.country" list="country" options={COUNTRY_OPTIONS} />
        <FormText name="exhibitor.notes" />
      </Section>
    </FormPage>
  );
}
