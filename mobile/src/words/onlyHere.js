import { countOf } from './format.js';

/** Names what an account has on this device and nowhere else. Empty if there is nothing. */
export const describeOnlyHere = ({ unsent, drafts, hiddenFields }) =>
  Object.entries({ 'unsent change': unsent, draft: drafts, 'switched-off card field': hiddenFields })
    .flatMap(([noun, count]) => (count ? countOf(count, noun) : []))
    .join(', ');
