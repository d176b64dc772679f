export const HAS_SHORTCUTS = true;

const MOST_FRAMES = 30;
const FIELDS = 'input, textarea, select';

function listen(type, listener) {
  document.addEventListener(type, listener, true);
  return () => document.removeEventListener(type, listener, true);
}

/** Such as `z`, `Shift+ArrowLeft` or `Ctrl+z`. Command counts as Ctrl, and Shift only on keys that type nothing. */
function nameOf({ key, ctrlKey, metaKey, shiftKey }) {
  const typesText = key.length === 1;
  return `${ctrlKey || metaKey ? 'Ctrl+' : ''}${shiftKey && !typesText ? 'Shift+' : ''}${typesText ? key.toLowerCase() : key}`;
}

/** Calls `listener(name, { isTyping, isRepeat })` at each key, and keeps from the browser those that it answers with true. */
export const onShortcut = (listener) =>
  listen('keydown', (event) => {
    if (event.altKey || event.isComposing || !event.key) return;
    const isTyping = event.target.matches(FIELDS);
    if (!listener(nameOf(event), { isTyping, isRepeat: event.repeat })) return;
    event.preventDefault();
    event.stopPropagation();
  });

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
