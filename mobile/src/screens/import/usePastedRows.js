import { useState } from 'react';
import { useSelector } from 'react-redux';
import { draftKeyOf, useDraft } from '#components/form/useDraft.js';

/** The text of the paste box, kept as a draft until it is imported or cleared. */
export function usePastedRows({ name, params }) {
  const key = draftKeyOf({ name, params });
  const kept = useSelector((state) => state.drafts.get(key)?.text);
  const [text, setShown] = useState(kept ?? '');
  const draft = useDraft(key);
  function setText(next) {
    setShown(next);
    draft.note(() => (next.trim() ? { route: { name, params }, entity: 'import', text: next } : null));
  }
  return { text, setText };
}
