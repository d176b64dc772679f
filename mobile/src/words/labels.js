// The words that screens use for stored values.
import { ENTITIES, FOLLOW_UP_STATES } from '#common/records/entities.js';
import { choiceLabel } from '#common/records/reading.js';

const STATE_TONES = { New: 'info', Contacted: 'warning', InTalks: 'primary', Won: 'success' };

/** The props of a `Badge` for any follow-up state. `tone` names a colour pair in the theme. */
export const describeState = (state) => ({
  label: choiceLabel(ENTITIES.contact.fields.followUpState, state),
  tone: STATE_TONES[state] ?? 'neutral',
});

export const STATES = Object.fromEntries(FOLLOW_UP_STATES.map((state) => [state, describeState(state)]));

export const capitalise = (word) => word[0].toUpperCase() + word.slice(1);

export const ENTITY_ICONS = {
  exhibition: 'calendar-star',
  exhibitor: 'storefront-outline',
  contact: 'account-outline',
  meeting: 'handshake-outline',
  product: 'package-variant-closed',
  contactProduct: 'link-variant',
  replacedVersion: 'history',
  publicCard: 'card-account-details-outline',
};
