// expo-linking would load the site in the app's own tab.
export const openWebsite = async (link) => void window.open(link, '_blank', 'noopener,noreferrer');
