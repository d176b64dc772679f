/** A phone keeps no address between sign-ins. */
export const forgetLocation = () => {};
