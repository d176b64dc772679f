import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { exhibitionOn } from '#common/cards/scannedCard.js';
import { sameContent } from '#common/records/validation.js';
import { Button } from '#components/Button.js';
import { EmptyState } from '#components/EmptyState.js';
import { Notice } from '#components/Notice.js';
import { Page } from '#components/Page.js';
import { selectToday } from '#store/session/calendar.js';
import { lookUpCard } from '#store/records/ownCard.js';
import { selectExhibitionList } from '#store/records/selectors.js';
import { showError } from '#store/session/feedback.js';
import { detailsToFill } from '../contacts/pastedDetails.js';
import { cardDraft, contactDraft, drop, keep, selectScanDrafts, withTyped } from './scanDrafts.js';
import { Scanner } from './Scanner.js';
import { ScanPreview } from './ScanPreview.js';

const SCANNING = { step: 'scanning' };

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
  const store = useStore();
  const [exhibitionId, chooseExhibition] = useExhibitionChoice();
  const waiting = useSelector(selectScanDrafts, shallowEqual);
  const [{ step, draft, saved }, setScan] = useState(SCANNING);
  // The camera goes on reporting a code until it is off the screen.
  const isLookingUp = useRef(false);

  // Coming back starts at the camera. A card that was not saved is still on offer, as its owner may have walked on.
  useFocusEffect(useCallback(() => () => setScan(SCANNING), []));

  async function open(code) {
    if (isLookingUp.current) return;
    isLookingUp.current = true;
    setScan({ step: 'checking' });
    // Nothing shows until the server has had its say, since it may know that a field is now off.
    const card = await dispatch(lookUpCard(code));
    const kept = selectScanDrafts(store.getState()).find((one) => sameContent(one.card, card)) ?? cardDraft(card, exhibitionId);
    await dispatch(keep(kept));
    setScan((now) => (now.step === 'checking' ? { step: 'preview', draft: kept } : now));
    isLookingUp.current = false;
  }

  function change(values) {
    const changed = withTyped(draft, values);
    if ('exhibitionId' in values) chooseExhibition(values.exhibitionId);
    dispatch(keep(changed));
    setScan({ step, draft: changed });
  }

  function discard(one) {
    dispatch(drop(one));
    setScan(SCANNING);
  }

  const openForm = ({ route }) => navigation.navigate(route.name, route.params);

  async function continueInForm(one) {
    if (await dispatch(keep(one))) openForm(one);
    else dispatch(showError('This device could not store these details. Free some space and try again.'));
  }

  async function typeIn(code) {
    if (!code) return openForm({ route: { name: 'ContactEdit', params: exhibitionId ? { exhibitionId } : {} } });
    const details = await detailsToFill(code).catch(({ message }) => void dispatch(showError(message)));
    return continueInForm(contactDraft({ ...details, exhibitionId }));
  }

  if (step === 'checking') return <Checking />;
  if (step === 'preview') {
    return (
      <ScanPreview
        draft={draft}
        onChange={change}
        onSaved={(contact) => setScan({ step: 'saved', saved: contact })}
        onAddMeeting={({ id, name }) =>
          continueInForm({ ...withTyped(draft, { knownId: id, name: draft.title || name }), card: null })
        }
        onDiscard={() => discard(draft)}
      />
    );
  }
  if (step === 'saved') {
    return (
      <Page>
        <EmptyState icon="account-check-outline" title="Contact saved" hint={`What did you discuss with ${saved.name}?`}>
          <Button icon="pencil-outline" label="Add notes" onPress={() => navigation.navigate('ContactEdit', { id: saved.id })} />
          <Button mode="text" label="Scan another" onPress={() => setScan(SCANNING)} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Scanner
      onCard={open}
      onTypeIn={typeIn}
      waiting={waiting.map((one) => (
        <Notice key={one.parts.contact.id} tone="warning" message={`${one.title || 'A card'} has not been saved.`}>
          {one.card && <Button mode="text" label="Discard" onPress={() => discard(one)} />}
          <Button
            mode="text"
            label="Open"
            onPress={() => (one.card ? setScan({ step: 'preview', draft: one }) : openForm(one))}
          />
        </Notice>
      ))}
    />
  );
}
