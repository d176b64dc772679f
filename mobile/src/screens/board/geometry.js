// Where things stand on the board. Points are measured from its top left corner, state chips included.
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { board, cardHeights } from '#theme/board.js';
import { size } from '#theme/measures.js';

const COUNT = FOLLOW_UP_STATES.length;
// The header, the tab bar, the search row and the state chips or column headings.
const LEAST_CHROME = size.header + size.tabBar + 2 * size.touch;
const clamp = (value, most) => Math.max(0, Math.min(most, value));

/** One list of cards. `rows` is the most of them in view before it is scrolled, and `inset` lies between them and its side. */
export function layOutList({ height, fontScale }) {
  const card = cardHeights(fontScale);
  const rowHeight = card.whole + board.gap;
  return { card, rowHeight, rows: Math.max(1, Math.ceil((height - LEAST_CHROME) / rowHeight)), inset: board.gap };
}

/** All five columns side by side if they fit, or else pages of them under the state chips. `pitch` is a column and its gap. */
export function layOut({ width, height, fontScale }) {
  const fifth = (width - board.gap) / COUNT;
  const isPaged = fifth - board.gap < board.narrowestColumn * fontScale;
  const inView = isPaged ? Math.max(1, Math.floor((width - board.peek) / (board.narrowestPage * fontScale))) : COUNT;
  const pitch = isPaged ? (width - board.peek) / inView : fifth;
  const list = layOutList({ height, fontScale });

  return {
    ...list,
    width,
    isPaged,
    pitch,
    inView,
    card: { ...list.card, isTight: pitch - board.gap < board.tightCard * fontScale },
    /** The state chips, or a column's heading. */
    headHeight: Math.ceil(size.touch * Math.max(1, Math.min(fontScale, board.tightTextScale))) + (isPaged ? board.gap : 0),
    inset: isPaged ? 0 : board.gap,
    lastPage: COUNT - inView,
    farthest: isPaged ? Math.max(0, COUNT * pitch + board.gap - width) : 0,
  };
}

export const clampPage = (layout, page) => clamp(page, layout.lastPage);
export const pageOffset = (layout, page) => clamp(page * layout.pitch, layout.farthest);

/** The first column that is wholly in view. */
export const pageAt = (layout, across) =>
  across >= layout.farthest - 1 ? layout.lastPage : clampPage(layout, Math.round(across / layout.pitch));

/** The corner of the card at `index` of a column that is scrolled `down`, on a board that is scrolled `across`. */
export const cardCorner = (layout, { state, index, across, down }) => ({
  x: FOLLOW_UP_STATES.indexOf(state) * layout.pitch + board.gap + layout.inset - across,
  y: layout.headHeight + index * layout.rowHeight - down,
});

/** The state that a card dropped here takes: that of the chip, or of a column on this `page`. The sliver of the next is none. */
export function stateAt(layout, { x, y }, page) {
  if (layout.isPaged && y < layout.headHeight) return FOLLOW_UP_STATES[clamp(Math.floor((x * COUNT) / layout.width), COUNT - 1)];
  const column = Math.floor((x + pageOffset(layout, page) - board.gap / 2) / layout.pitch);
  return FOLLOW_UP_STATES[page + clamp(column - page, layout.inView - 1)];
}

/** -1 or 1 at the side of the columns, where a dragged card turns the page. Otherwise 0. */
export function edgeAt(layout, { x, y }) {
  if (!layout.isPaged || y < layout.headHeight) return 0;
  return x < board.edge ? -1 : Number(x > layout.width - board.edge);
}
