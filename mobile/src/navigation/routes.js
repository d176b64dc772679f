// Every screen. Parameters are plain text, so that a browser's address can hold them.
import { RECORD_SCREENS } from '#components/records/recordScreens.js';
import { ExhibitionsScreen } from '#screens/exhibitions/ExhibitionsScreen.js';
import { selectOverdueCount } from '#store/indexes/board.js';
import { selectIsDeletionUnconfirmed } from '#store/session/deletion.js';

/**
 * Each tab has a stack of its own. `selectBadge` gives a count to show on the tab.
 * A screen with no `component` is in otherScreens.js, and waits behind a skeleton until all records are in memory.
 */
export const TABS = [
  { name: 'Exhibitions', title: 'Exhibitions', path: 'exhibitions', icon: 'calendar-star', component: ExhibitionsScreen },
  {
    name: 'FollowUps',
    title: 'Follow-ups',
    path: 'follow-ups',
    icon: 'view-column-outline',
    selectBadge: selectOverdueCount,
    badgeNoun: 'overdue',
  },
  { name: 'ScanCard', title: 'Scan Card', path: 'scan', icon: 'qrcode-scan' },
  { name: 'MyCard', title: 'My Card', path: 'my-card', icon: 'card-account-details-outline' },
  {
    name: 'Settings',
    title: 'Settings',
    path: 'settings',
    icon: 'cog-outline',
    selectBadge: (state) => Number(selectIsDeletionUnconfirmed(state)),
    badgeNoun: 'warning',
  },
];

const formTitle = (noun) => (params) => `${params?.id ? 'Edit' : 'New'} ${noun}`;

/** These can be opened from any tab, and stay in that tab's stack. */
export const STACK_SCREENS = [
  { name: 'ExhibitionDetail', title: 'Exhibition', path: 'exhibition/:id' },
  { name: 'ExhibitionEdit', title: formTitle('exhibition'), path: 'edit-exhibition' },
  { name: 'EarlierSuppliers', title: 'Earlier shows', path: 'earlier-suppliers/:id' },
  { name: 'Prices', title: 'Prices', path: 'prices' },
  { name: 'UnplacedContacts', title: 'Contacts without a show', path: 'no-show' },
  { name: 'ProductDetail', title: 'Product', path: 'product/:id' },
  { name: 'ProductEdit', title: formTitle('product'), path: 'edit-product' },
  { name: 'ExhibitorDetail', title: 'Exhibitor', path: 'exhibitor/:id' },
  { name: 'ExhibitorEdit', title: formTitle('exhibitor'), path: 'edit-exhibitor' },
  { name: 'ContactEdit', title: formTitle('contact'), path: 'edit-contact' },
  { name: 'MeetingEdit', title: formTitle('meeting'), path: 'edit-meeting' },
  { name: 'Duplicates', title: 'Likely duplicates', path: 'duplicates' },
  { name: 'ContactDetail', title: 'Contact', path: 'contact/:id' },
  { name: 'Today', title: 'Today', path: 'today' },
  { name: 'Write', title: 'Write', path: 'write/:to' },
  { name: 'TemplateEdit', title: 'Template', path: 'edit-template' },
  { name: 'Sync', title: 'Sync', path: 'status' },
  { name: 'Review', title: 'Review', path: 'review' },
  { name: 'Import', title: 'Import', path: 'import' },
];

const { exhibition: _show, ...SMALL_RECORDS } = RECORD_SCREENS;
const BESIDE = new Set(Object.values(SMALL_RECORDS).flatMap(({ open, edit }) => [open, edit]));

/** On a laptop, these open beside the screen that they came from. */
export const opensBeside = ({ name }) => BESIDE.has(name);

/** The camera stops when a record opens, so it would stand there dark. */
export const sharesItsRoom = (route) => Boolean(route) && route.name !== 'ScanCard';
