import { useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '#theme/index.js';
import { SearchBar } from './SearchBar.js';

const useStyles = makeStyles(({ column, space }) => ({
  top: { ...column, paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
}));

/** A search box over the list that `renderList(query)` gives. A keystroke redraws those two, and not what is `above` and `below`. */
export function SearchPane({ above, below, renderList }) {
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={useStyles().top}>
        {above}
        <SearchBar value={query} onChange={setQuery} />
        {below}
      </View>
      {renderList(query)}
    </>
  );
}
