import { ExhibitorDetailScreen } from '#screens/exhibitors/ExhibitorDetailScreen.js';
import { ExhibitorEditScreen } from '#screens/exhibitors/ExhibitorEditScreen.js';
import { ContactEditScreen } from '#screens/contacts/ContactEditScreen.js';
import { MeetingEditScreen } from '#screens/contacts/MeetingEditScreen.js';
import { DuplicatesScreen } from '#screens/duplicates/DuplicatesScreen.js';
import { formTitle } from './formTitle.js';

export const CAPTURE_SCREENS = [
  { name: 'ExhibitorDetail', title: 'Exhibitor', path: 'exhibitor/:id', component: ExhibitorDetailScreen },
  { name: 'ExhibitorEdit', title: formTitle('exhibitor'), path: 'edit-exhibitor', component: ExhibitorEditScreen },
  { name: 'ContactEdit', title: formTitle('contact'), path: 'edit-contact', component: ContactEditScreen },
  { name: 'MeetingEdit', title: formTitle('meeting'), path: 'edit-meeting', component: MeetingEditScreen },
  { name: 'Duplicates', title: 'Likely duplicates', path: 'duplicates', component: DuplicatesScreen },
];
