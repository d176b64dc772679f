import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// It stays until the database is open, so that the first thing drawn is a real screen.
preventAutoHideAsync();

export const hideSplash = hide;
