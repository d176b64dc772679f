import { Keyboard, Platform } from 'react-native';

// Android tells only afterwards.
const [SHOW, HIDE] = Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide'];

// With Prefer Cross-Fade Transitions on, iOS gives 0 for a keyboard that is away.
const topOf = (frame) => frame?.screenY || null;

/** How far down the screen the keyboard begins, or null while it is away. */
export const keyboardTop = () => topOf(Keyboard.metrics());

/** Tells `listener` each new `keyboardTop`. Gives a function that stops it. */
export function onKeyboardMove(listener) {
  const subscriptions = [
    Keyboard.addListener(SHOW, ({ endCoordinates }) => listener(topOf(endCoordinates))),
    Keyboard.addListener(HIDE, () => listener(null)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** A phone's scroll view does this by itself. */
export const revealFocusedField = () => {};
