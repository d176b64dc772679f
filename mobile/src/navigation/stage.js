// On a phone the native stack draws the screens, one over the other.
export const STAGE = {};
