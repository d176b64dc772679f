/** A phone never erases an app's data by itself. */
export const onErasureRisk = () => () => {};
