import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { newestFirst } from '#common/followUps/rules.js';
import { newId } from '#services/ids.js';
import { selectPeopleByBooth } from '#store/indexes/booths.js';
import { selectWaitingContact } from '#store/indexes/waiting.js';
import { NONE, selectMeetingsByContact } from '#store/records/selectors.js';
import { besideDraft, draftKeyOf } from './useDraft.js';

const SAME_VISIT_MS = 60 * 60_000;

/** The id of whoever is showing the products at a booth: the person who waits there as a draft, or was met there just now. */
function personAt(state, exhibitorId) {
  const waiting = selectWaitingContact(state, ({ typed }) => typed.exhibitorId === exhibitorId);
  if (waiting) return waiting.typed.knownId || waiting.id;
  const visits = (selectPeopleByBooth(state).get(exhibitorId) ?? NONE).flatMap(({ id }) =>
    (selectMeetingsByContact(state).get(id) ?? NONE).filter((meeting) => meeting.exhibitorId === exhibitorId),
  );
  const [latest] = newestFirst(visits);
  return latest && Math.abs(Date.now() - Date.parse(latest.createdAt)) < SAME_VISIT_MS ? latest.contactId : undefined;
}

/** The ways on from a booth's screens. */
export function useBoothFlow() {
  const navigation = useNavigation();
  const store = useStore();

  /** Closes every screen of the last booth, so that Save and Back lead to the show. A form left at an earlier booth stays a draft. */
  function openNextBooth({ exhibitionId, exhibitorId }) {
    const form = { key: newId(), name: 'ExhibitorEdit', params: { exhibitionId, leftId: exhibitorId } };
    if (store.getState().drafts.has(draftKeyOf(form))) form.params = besideDraft(form.params);
    const stack = navigation.getState();
    const show = stack.routes.findLastIndex(({ name }, index) => name === 'ExhibitionDetail' || index === 0);
    navigation.reset({ ...stack, index: show + 1, routes: [...stack.routes.slice(0, show + 1), form] });
  }

  /** A form's next steps. `boothOf(edits)` gives `{ exhibitionId, exhibitorId, contactId? }`: where the user is, and with whom. */
  const stepsFrom = (boothOf) => ({
    nextProduct: { label: 'Next: product', canSkip: true, go: (edits) => navigation.replace('ProductEdit', boothOf(edits)) },
    nextBooth: { label: 'Next booth', canSkip: true, go: (edits) => openNextBooth(boothOf(edits)) },
  });

  return { openNextBooth, stepsFrom, personAt: (exhibitorId) => personAt(store.getState(), exhibitorId) };
}
