import { compareText, uniqueTags } from '../text.js';

export const CHASE = 'Chase reply';

const USUAL = [CHASE, 'Ask for a quote', 'Request samples', 'Call back'];
const MOST_RECENT = 4;
const LONGEST = 40;
const LOOKED_AT = 300;

/** Wordings for a next action: the latest that fit a chip, then the usual ones. `meetings` come oldest first. */
export function recentWordings(meetings) {
  const worded = [];
  for (const meeting of meetings) if (meeting.nextAction?.length <= LONGEST) worded.push(meeting);
  const latest = worded.slice(-LOOKED_AT).sort((a, b) => compareText(b.createdAt ?? '', a.createdAt ?? ''));
  return uniqueTags([...uniqueTags(latest.map(({ nextAction }) => nextAction)).slice(0, MOST_RECENT), ...USUAL]);
}
