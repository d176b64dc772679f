// On a phone, Paper's chip tells a screen reader by itself whether it is selected.
export const announcePressed = () => undefined;
