// Every screen. Parameters are plain text, so that a browser's address can hold them.
import { RECORD_SCREENS } from '#components/records/recordScreens.js';
import { BoardScreen } from '#screens/board/BoardScreen.js';
import { ExhibitionsScreen } from '#screens/exhibitions/ExhibitionsScreen.js';
import { MyCardScreen } from '#screens/myCard/MyCardScreen.js';
import { ScanCardScreen } from '#screens/scan/ScanCardScreen.js';
import { SettingsScreen } from '#screens/settings/SettingsScreen.js';
import { selectOverdueCount } from '#store/indexes/board.js';
import { selectIsDeletionUnconfirmed } from '#store/session/deletion.js';
import { CAPTURE_SCREENS } from './stacks/capture.js';
import { FOLLOW_UP_SCREENS } from './stacks/followUps.js';
import { LIST_SCREENS } from './stacks/lists.js';
import { SYNC_SCREENS } from './stacks/sync.js';
import { TRANSFER_SCREENS } from './stacks/transfer.js';

/**
 * Each tab opens on `component`, and has a stack of its own. `selectBadge` gives a count to show on the tab.
 * A screen waits behind a skeleton until all records are in memory, unless it `opensEarly`.
 */
export const TABS = [
  {
    name: 'Exhibitions',
    title: 'Exhibitions',
    path: 'exhibitions',
    icon: 'calendar-star',
    component: ExhibitionsScreen,
    opensEarly: true,
  },
  {
    name: 'FollowUps',
    title: 'Follow-ups',
    path: 'follow-ups',
    icon: 'view-column-outline',
    component: BoardScreen,
    selectBadge: selectOverdueCount,
    badgeNoun: 'overdue',
  },
  { name: 'ScanCard', title: 'Scan Card', path: 'scan', icon: 'qrcode-scan', component: ScanCardScreen },
  { name: 'MyCard', title: 'My Card', path: 'my-card', icon: 'card-account-details-outline', component: MyCardScreen },
  {
    name: 'Settings',
    title: 'Settings',
    path: 'settings',
    icon: 'cog-outline',
    component: SettingsScreen,
    selectBadge: (state) => Number(selectIsDeletionUnconfirmed(state)),
    badgeNoun: 'warning',
  },
];

/** These can be opened from any tab, and stay in that tab's stack. */
export const STACK_SCREENS = [...CAPTURE_SCREENS, ...FOLLOW_UP_SCREENS, ...LIST_SCREENS, ...SYNC_SCREENS, ...TRANSFER_SCREENS];

const { exhibition: _show, ...SMALL_RECORDS } = RECORD_SCREENS;
const BESIDE = new Set(Object.values(SMALL_RECORDS).flatMap(({ open, edit }) => [open, edit]));

/** On a laptop, these open beside the screen that they came from. */
export const opensBeside = ({ name }) => BESIDE.has(name);

/** The camera stops when a record opens, so it would stand there dark. */
export const sharesItsRoom = (route) => Boolean(route) && route.name !== 'ScanCard';
