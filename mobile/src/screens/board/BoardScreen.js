import { useLayoutEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DownloadNotice } from '#components/sync/DownloadNotice.js';
import { changeFilters, NO_FILTERS, selectFilters } from '#store/indexes/boardFilters.js';
import { describeFilters } from '#words/followUpWords.js';
import { Board } from './Board.js';
import { NoContacts, NoMatch } from './EmptyBoard.js';
import { Toolbar } from './Toolbar.js';
import { useCardWork } from './useCardWork.js';
import { useScreenKeys } from './useScreenKeys.js';
import { useShownColumns } from './useShownColumns.js';
import { WorkTools } from './WorkTools.js';

/** The header names the filters that are on and clears them, so that they take no room from the cards. */
function useFilterHeader(navigation) {
  const dispatch = useDispatch();
  const filters = useSelector((state) => describeFilters(selectFilters(state), state.records));
  useLayoutEffect(() => {
    const action = filters
      ? { icon: 'filter-variant-remove', label: 'Clear filters', onPress: () => dispatch(changeFilters(NO_FILTERS)) }
      : { icon: 'account-plus-outline', label: 'Add contact', onPress: () => navigation.navigate('ContactEdit') };
    navigation.setOptions({ title: filters || 'Follow-ups', action });
  }, [dispatch, filters, navigation]);
}

export function BoardScreen({ navigation }) {
  const hasContacts = useSelector((state) => state.records.contact.size > 0);
  const box = useRef(null);
  const [query, setQuery] = useState('');
  const shown = useShownColumns(query);
  const work = useCardWork(shown.ordered, shown.view, shown.isPartial);
  const { lanes, selection, actions, besideId, takesKeys } = work;
  const clear = () => setQuery('');
  useScreenKeys(work, { box, query, clear });
  useFilterHeader(navigation);

  if (!hasContacts) return <NoContacts onAdd={() => navigation.navigate('ContactEdit')} />;
  return (
    <>
      <Toolbar searchBox={box} query={query} onSearch={setQuery} found={shown.found} selection={selection} actions={actions} />
      <DownloadNotice />
      {shown.isPartial || Object.values(lanes).some((cards) => cards.length) ? (
        <Board
          columns={lanes}
          counted={shown.counted}
          view={shown.view}
          isNarrowed={shown.isNarrowed}
          isPartial={shown.isPartial}
          selected={selection.selected}
          actions={actions}
          besideId={besideId}
          takesKeys={takesKeys}
        />
      ) : (
        <NoMatch query={query.trim()} onClearSearch={clear} />
      )}
      <WorkTools work={work} shown={shown} />
    </>
  );
}
