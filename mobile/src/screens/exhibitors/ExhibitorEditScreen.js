import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { formatStand } from '#common/records/booths.js';
import { fillInAndNote } from '#common/records/combine.js';
import { changing } from '#common/records/edits.js';
import { moveExhibitorEdits } from '#common/records/move.js';
import { companyKey, findSameStand } from '#common/search/duplicates.js';
import { fold } from '#common/text.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { FormPage, SideBySide } from '#components/form/FormPage.js';
import { FormExhibition } from '#components/form/FormRelations.js';
import { FormCode, FormText, PROPER_NAME, Suggestions, VERBATIM } from '#components/form/inputs.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Section } from '#components/Page.js';
import { NextPlannedBooth } from '#components/records/NextPlannedBooth.js';
import { Text } from '#components/Text.js';
import { selectExhibitorsByExhibition } from '#store/records/selectors.js';
import { rememberChoices, selectRecent } from '#store/session/preferences.js';
import { COUNTRY_OPTIONS } from '#words/isoLists.js';
import { CompanySuggestions, TypedEarlierBooth } from './KnownCompanies.js';
import { SameStandNotice } from './SameStandNotice.js';

const CODE = { autoCapitalize: 'characters', autoCorrect: false };

// One show's halls mean nothing at the next.
const hallsAt = (exhibitionId) => `hall/${exhibitionId}`;

/** Takes `{ id }`, or for a new exhibitor `{ exhibitionId, leftId? }`, where `leftId` is the booth before. */
export function ExhibitorEditScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { id, exhibitionId: showForNew, leftId } = route.params ?? {};
  const form = useRecordForm((state) => ({
    exhibitor: { id, defaults: { exhibitionId: showForNew, hall: selectRecent(state, hallsAt(showForNew))[0] } },
  }));
  const { control, getValues, setFocus, setValue } = form.fields;
  const exhibitionId = useWatch({ control, name: 'exhibitor.exhibitionId' });
  const isLatest = useSelector((state) => selectExhibitorsByExhibition(state).get(exhibitionId)?.at(-1).id === id);
  const halls = useSelector((state) => selectRecent(state, hallsAt(exhibitionId)));
  const [handingOver, setHandingOver] = useState(null);
  const taken = useRef(null);

  const goOn = {
    toBooth: (exhibitorId) => navigation.replace('ExhibitorDetail', { id: exhibitorId }),
    toContact: (exhibitorId) => navigation.replace('ContactEdit', { exhibitionId, exhibitorId }),
  };

  async function leaveFor({ twin, go, edits }) {
    setHandingOver(null);
    if (await form.commit(edits)) go(twin.id);
  }

  /** Drops this form for the exhibitor that the show has already. Details that would be lost are offered to it first. */
  function giveWayTo(twin, go) {
    const { hall, booth, website, country, notes } = form.readEdits().exhibitor.fields;
    const isOtherStand = booth && !findSameStand({ hall, booth }, [twin]);
    const fields = fillInAndNote('exhibitor', twin, { ...(isOtherStand && { hall, booth }), website, country, notes });
    if (Object.keys(fields).length) setHandingOver({ twin, go, edits: [changing('exhibitor', twin, fields)] });
    else leaveFor({ twin, go, edits: [] });
  }

  /** Fills the blanks from a known company, in place of what the one before it filled in. */
  function fillFrom(known) {
    for (const name of ['website', 'country']) {
      const typed = getValues(`exhibitor.${name}`);
      if (!typed || typed === taken.current?.[name]) setValue(`exhibitor.${name}`, known?.[name] ?? '');
    }
    taken.current = known;
  }

  function takeCompany(known) {
    if (known.exhibitionId === exhibitionId) return giveWayTo(known, goOn.toBooth);
    setValue('exhibitor.company', known.company, { shouldValidate: true });
    fillFrom(known);
    return setFocus('exhibitor.hall');
  }

  const forgetOtherCompany = () =>
    taken.current && companyKey(taken.current.company) !== companyKey(getValues('exhibitor.company')) && fillFrom(null);

  // What was typed about another company stays a draft.
  function takePlanned(planned) {
    const isSameCompany = fold(planned.company).includes(fold(getValues('exhibitor.company').trim()));
    return isSameCompany ? giveWayTo(planned, goOn.toContact) : goOn.toContact(planned.id);
  }

  function toEdits({ exhibitor }) {
    const movedTo = exhibitor.original && exhibitor.fields.exhibitionId;
    return [exhibitor, ...(movedTo ? moveExhibitorEdits(store.getState().records, exhibitor.original, movedTo) : [])];
  }

  // Correcting an earlier booth says nothing about where the user is now.
  const remember = ({ exhibitor: { fields } }) =>
    dispatch(rememberChoices({ [hallsAt(exhibitionId)]: (form.isNew || isLatest) && fields.hall, country: fields.country }));
  const boothFlow = {
    afterSave: { go: () => goOn.toBooth(form.id) },
    nextSteps: [{ label: 'Next: contact', go: () => goOn.toContact(form.id) }],
    notice: !form.draftNote && <NextPlannedBooth exhibitionId={exhibitionId} leftId={leftId} onPick={takePlanned} />,
  };
  return (
    <FormPage form={form} toEdits={toEdits} onSaved={remember} {...(form.isNew && boothFlow)}>
      <Section title="Booth">
        <FormText
          name="exhibitor.company"
          next="exhibitor.hall"
          {...PROPER_NAME}
          autoFocus={form.isNew}
          onBlur={forgetOtherCompany}
        />
        {form.isNew && <CompanySuggestions onTake={takeCompany} />}
        <SideBySide>
          <FormText name="exhibitor.hall" next="exhibitor.booth" selectTextOnFocus {...CODE} />
          <FormText name="exhibitor.booth" next="exhibitor.website" {...CODE} />
        </SideBySide>
        {halls.length > 1 && <Suggestions name="exhibitor.hall" values={halls} toLabel={(hall) => formatStand({ hall })} />}
        <SameStandNotice
          id={form.id}
          onOpen={(twin) => (form.isNew ? giveWayTo(twin, goOn.toBooth) : navigation.push('ExhibitorDetail', { id: twin.id }))}
        />
        {form.isNew && <TypedEarlierBooth />}
      </Section>
      <Section title="Details">
        <FormText name="exhibitor.website" next="exhibitor.notes" inputMode="url" {...VERBATIM} />
        <FormCode name="exhibitor.country" list="country" options={COUNTRY_OPTIONS} />
        <FormText name="exhibitor.notes" />
        {!form.isNew && <FormExhibition name="exhibitor.exhibitionId" />}
        {!form.isNew && exhibitionId !== form.initialOf('exhibitor').exhibitionId && (
          <Text tone="subtle">Its people, their meetings here and its products move with it.</Text>
        )}
      </Section>
      {handingOver && (
        <ConfirmDialog
          title={`Open ${handingOver.twin.company}?`}
          message="The details that you typed here are added to it."
          confirmLabel="Add and open"
          isDanger={false}
          onConfirm={() => leaveFor(handingOver)}
          onDismiss={() => setHandingOver(null)}
        />
      )}
    </FormPage>
  );
}
