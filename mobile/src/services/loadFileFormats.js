/** The ZIP, CSV and spreadsheet libraries load on first use, and so cost nothing at start-up. */
export const loadFileFormats = () => import('./fileFormats.js');
