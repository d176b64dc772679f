import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useIsInView, useRouteBeside } from '#components/beside.js';
import { useFollowUp } from '#components/followUp/useFollowUp.js';
import { useOpenDialogs } from '#components/openDialogs.js';
import { useLatest } from '#components/useLatest.js';
import { finishActions, moveContacts } from '#store/commands/followUps.js';
import { undoLast } from '#store/commands/save.js';
import { selectCard } from '#store/indexes/board.js';
import { useHeldCards } from './useHeldCards.js';
import { useSelection } from './useSelection.js';

const contactsIn = (edits = []) => [
  ...new Set(
    edits.flatMap(({ entity, id, original, fields }) => (entity === 'contact' ? id : ((original ?? fields)?.contactId ?? []))),
  ),
];

/**
 * Working lists of cards, by touch, mouse or key. Gives the `lanes` to draw, the `selection`, the open `dialog`, the contact
 * that is open beside them, and the `actions`, which keep their identity.
 */
export function useCardWork(shown, view, isPartial = false) {
  const [dispatch, store, navigation] = [useDispatch(), useStore(), useNavigation()];
  const [dialog, followUp] = useFollowUp();
  const { lanes, hold, release } = useHeldCards(shown, view);
  const selection = useSelection(lanes);
  const [isInView, beside] = [useIsInView(), useRouteBeside()];
  const hasDialog = useOpenDialogs(({ ownerId }) => Boolean(ownerId));
  useEffect(() => void (isInView || release()), [isInView, release]);

  const [toggle, selectLane] = [useLatest(selection.toggle), useLatest((lane) => isPartial || selection.selectLane(lane))];
  const show = useLatest((id) => navigation.navigate('ContactDetail', { id }));
  const press = useLatest((card, { shiftKey, ctrlKey, metaKey } = {}) => {
    if (shiftKey) selection.extendTo(card);
    else if (selection.selected || ctrlKey || metaKey) selection.toggle(card);
    else show(card.id);
  });

  /** What was done to selected cards ends the selection. */
  const settle = useLatest(async (ids, doing) => {
    const isDone = await doing;
    if (isDone) release();
    if (isDone && selection.selected?.has(ids[0])) selection.clear();
    return isDone;
  });

  /** Resolves with the contacts whom it concerned. Several are selected again, as they were. */
  const undo = useLatest(async () => {
    const ids = contactsIn(await dispatch(undoLast()));
    if (ids.length > 1) selection.replace(ids);
    return ids;
  });

  const actions = useMemo(() => {
    const nextActionsOf = (ids) => ids.flatMap((id) => selectCard(store.getState(), id)?.action ?? []);
    return {
      ...followUp,
      press,
      show,
      toggle,
      selectLane,
      hold,
      release,
      undo,
      log(id) {
        hold(id);
        return followUp.log(id);
      },
      finish(action) {
        hold(action.contactId);
        return followUp.finish(action);
      },
      move: (ids, state) => settle(ids, dispatch(moveContacts(ids, state))),
      finishAll: (ids) => settle(ids, dispatch(finishActions(nextActionsOf(ids)))),
      write: (ids) => settle(ids, followUp.write(ids)),
    };
  }, [dispatch, followUp, hold, press, release, selectLane, settle, show, store, toggle, undo]);

  const besideId = beside?.name === 'ContactDetail' ? beside.params.id : undefined;
  const isFormBeside = Boolean(beside?.name.endsWith('Edit'));
  return { lanes, selection, dialog, actions, besideId, takesKeys: isInView && !dialog && !hasDialog && !isFormBeside };
}
