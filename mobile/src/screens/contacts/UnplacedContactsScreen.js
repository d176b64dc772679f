import { SearchPane } from '#components/SearchPane.js';
import { NO_EXHIBITION } from '#store/records/selectors.js';
import { ContactList } from '../lists/ContactList.js';
import { NoMatch } from '../lists/emptyLists.js';

export const UnplacedContactsScreen = () => (
  <SearchPane
    holdsTable
    renderList={(query) => <ContactList id={NO_EXHIBITION} query={query} noMatch={<NoMatch entity="contact" />} />}
  />
);
