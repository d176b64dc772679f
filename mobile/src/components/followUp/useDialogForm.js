import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { namesOf } from '#words/followUpWords.js';
import { dismissToast } from '#store/session/feedback.js';
import { useDraft } from '../form/useDraft.js';

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * What is typed into a `dialog`, kept as a draft of this `noun` until it is saved or discarded.
 * `open(state)` is called once, and gives the `typed` values to begin with and the records `seen` then.
 * Only a change to the values named in `worded` is worth a draft, or a question at Cancel.
 */
export function useDialogForm({ dialog, onClose }, { noun, subjectId = dialog.ids[0], worded, open }) {
  const store = useStore();
  const draftKey = [dialog.kind, subjectId, dialog.ids.length].join('/');
  const [start] = useState(() => {
    const state = store.getState();
    const fresh = open(state);
    return { title: namesOf(state.records, dialog.ids), initial: fresh.typed, ...fresh, ...state.drafts.get(draftKey) };
  });
  const [typed, setTyped] = useState(start.typed);
  const [isAsking, setAsking] = useState(false);
  const [failure, setFailure] = useState(null);
  const draft = useDraft(draftKey);
  const isSaving = useRef(false);
  const hasWords = (values) => worded.some((name) => !isSame(values[name], start.initial[name]));

  function change(changes) {
    if (isSaving.current) return;
    const next = { ...typed, ...changes };
    setAsking(false);
    setTyped(next);
    const route = { name: 'ContactDetail', params: { id: dialog.ids[0], resume: draftKey } };
    draft.note(() => (hasWords(next) ? { ...start, route, entity: noun, dialog, typed: next } : null));
  }

  function discard() {
    if (hasWords(typed)) draft.note(() => null);
    onClose();
  }

  /** Dispatches `command(options)` once, however often it is tapped. A dialog covers the toast, so a refusal moves to `failure`. */
  async function submit(command) {
    if (isSaving.current) return;
    isSaving.current = true;
    draft.flush();
    if (await store.dispatch(command({ draftKey }))) return onClose();
    isSaving.current = false;
    setFailure(store.getState().toast?.message);
    store.dispatch(dismissToast());
  }

  return {
    ...start,
    typed,
    change,
    submit,
    failure,
    isAsking,
    hasWords: hasWords(typed),
    discard,
    ask: () => setAsking(true),
    /** The props that make an input hold one of the values. */
    bind: (name) => ({ value: typed[name], onChange: (value) => change({ [name]: value }) }),
    bindText: (name) => ({ value: typed[name], onChangeText: (value) => change({ [name]: value }) }),
  };
}
