import { ContactDetailScreen } from '#screens/contactDetail/ContactDetailScreen.js';

export const FOLLOW_UP_SCREENS = [
  { name: 'ContactDetail', title: 'Contact', path: 'contact/:id', component: ContactDetailScreen },
];
