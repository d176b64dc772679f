import { openURL } from 'expo-linking';

/** A web page opens in a tab of its own, where expo-linking would leave the app for it. */
export const openLink = async (link) => (link.startsWith('http') ? window.open(link, '_blank', 'noopener') : openURL(link));
