import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { sameContent } from '#common/records/validation.js';

/**
 * A form that is out of sight can be continued in another tab. Once it is back in sight, it then opens afresh: on the draft as
 * it is now, or on the record that the draft became. `close` retires this form, and gives false if it is closing already.
 */
export function useHandOver({ draftKey, entity, subject, flush, ownDraft, close }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const store = useStore();
  const left = useRef(null);

  useEffect(() => {
    function leave() {
      flush();
      left.current = { draft: store.getState().drafts.get(draftKey) };
    }
    function comeBack() {
      const { drafts, records } = store.getState();
      const draft = drafts.get(draftKey);
      const isSaved = !subject.original && records[entity].has(subject.id);
      const isContinued = left.current && draft !== left.current.draft && !sameContent(draft, ownDraft());
      if ((isSaved || isContinued) && close()) navigation.replace(name, isSaved ? { id: subject.id } : params);
    }
    const stoppers = [navigation.addListener('blur', leave), navigation.addListener('focus', comeBack)];
    return () => stoppers.forEach((stop) => stop());
  });
}
