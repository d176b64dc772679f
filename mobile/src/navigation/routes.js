// Every screen. Parameters are plain text, so that a browser's address can hold them.
import { BoardScreen } from '../screens/board/BoardScreen.js';
import { ContactDetailScreen } from '../screens/contactDetail/ContactDetailScreen.js';
import { ContactEditScreen } from '../screens/contacts/ContactEditScreen.js';
import { MeetingEditScreen } from '../screens/contacts/MeetingEditScreen.js';
import { UnplacedContactsScreen } from '../screens/contacts/UnplacedContactsScreen.js';
import { ExhibitionDetailScreen } from '../screens/exhibitions/ExhibitionDetailScreen.js';
import { ExhibitionEditScreen } from '../screens/exhibitions/ExhibitionEditScreen.js';
import { ExhibitionsScreen } from '../screens/exhibitions/ExhibitionsScreen.js';
import { ExhibitorDetailScreen } from '../screens/exhibitors/ExhibitorDetailScreen.js';
import { ExhibitorEditScreen } from '../screens/exhibitors/ExhibitorEditScreen.js';
import { MyCardScreen } from '../screens/myCard/MyCardScreen.js';
import { ProductDetailScreen } from '../screens/products/ProductDetailScreen.js';
import { ProductEditScreen } from '../screens/products/ProductEditScreen.js';
import { ScanCardScreen } from '../screens/scan/ScanCardScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { ReviewScreen } from '../screens/sync/ReviewScreen.js';
import { SyncScreen } from '../screens/sync/SyncScreen.js';
import { selectOverdueCount } from '#store/indexes/board.js';
import { selectIsDeletionUnconfirmed } from '#store/session/deletion.js';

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

const form = (noun) => (params) => `${params?.id ? 'Edit' : 'New'} ${noun}`;

/** These can be opened from any tab, and stay in that tab's stack. */
export const STACK_SCREENS = [
  { name: 'ExhibitionDetail', title: 'Exhibition', path: 'exhibition/:id', component: ExhibitionDetailScreen },
  { name: 'ExhibitionEdit', title: form('exhibition'), path: 'edit-exhibition', component: ExhibitionEditScreen },
  { name: 'ExhibitorDetail', title: 'Exhibitor', path: 'exhibitor/:id', component: ExhibitorDetailScreen },
  { name: 'ExhibitorEdit', title: form('exhibitor'), path: 'edit-exhibitor', component: ExhibitorEditScreen },
  { name: 'ContactDetail', title: 'Contact', path: 'contact/:id', component: ContactDetailScreen },
  { name: 'ContactEdit', title: form('contact'), path: 'edit-contact', component: ContactEditScreen },
  { name: 'MeetingEdit', title: form('meeting'), path: 'edit-meeting', component: MeetingEditScreen },
  { name: 'UnplacedContacts', title: 'Contacts without a show', path: 'no-show', component: UnplacedContactsScreen },
  { name: 'ProductDetail', title: 'Product', path: 'product/:id', component: ProductDetailScreen },
  { name: 'ProductEdit', title: form('product'), path: 'edit-product', component: ProductEditScreen },
  { name: 'Sync', title: 'Sync', path: 'status', component: SyncScreen },
  { name: 'Review', title: 'Review', path: 'review', component: ReviewScreen },
];
