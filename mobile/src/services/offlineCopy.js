/** A phone's app is installed whole, and updated by its store. */
export const keepOfflineCopy = async () => {};
