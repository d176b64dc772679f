// Where cards stand on screen. `lanes` holds each list of cards by name: the board's columns, or the one of Today.

/** `{ card, lane, index }`, or undefined if that card is not shown. */
export function locate(lanes, id) {
  for (const [lane, cards] of Object.entries(lanes)) {
    const index = cards.findIndex((card) => card.id === id);
    if (index >= 0) return { card: cards[index], lane, index };
  }
  return undefined;
}

/** The lanes with each of the `held`, a `{ card, lane, index }`, in that place wherever it now belongs. */
export function holdInPlace(lanes, held) {
  if (!held.length) return lanes;
  const ids = new Set(held.map(({ card }) => card.id));
  const isHeld = ({ id }) => ids.has(id);
  const inOrder = [...held].sort((a, b) => a.index - b.index);
  function arrange([name, cards]) {
    const staying = inOrder.filter(({ lane }) => lane === name);
    if (!staying.length && !cards.some(isHeld)) return [name, cards];
    const next = cards.filter((card) => !isHeld(card));
    for (const { card, index } of staying) next.splice(index, 0, card);
    return [name, next];
  }
  return Object.fromEntries(Object.entries(lanes).map(arrange));
}

/** The card that takes over from the one at `index` once those in `leaving` have gone. Undefined if the lane is then empty. */
export function successor(cards, index, leaving) {
  const stays = ({ id }) => !leaving.has(id);
  return cards.slice(index).find(stays) ?? cards.slice(0, index).reverse().find(stays);
}
