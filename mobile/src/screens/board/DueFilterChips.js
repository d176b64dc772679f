import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '#components/Chip.js';
import { DUE_FILTER_LABELS } from '#words/followUpWords.js';
import { changeFilters, selectDueCounts, selectFilters } from '#store/indexes/board.js';

/** Overdue, Due today and No next action, each with its count. Several can be on at once. */
export const DueFilterChips = memo(function DueFilterChips() {
  const dispatch = useDispatch();
  const { due } = useSelector(selectFilters);
  const counts = useSelector(selectDueCounts);
  return Object.entries(DUE_FILTER_LABELS).map(([name, label]) => {
    const isOn = due.includes(name);
    return (
      <Chip
        key={name}
        label={`${label} (${counts[name]})`}
        selected={isOn}
        onPress={() => dispatch(changeFilters({ due: isOn ? due.filter((other) => other !== name) : [...due, name] }))}
      />
    );
  });
});
