/** Clears the last screen's address, so that whoever signs in next starts at Exhibitions. */
export const forgetLocation = () => window.history.replaceState(null, '', '/');
