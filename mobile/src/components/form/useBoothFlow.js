import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { besideDraft, draftKeyOf } from './useDraft.js';
import { newId } from '#services/ids.js';

/** The ways on from a booth's screens. */
export function useBoothFlow() {
  const navigation = useNavigation();
  const store = useStore();

  /** Closes every screen of the last booth, so that Save and Back lead to the show. A form left at an earlier booth stays a draft. */
  function openNextBooth(exhibitionId) {
    const form = { key: newId(), name: 'ExhibitorEdit', params: { exhibitionId } };
    if (store.getState().drafts.has(draftKeyOf(form))) form.params = besideDraft(form.params);
    const stack = navigation.getState();
    const show = stack.routes.findLastIndex(({ name }, index) => name === 'ExhibitionDetail' || index === 0);
    navigation.reset({ ...stack, index: show + 1, routes: [...stack.routes.slice(0, show + 1), form] });
  }

  /** A form's next steps. `boothOf(edits)` gives `{ exhibitionId, exhibitorId, contactId? }`: where the user is, and with whom. */
  const stepsFrom = (boothOf) => ({
    nextProduct: { label: 'Next: product', canSkip: true, go: (edits) => navigation.replace('ProductEdit', boothOf(edits)) },
    nextBooth: { label: 'Next booth', canSkip: true, go: (edits) => openNextBooth(boothOf(edits).exhibitionId) },
  });

  return { openNextBooth, stepsFrom };
}
