import { countOverdue } from '#common/followUps/board.js';

import { STATES } from '#words/labels.js';

/** What a column's heading and its chip both say. */
export function describeColumn(state, cards, today) {
  const overdue = countOverdue(cards, today);
  const spoken = `${STATES[state].label} ${cards.length}${overdue ? `, ${overdue} overdue` : ''}`;
  return { ...STATES[state], count: cards.length, overdue, spoken };
}
