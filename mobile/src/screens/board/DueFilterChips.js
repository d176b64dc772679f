import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sumOver } from '#common/followUps/board.js';
import { DUE_FILTERS } from '#common/followUps/filters.js';
import { Chip } from '#components/Chip.js';
import { DUE_FILTER_LABELS } from '#words/followUpWords.js';
import { changeFilters, selectFilters } from '#store/indexes/boardFilters.js';
import { selectToday } from '#store/session/calendar.js';

/** The named `DUE_FILTERS`, each with how many of the `found` cards it would leave. Several can be on at once. */
export const DueFilterChips = memo(function DueFilterChips({ names = Object.keys(DUE_FILTERS), found }) {
  const dispatch = useDispatch();
  const { due } = useSelector(selectFilters);
  const today = useSelector(selectToday);
  return names.map((name) => {
    const isOn = due.includes(name);
    return (
      <Chip
        key={name}
        label={`${DUE_FILTER_LABELS[name]} (${sumOver(found, (cards) => DUE_FILTERS[name].count(cards, today))})`}
        selected={isOn}
        onPress={() => dispatch(changeFilters({ due: isOn ? due.filter((other) => other !== name) : [...due, name] }))}
      />
    );
  });
});
