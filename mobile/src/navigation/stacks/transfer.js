import { ImportScreen } from '#screens/import/ImportScreen.js';

export const TRANSFER_SCREENS = [{ name: 'Import', title: 'Import', path: 'import', component: ImportScreen }];
