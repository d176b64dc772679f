import { SyncScreen } from '#screens/sync/SyncScreen.js';
import { ReviewScreen } from '#screens/sync/ReviewScreen.js';

export const SYNC_SCREENS = [
  { name: 'Sync', title: 'Sync', path: 'status', component: SyncScreen },
  { name: 'Review', title: 'Review', path: 'review', component: ReviewScreen },
];
