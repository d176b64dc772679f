import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { newId } from '#services/ids.js';
import { keepDraft } from '#store/commands/save.js';

const DELAY_MS = 200;

/** A form's draft belongs to its screen and parameters, wherever the user came from. */
export const draftKeyOf = ({ name, params = {} }) =>
  JSON.stringify([
    name,
    ...Object.entries(params)
      .filter(([key, value]) => value && key !== 'leftId')
      .sort(),
  ]);

/** The parameters of one more form of the same kind, which leaves the first one's draft alone. */
export const besideDraft = (params) => ({ ...params, draft: newId() });

function createKeeper(write) {
  let timer = null;
  let waiting = null;
  function flush() {
    clearTimeout(timer);
    if (waiting) write(waiting());
    timer = waiting = null;
  }
  return {
    flush,
    note(makeContent) {
      waiting = makeContent;
      timer ??= setTimeout(flush, DELAY_MS);
    },
  };
}

/** Gives `note(makeContent)`, which stores the draft shortly, and at once if the form or the app closes first. `flush` does it now. */
export function useDraft(key) {
  const dispatch = useDispatch();
  const [keeper] = useState(() => createKeeper((content) => dispatch(keepDraft(key, content))));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', keeper.flush);
    return () => {
      subscription.remove();
      keeper.flush();
    };
  }, [keeper]);
  return keeper;
}
