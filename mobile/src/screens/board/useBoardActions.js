import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useFollowUp } from '#components/followUp/useFollowUp.js';
import { useLatest } from '#components/useLatest.js';
import { moveContacts } from '#store/commands/followUps.js';

const DOUBLE_TAP_MS = 400;

/** All that can be done to cards, by touch, mouse or key. The result keeps its identity. `openDialog` takes `{ kind, ids }`. */
export function useBoardActions(selection, openDialog) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const plan = useCallback((id) => openDialog({ kind: 'plan', ids: [id] }), [openDialog]);
  const { log, finish } = useFollowUp(plan);
  const [toggle, selectColumn] = [useLatest(selection.toggle), useLatest(selection.selectColumn)];

  const press = useLatest((card, { shiftKey, ctrlKey, metaKey } = {}) => {
    if (shiftKey) selection.extendTo(card);
    else if (selection.selected || ctrlKey || metaKey) selection.toggle(card);
    else navigation.navigate('ContactDetail', { id: card.id });
  });

  const move = useLatest(async (ids, state) => {
    const isSaved = await dispatch(moveContacts(ids, state));
    if (isSaved && selection.selected?.has(ids[0])) selection.clear();
    return isSaved;
  });

  // The next card slides under the finger, where the second tap of a double tap would fall on it.
  const tappedAt = useRef(0);
  const once = useLatest((act) => {
    const now = Date.now();
    if (Math.abs(now - tappedAt.current) < DOUBLE_TAP_MS) return;
    tappedAt.current = now;
    act();
  });

  return useMemo(
    () => ({
      press,
      once,
      move,
      log,
      finish,
      plan,
      toggle,
      selectColumn,
      planAll: (ids) => openDialog({ kind: 'plan', ids }),
      tag: (ids) => openDialog({ kind: 'tag', ids }),
      openMenu: (id) => openDialog({ kind: 'menu', ids: [id] }),
    }),
    [finish, log, move, once, openDialog, plan, press, selectColumn, toggle],
  );
}
