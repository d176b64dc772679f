import { useIsFocused } from '@react-navigation/native';

// Left alone, the stack gives the screens beneath `display: none`. A list then loses its place, measures its rows as
// empty and draws thousands of them. So they stay laid out, and are only hidden, from the keyboard too.
export const STAGE_OPTIONS = { presentation: 'transparentModal' };

const OFFSTAGE = { visibility: 'hidden' };
export const useOffstageStyle = () => (useIsFocused() ? undefined : OFFSTAGE);
