import { Appearance } from 'react-native';

/** Makes the system's own dialogs and pickers follow the user's choice: `system`, `light` or `dark`. */
export const applyTheme = (choice) => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
