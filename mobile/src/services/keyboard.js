// A phone moves a hardware keyboard's focus by itself, and reports no key but Back.
import { BackHandler, Keyboard } from 'react-native';

/** Takes Android's Back for `listener`. Gives a function that hands it back. */
export function onBackKey(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export function onTyping(listener) {
  const subscription = Keyboard.addListener('keyboardDidShow', listener);
  return () => subscription.remove();
}

export const HAS_SHORTCUTS = false;
export const onShortcut = () => () => {};
export const onFocusChange = () => () => {};
export const wasComposing = () => false;
export const wasKeyLast = () => false;
export const nextFrame = async () => {};
export const focusOn = async () => {};
