// The part of the contact form that a booth fills in: company, show and place, with what is seldom changed.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { placeAt } from '#common/records/booths.js';
import { ActionRow } from '#components/ActionRow.js';
import { Toggle } from '#components/fields/Toggle.js';
import { FormExhibition, FormExhibitor } from '#components/form/FormRelations.js';
import { FormChoice, FormText, PROPER_NAME, VERBATIM } from '#components/form/inputs.js';
import { Notice } from '#components/Notice.js';
import { NONE, selectMeetingsByContact } from '#store/records/selectors.js';
import { joinParts } from '#words/format.js';
import { companyAfterMove, isCorrection, wasWhereFiled } from './contactForm.js';
import { WhereMet } from './MeetingFields.js';
import { boothAt } from './meetings.js';

const FOLDED_AWAY = ['contact.company', 'contact.website', 'contact.relationshipType', 'meeting.place'];

/** A stored contact who is given another show keeps the meetings at the old one, unless they were never there. */
function OldShowNotice({ stored, wasMisfiled, onChange }) {
  const oldShow = useSelector((state) => {
    const meetings = selectMeetingsByContact(state).get(stored.id) ?? NONE;
    const wasMetThere = meetings.some((meeting) => wasWhereFiled(state.records, stored, meeting));
    return wasMetThere && state.records.exhibition.get(stored.exhibitionId);
  });
  if (!oldShow) return null;
  return (
    <>
      <Notice
        message={wasMisfiled ? `The meeting at ${oldShow.name} moves too.` : `The meeting at ${oldShow.name} stays there.`}
      />
      <Toggle label="It was saved under the wrong show" isOn={wasMisfiled} onChange={onChange} />
    </>
  );
}

/** At a booth these stand as one line, until they are opened or hold something else than the booth gave. */
export function FilingFields({ form, isAtBooth }) {
  const store = useStore();
  const { getValues, setValue } = form.fields;
  const [exhibitionId, exhibitorId, wasMisfiled] = useWatch({
    name: ['contact.exhibitionId', 'contact.exhibitorId', 'contact.wasMisfiled'],
  });
  const typed = { exhibitionId, exhibitorId, wasMisfiled };
  const [opened, stored, meeting] = [form.initialOf('contact'), form.originalOf('contact'), form.originalOf('meeting')];
  const place = useSelector((state) => placeAt(state.records, typed));

  const initialOf = (name) => form.initialOf(name.split('.')[0])[name.split('.')[1]];
  const holdsNews = useWatch({ name: FOLDED_AWAY }).some((value, index) => value !== initialOf(FOLDED_AWAY[index]));
  const [isOpen, setOpen] = useState(!isAtBooth);
  if (holdsNews && !isOpen) setOpen(true);
  if (!isOpen)
    return (
      <ActionRow
        icon="chevron-down"
        label="More details"
        detail={joinParts(opened.company, place)}
        onPress={() => setOpen(true)}
      />
    );

  function moveTo(booth) {
    setValue('contact.company', companyAfterMove(store.getState().records, getValues('contact'), booth, opened));
    setValue('contact.exhibitorId', booth.exhibitorId);
  }

  const isMeetingAlong = !meeting || (isCorrection(stored, typed) && wasWhereFiled(store.getState().records, stored, meeting));
  return (
    <>
      {isAtBooth && <FormText name="contact.company" next="contact.website" {...PROPER_NAME} />}
      <FormText name="contact.website" inputMode="url" {...VERBATIM} />
      <FormChoice name="contact.relationshipType" />
      <FormExhibition name="contact.exhibitionId" canBeEmpty beforeChange={(show) => moveTo(boothAt(opened, show))} />
      {stored && exhibitionId && exhibitionId !== stored.exhibitionId ? (
        <OldShowNotice stored={stored} wasMisfiled={wasMisfiled} onChange={(isOn) => setValue('contact.wasMisfiled', isOn)} />
      ) : null}
      <FormExhibitor
        name="contact.exhibitorId"
        exhibitionField="contact.exhibitionId"
        beforeChange={(booth) => moveTo({ exhibitorId: booth })}
      />
      <WhereMet booth={isMeetingAlong ? typed : form.initialOf('meeting')} />
    </>
  );
}
