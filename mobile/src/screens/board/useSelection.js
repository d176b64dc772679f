import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { locate } from '#common/followUps/places.js';
import { selectAll } from '#store/records/selectors.js';

/** `selected` is null, or the Set of selected contacts that still exist. It outlasts a search, so several can add to it. */
export function useSelection(lanes) {
  const [chosen, setChosen] = useState(null);
  const contacts = useSelector((state) => chosen && selectAll('contact')(state));
  const selected = useMemo(() => chosen && new Set(chosen.ids.filter((id) => contacts.has(id))), [chosen, contacts]);
  const add = (cards, anchorId, lane) =>
    setChosen((last) => ({ ids: [...new Set([...(last?.ids ?? []), ...cards.map(({ id }) => id)])], anchorId, lane }));

  function toggle(card) {
    if (!selected?.has(card.id)) return add([card], card.id, locate(lanes, card.id)?.lane);
    const ids = chosen.ids.filter((id) => id !== card.id);
    setChosen(ids.length ? { ...chosen, ids } : null);
  }

  /** Adds the cards from the one last selected to this one. */
  function extendTo(card) {
    const [from, to] = [locate(lanes, chosen?.anchorId), locate(lanes, card.id)];
    if (!from || from.lane !== to?.lane) return toggle(card);
    add(lanes[to.lane].slice(Math.min(from.index, to.index), Math.max(from.index, to.index) + 1), card.id, to.lane);
  }

  return {
    selected,
    /** The lane that "All" would select. */
    lane: chosen?.lane,
    toggle,
    extendTo,
    selectLane: (lane) => add(lanes[lane], lanes[lane][0]?.id, lane),
    replace: (ids) => setChosen({ ids }),
    start: () => setChosen({ ids: [] }),
    clear: () => setChosen(null),
  };
}
