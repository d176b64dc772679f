import { SearchPane } from '#components/SearchPane.js';
import { NO_EXHIBITION } from '#store/records/selectors.js';
import { ContactList } from '../exhibitions/ShowLists.js';

export const UnplacedContactsScreen = () => (
  <SearchPane renderList={(query) => <ContactList id={NO_EXHIBITION} query={query} />} />
);
