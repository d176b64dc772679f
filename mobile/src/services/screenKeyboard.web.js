// A phone's browser lays its keyboard over the page, and tells of it only by the part that stays visible.
const SMALLEST_KEYBOARD = 40;

const listeners = new Set();
// Kept, since asking the browser forces a layout.
let top = null;

function measure() {
  const { height, offsetTop, scale } = window.visualViewport;
  const isCovered = document.documentElement.clientHeight - height * scale >= SMALLEST_KEYBOARD;
  top = isCovered ? offsetTop + height : null;
  for (const listener of listeners) listener(top);
}

window.visualViewport.addEventListener('resize', measure);
window.visualViewport.addEventListener('scroll', measure);

export const keyboardTop = () => top;

export function onKeyboardMove(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const revealFocusedField = () => document.activeElement?.scrollIntoView({ block: 'nearest' });
