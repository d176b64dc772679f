// In a browser, gesture-handler must choose between dragging and scrolling before the touch begins. This waits and sees.
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '#components/primitives/elements';
import { board } from '#theme/board.js';

const styles = StyleSheet.create({ handle: { userSelect: 'none', WebkitTouchCallout: 'none' } });

function swallow(event) {
  if (event.cancelable) event.preventDefault();
  event.stopPropagation();
}

/** Follows one press. A mouse lifts as soon as it moves, and a finger once it has rested. Gives a function that calls off a lift still to come. */
function followPress(down, id, grip) {
  const listeners = new AbortController();
  const listen = (type, listener) =>
    window.addEventListener(type, listener, { capture: true, passive: false, signal: listeners.signal });
  const listenToPointer = (type, listener) => listen(type, (event) => event.pointerId === down.pointerId && listener(event));
  const { left, top } = down.currentTarget.getBoundingClientRect();
  const isMouse = down.pointerType === 'mouse';
  // A frame delivers the moves that a busy page has yet to hear of, so that a late swipe is not taken for a rest.
  const timer = isMouse ? null : setTimeout(() => requestAnimationFrame(() => phase === 'pressed' && lift()), board.holdMs);
  let phase = 'pressed';

  function lift() {
    phase = 'lifted';
    grip.travel.set({ x: 0, y: 0 });
    grip.lift(id, { x: down.clientX - left, y: down.clientY - top });
    for (const type of ['click', 'contextmenu']) listen(type, swallow);
    for (const type of ['touchmove', 'touchend']) listen(type, (event) => event.cancelable && event.preventDefault());
  }

  function release(isDropped) {
    clearTimeout(timer);
    if (phase === 'lifted') grip.release(isDropped);
    phase = 'over';
  }

  function end(isDropped) {
    release(isDropped);
    // The click that ends a drag is still to come.
    setTimeout(() => listeners.abort());
  }

  listenToPointer('pointermove', ({ clientX, clientY }) => {
    const moved = { x: clientX - down.clientX, y: clientY - down.clientY };
    if (phase === 'pressed' && Math.hypot(moved.x, moved.y) > board.slop) {
      if (isMouse) lift();
      else end(false);
    }
    if (phase !== 'lifted') return;
    grip.travel.set(moved);
    grip.follow(moved);
  });
  listenToPointer('pointerup', () => end(true));
  listenToPointer('pointercancel', () => end(false));
  listen('keydown', (event) => {
    if (event.key !== 'Escape' || phase !== 'lifted') return;
    swallow(event);
    release(false);
  });
  return () => phase === 'pressed' && end(false);
}

const ignore = () => {};

export function Draggable({ id, grip, children }) {
  const attach = useCallback(
    (element) => {
      let callOff;
      element.onpointerdown = (down) => {
        if (down.button === 0 && down.isPrimary) callOff = followPress(down, id, grip);
      };
      // A touch can be kept from scrolling only if it began on something that might do so.
      element.addEventListener('touchmove', ignore, { passive: false });
      return () => callOff?.();
    },
    [grip, id],
  );
  return (
    <Box ref={attach} style={styles.handle}>
      {children}
    </Box>
  );
}
