/** The mark that public/index.html shows until the first screen is ready. */
export const hideSplash = () => document.getElementById('splash')?.remove();
