import { TodayScreen } from '#screens/board/TodayScreen.js';
import { ContactDetailScreen } from '#screens/contactDetail/ContactDetailScreen.js';
import { TemplateEditScreen } from '#screens/write/TemplateEditScreen.js';
import { WriteScreen } from '#screens/write/WriteScreen.js';

export const FOLLOW_UP_SCREENS = [
  { name: 'ContactDetail', title: 'Contact', path: 'contact/:id', component: ContactDetailScreen },
  { name: 'Today', title: 'Today', path: 'today', component: TodayScreen },
  { name: 'Write', title: 'Write', path: 'write/:to', component: WriteScreen },
  { name: 'TemplateEdit', title: 'Template', path: 'edit-template', component: TemplateEditScreen },
];
