import { followMergeEdits } from '#common/records/merge.js';
import { repeatWhenIdle } from '#services/idle.js';
import { selectIsDownloaded } from '../session/sync.js';
import { mergeFollowed } from './undoSteps.js';

/** Keeps handing each survivor of a merge what reaches the merged-away record. Gives a function that stops it. */
export const followMerges =
  () =>
  (dispatch, getState, { account }) => {
    let stopWaiting = null;

    function follow() {
      stopWaiting = null;
      const state = getState();
      // The next page of a pull may hold the Undo of a merge.
      const edits = selectIsDownloaded(state) ? followMergeEdits(state.records) : [];
      // What cannot be stored stays where it is, in sight, and is tried again at the next change.
      if (edits.length)
        account.save(edits).then(
          (undo) => dispatch(mergeFollowed(undo)),
          () => {},
        );
    }

    function followSoon() {
      if (getState().records.merge.size) stopWaiting ??= repeatWhenIdle(follow);
    }

    followSoon();
    const unsubscribe = account.subscribe(({ drafts }) => drafts || followSoon());
    return () => {
      unsubscribe();
      stopWaiting?.();
    };
  };
