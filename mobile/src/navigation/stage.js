// On a phone the native stack hides the screens beneath the top one.
export const STAGE_OPTIONS = {};
export const useOffstageStyle = () => undefined;
