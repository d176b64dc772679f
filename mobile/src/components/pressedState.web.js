/** A `ref` for Paper's chip. It gives its state only as `accessibilityState`, which react-native-web no longer reads. */
export const announcePressed = (isPressed) => (chip) => chip?.querySelector('button').setAttribute('aria-pressed', isPressed);
