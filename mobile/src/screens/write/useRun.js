import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useDraft } from '#components/form/useDraft.js';
import { logSent, newRun, runKey, stillToWrite } from '#store/commands/write.js';
import { dismissToast } from '#store/session/feedback.js';

const isWorthKeeping = ({ ids, typed, opened }) => ids.length > 1 || Boolean(opened) || Object.keys(typed).length > 0;

/** The run named `to`, who is `left` in it, and the ways to change it. It closes the screen when it ends. */
export function useRun(to) {
  const [store, dispatch, navigation] = [useStore(), useDispatch(), useNavigation()];
  const draftKey = runKey(to);
  const draft = useDraft(draftKey);
  const [run, setRun] = useState(() => store.getState().drafts.get(draftKey) ?? newRun(store.getState().records, to, [to]));
  const [isEnding, setEnding] = useState(false);
  const isSaving = useRef(false);
  const left = stillToWrite(
    useSelector((state) => state.records),
    run,
  );

  function change(changes) {
    const next = { ...run, ...changes };
    setRun(next);
    draft.note(() => (isWorthKeeping(next) ? next : null));
  }

  /** For steps that a kill must not take back. */
  function changeAtOnce(changes) {
    change(changes);
    draft.flush();
  }

  function end() {
    draft.note(() => null);
    draft.flush();
    navigation.goBack();
  }

  async function confirmSent() {
    if (isSaving.current) return;
    isSaving.current = true;
    const isLast = left.length === 1;
    draft.flush();
    setEnding(isLast);
    const isSaved = await dispatch(logSent(run, isLast ? { draftKey } : {}));
    isSaving.current = false;
    if (!isSaved) setEnding(false);
    else if (isLast) navigation.goBack();
    // The toast would lie over the next message, so the screen offers Undo itself.
    else dispatch(dismissToast());
  }

  const skip = () => (left.length > 1 ? changeAtOnce({ skipped: [...run.skipped, left[0]] }) : end());
  return { run, left, isEnding, isKept: isWorthKeeping(run), change, changeAtOnce, confirmSent, skip, end };
}
