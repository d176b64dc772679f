// A browser drags by its own pointer events.
export { View as GestureRoot } from 'react-native';
