// The words that screens use for stored values.
import { FOLLOW_UP_STATES, RELATIONSHIP_TYPES } from '#common/records/entities.js';

/** `tone` names a colour pair in the theme. */
export const STATES = {
  New: { label: 'New', tone: 'info' },
  Contacted: { label: 'Contacted', tone: 'warning' },
  InTalks: { label: 'In Talks', tone: 'primary' },
  Won: { label: 'Won', tone: 'success' },
  Dormant: { label: 'Dormant', tone: 'neutral' },
};

export const capitalise = (word) => word[0].toUpperCase() + word.slice(1);

export const STATE_OPTIONS = FOLLOW_UP_STATES.map((value) => ({ value, label: STATES[value].label }));
export const RELATIONSHIP_OPTIONS = RELATIONSHIP_TYPES.map((value) => ({ value, label: capitalise(value) }));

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
