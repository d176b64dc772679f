// A phone has no address bar and no reload, so the app always opens at Exhibitions.
export const rememberScreens = () => {};
export const recallScreens = () => undefined;
export const forgetLocation = () => {};
