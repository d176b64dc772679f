import { countOverdue } from '#common/followUps/board.js';

import { STATES } from '#words/labels.js';

/** What a column's heading and its chip both say. The count `isPartial` while a search is still running. */
export function describeColumn(state, cards, today, isPartial) {
  const overdue = countOverdue(cards, today);
  const count = isPartial ? `${cards.length}…` : cards.length;
  const spoken = `${STATES[state].label} ${count}${overdue ? `, ${overdue} overdue` : ''}`;
  return { ...STATES[state], count, overdue, spoken };
}
