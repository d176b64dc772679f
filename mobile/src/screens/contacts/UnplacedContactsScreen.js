import { useState } from 'react';
import { View } from 'react-native';
import { SearchBar } from '../../components/SearchBar.js';
import { NO_EXHIBITION } from '../../store/records.js';
import { makeStyles } from '../../theme/index.js';
import { ContactList } from '../exhibitions/ShowLists.js';

const useStyles = makeStyles(({ column, space }) => ({ top: { ...column, paddingHorizontal: space.lg, paddingTop: space.md } }));

export function UnplacedContactsScreen() {
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={useStyles().top}>
        <SearchBar value={query} onChange={setQuery} />
      </View>
      <ContactList id={NO_EXHIBITION} query={query} />
    </>
  );
}
