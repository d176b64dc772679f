import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { tickEdit } from '#common/shows/visits.js';
import { save } from '#store/commands/save.js';
import { selectLastCapture } from '#store/indexes/visits.js';
import { showToast } from '#store/session/feedback.js';
import { useTheme } from '#theme/index.js';
import { IconButton } from '../Button.js';
import { DOUBLE_TAP_MS } from '../TapShield.js';

/** Ticks a booth off the plan, or puts it back. `beforeTick` hears of it first. */
export function VisitTick({ exhibitor, beforeTick, style }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const hasCaptures = useSelector((state) => Boolean(selectLastCapture(state, exhibitor)));
  const tappedAt = useRef(0);
  const { company, visitedAt } = exhibitor;
  const isVisited = hasCaptures || Boolean(visitedAt);

  function toggle() {
    if (Date.now() - tappedAt.current < DOUBLE_TAP_MS) return;
    tappedAt.current = Date.now();
    if (hasCaptures) return dispatch(showToast(`${company} counts as visited: you noted people or products there.`));
    beforeTick?.(exhibitor);
    const message = visitedAt ? `${company} is back on the plan` : `${company} visited`;
    dispatch(save([tickEdit(exhibitor, visitedAt ? null : new Date().toISOString())], { message, undoable: true }));
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isVisited}
      label={`Visited ${company}`}
      icon={isVisited ? 'check-circle' : 'checkbox-blank-circle-outline'}
      color={isVisited ? colors.tones.success.text : colors.outline}
      style={style}
      onPress={toggle}
    />
  );
}
