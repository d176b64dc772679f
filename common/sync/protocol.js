/** What this app speaks. Raise it when a later server must be able to tell these apps from those before. */
export const PROTOCOL = 2;

/** The oldest that this server serves. An app that names none speaks 1. */
export const OLDEST_PROTOCOL = 1;

/** From this one on, a sender can be asked for the version that its change began from. */
export const FIRST_WITH_BASES = 2;
