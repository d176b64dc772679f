import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { holdInPlace, locate } from '#common/followUps/places.js';
import { OFFER_MS } from '#components/Toast.js';
import { useLatest } from '#components/useLatest.js';
import { wasKeyLast } from '#services/keyboard';
import { selectCard } from '#store/indexes/board.js';
import { NONE } from '#store/records/selectors.js';

/**
 * Keeps a card that is being worked on where it stands, so that "Log contact" and then "Done" reach one person.
 * It goes to its proper place at `release`, in another `view`, or when the toast has passed, unless the keys are on it.
 */
export function useHeldCards(shown, view) {
  const [held, setHeld] = useState(null);
  if (held && held.view !== view) setHeld(null);
  const places = held?.places ?? NONE;
  const cards = useSelector((state) => places.map(({ id }) => selectCard(state, id)), shallowEqual);
  const lanes = useMemo(
    () =>
      holdInPlace(
        shown,
        places.map((place, at) => ({ ...place, card: cards[at] })).filter(({ card }) => card),
      ),
    [cards, places, shown],
  );

  const hold = useLatest((id) => {
    const { lane, index } = locate(lanes, id) ?? {};
    if (lane) setHeld({ view, places: [...places.filter((place) => place.id !== id), { id, lane, index }] });
  });
  const release = useLatest(() => setHeld(null));

  useEffect(() => {
    const timer = held ? setInterval(() => wasKeyLast() || release(), OFFER_MS) : undefined;
    return () => clearInterval(timer);
  }, [held, release]);

  return { lanes, hold, release };
}
