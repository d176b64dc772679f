/** A button with no look of its own, which shows that it is pressed. */
export { Press as Touchable } from './primitives/elements';
