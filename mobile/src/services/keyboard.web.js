export const HAS_SHORTCUTS = true;

const MOST_FRAMES = 30;
const FIELDS = 'input, textarea, select';

function listen(type, listener) {
  document.addEventListener(type, listener, true);
  return () => document.removeEventListener(type, listener, true);
}

/** What a key types, or where a layout has no Latin letter or no digit there, what the same key types on QWERTY. */
function characterOf({ key, code, shiftKey }) {
  if (/^Digit[1-5]$/.test(code) && !shiftKey) return code.at(-1);
  return (/^Key/.test(code) && /[^ -~]/.test(key) ? code.at(-1) : key).toLowerCase();
}

/** Such as `z`, `Shift+ArrowLeft` or `Ctrl+z`. Command counts as Ctrl, and Shift alone only on keys that type nothing. */
function nameOf(event) {
  const [typesText, hasCtrl] = [event.key.length === 1, event.ctrlKey || event.metaKey];
  const hasShift = event.shiftKey && (hasCtrl || !typesText);
  return `${hasCtrl ? 'Ctrl+' : ''}${hasShift ? 'Shift+' : ''}${typesText ? characterOf(event) : event.key}`;
}

// Safari ends the composition before its last key, which then shows only by this code.
const INPUT_METHOD_KEY = 229;

const shortcutListeners = [];
let isComposing = false;

listen('keydown', (event) => {
  isComposing = event.isComposing || event.keyCode === INPUT_METHOD_KEY;
  if (event.altKey || isComposing || !event.key) return;
  const [name, how] = [
    nameOf(event),
    { isTyping: event.target.matches(FIELDS), isSearching: event.target.matches('[role=searchbox]'), isRepeat: event.repeat },
  ];
  if (!shortcutListeners.some((listener) => listener(name, how))) return;
  event.preventDefault();
  event.stopPropagation();
});

/** Calls `listener(name, { isTyping, isSearching, isRepeat })` at each key. The latest listener goes first, and true takes the key. */
export function onShortcut(listener) {
  shortcutListeners.unshift(listener);
  return () => void shortcutListeners.splice(shortcutListeners.indexOf(listener), 1);
}

/** Whether the last key went to an input method, as the Escape that cancels a word does. */
export const wasComposing = () => isComposing;

/** Calls `listener` when the user turns to a text box. */
export const onTyping = (listener) => listen('focusin', ({ target }) => target.matches('input, textarea') && listener());

/** Calls `listener` with the `id` of each button that takes the focus, and with none when attention goes elsewhere. */
export function onFocusChange(listener) {
  const stoppers = ['focusin', 'pointerdown'].map((type) => listen(type, ({ target }) => listener(target.closest('button')?.id)));
  return () => stoppers.forEach((stop) => stop());
}

let lastInput = null;
for (const type of ['keydown', 'pointerdown']) listen(type, () => (lastInput = type));

/** Whether the user last reached for the keyboard, not the mouse or the screen. */
export const wasKeyLast = () => lastInput === 'keydown';

export const nextFrame = () => new Promise(requestAnimationFrame);

/** Focuses the element with this `id`, once it has been drawn, unless the user has meanwhile gone to a text box. */
export async function focusOn(id) {
  const before = document.activeElement;
  for (let frame = 0; frame < MOST_FRAMES; frame++) {
    await nextFrame();
    if (document.activeElement !== before && document.activeElement?.matches(FIELDS)) return;
    const element = document.getElementById(id);
    if (element) return element.focus({ preventScroll: true });
  }
}

/** A browser keeps its Back button. */
export const onBackKey = () => () => {};
