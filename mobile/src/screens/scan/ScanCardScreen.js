import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { exhibitionOn } from '#common/cards/scannedCard.js';
import { Button } from '#components/Button.js';
import { EmptyState } from '#components/EmptyState.js';
import { Notice } from '#components/Notice.js';
import { Page } from '#components/Page.js';
import { selectToday } from '#store/session/calendar.js';
import { lookUpCard } from '#store/records/ownCard.js';
import { selectExhibitionList } from '#store/records/selectors.js';
import { Scanner } from './Scanner.js';
import { ScanPreview } from './ScanPreview.js';

/** The show that is on today, unless the user has chosen otherwise today. */
function useExhibitionChoice() {
  const today = useSelector(selectToday);
  const exhibitions = useSelector(selectExhibitionList);
  const [choice, setChoice] = useState(null);
  const exhibition = choice?.day === today ? exhibitions.find(({ id }) => id === choice.id) : exhibitionOn(today, exhibitions);
  return [exhibition?.id, (id) => setChoice({ id, day: today })];
}

const Checking = () => <EmptyState icon="card-search-outline" title="Card read" hint="Checking for newer details…" />;

export function ScanCardScreen({ navigation }) {
  const dispatch = useDispatch();
  const [exhibitionId, chooseExhibition] = useExhibitionChoice();
  const [step, setStep] = useState('scanning');
  const [unsaved, setUnsaved] = useState(null);
  const [saved, setSaved] = useState(null);
  // The camera goes on reporting a code until it is off the screen.
  const isLookingUp = useRef(false);

  // Coming back starts at the camera. A card that was not saved is still on offer, as its owner may have walked on.
  useFocusEffect(useCallback(() => () => setStep('scanning'), []));

  async function open(card) {
    if (isLookingUp.current) return;
    isLookingUp.current = true;
    setStep('checking');
    // Nothing shows until the server has had its say, since it may know that a field is now off.
    setUnsaved(await dispatch(lookUpCard(card)));
    setStep((now) => (now === 'checking' ? 'preview' : now));
    isLookingUp.current = false;
  }

  function discard() {
    setUnsaved(null);
    setStep('scanning');
  }

  function finish(contact) {
    setUnsaved(null);
    setSaved(contact);
    setStep('saved');
  }

  function addMeeting({ id }) {
    discard();
    navigation.navigate('MeetingEdit', { contactId: id, ...(exhibitionId && { exhibitionId }) });
  }

  if (step === 'checking') return <Checking />;
  if (step === 'preview') {
    return (
      <ScanPreview
        fields={unsaved}
        exhibitionId={exhibitionId}
        onChooseExhibition={chooseExhibition}
        onSaved={finish}
        onAddMeeting={addMeeting}
        onDiscard={discard}
      />
    );
  }
  if (step === 'saved') {
    return (
      <Page>
        <EmptyState icon="account-check-outline" title="Contact saved" hint={`What did you discuss with ${saved.name}?`}>
          <Button icon="pencil-outline" label="Add notes" onPress={() => navigation.navigate('ContactEdit', { id: saved.id })} />
          <Button mode="text" label="Scan another" onPress={discard} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Scanner exhibitionId={exhibitionId} onCard={open}>
      {unsaved && (
        <Notice tone="warning" message={`${unsaved.name ?? 'The last card'} has not been saved.`}>
          <Button mode="text" label="Discard" onPress={discard} />
          <Button mode="text" label="Open" onPress={() => setStep('preview')} />
        </Notice>
      )}
    </Scanner>
  );
}
