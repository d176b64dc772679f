import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { placeOf } from '#common/followUps/board.js';
import { selectAll } from '#store/records/selectors.js';

/** `selected` is null, or the Set of selected contacts that still exist. It outlasts a search, so several can add to it. */
export function useSelection(columns) {
  const [chosen, setChosen] = useState(null);
  const contacts = useSelector((state) => chosen && selectAll('contact')(state));
  const selected = useMemo(() => chosen && new Set(chosen.ids.filter((id) => contacts.has(id))), [chosen, contacts]);
  const add = (cards, anchor) =>
    setChosen((last) => ({ ids: [...new Set([...(last?.ids ?? []), ...cards.map(({ id }) => id)])], anchor }));

  function toggle(card) {
    if (!selected?.has(card.id)) return add([card], card);
    const ids = chosen.ids.filter((id) => id !== card.id);
    setChosen(ids.length ? { ...chosen, ids } : null);
  }

  /** Adds the cards from the one last selected to this one. */
  function extendTo(card) {
    const state = card.column;
    if (chosen?.anchor?.column !== state) return toggle(card);
    const ends = [chosen.anchor, card].map((end) => placeOf(columns[state], end));
    add(columns[state].slice(Math.min(...ends), Math.max(...ends) + 1), card);
  }

  return {
    selected,
    /** The column that "All" would select. */
    state: chosen?.anchor?.column,
    toggle,
    extendTo,
    selectColumn: (state) => add(columns[state], columns[state][0] ?? chosen?.anchor),
    start: () => setChosen({ ids: [] }),
    clear: () => setChosen(null),
  };
}
