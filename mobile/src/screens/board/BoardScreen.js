import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { NextActionDialog } from '../../components/followUp/NextActionDialog.js';
import { Page } from '../../components/Page.js';
import { Skeleton } from '../../components/Skeleton.js';
import { changeFilters, countFilters, NO_FILTERS, selectFilters } from '../../store/board.js';
import { selectSyncSummary } from '../../store/sync.js';
import { Board } from './Board.js';
import { CardMenu, MoveDialog } from './CardMenu.js';
import { FilterDialog } from './FilterDialog.js';
import { KeysDialog } from './KeysDialog.js';
import { SelectionBar } from './SelectionBar.js';
import { TagDialog } from './TagDialog.js';
import { Toolbar } from './Toolbar.js';
import { useBoardActions } from './useBoardActions.js';
import { useScreenKeys } from './useScreenKeys.js';
import { useSelection } from './useSelection.js';
import { useShownColumns } from './useShownColumns.js';

const DIALOGS = {
  menu: CardMenu,
  move: MoveDialog,
  plan: NextActionDialog,
  tag: TagDialog,
  filters: FilterDialog,
  keys: KeysDialog,
};

function NoContacts({ onAdd }) {
  // A device that has yet to finish its first pull does not know that the account is empty.
  const isWaiting = useSelector((state) => selectSyncSummary(state).kind === 'syncing');
  if (isWaiting) return <Skeleton />;
  return (
    <Page>
      <EmptyState
        icon="view-column-outline"
        title="Nobody to follow up yet"
        hint="Everyone you add or scan appears here, with what to do next and when."
      >
        <Button icon="plus" label="Add your first contact" onPress={onAdd} />
      </EmptyState>
    </Page>
  );
}

function NoMatch({ query, onClearSearch }) {
  const dispatch = useDispatch();
  const hasFilters = useSelector((state) => countFilters(selectFilters(state)) > 0);
  return (
    <Page>
      <EmptyState icon="magnify" title="Nobody matches" hint={hasFilters ? 'Filters are on.' : 'Try fewer or shorter words.'}>
        {hasFilters ? (
          <Button label={query ? 'Search everyone' : 'Show everyone'} onPress={() => dispatch(changeFilters(NO_FILTERS))} />
        ) : (
          <Button label="Show everyone" onPress={onClearSearch} />
        )}
      </EmptyState>
    </Page>
  );
}

export function BoardScreen({ navigation }) {
  const hasContacts = useSelector((state) => state.records.contact.size > 0);
  const searchBox = useRef(null);
  const [query, setQuery] = useState('');
  const [dialog, openDialog] = useState(null);
  const { columns, view } = useShownColumns(query);
  const selection = useSelection(columns);
  const actions = useBoardActions(selection, openDialog);
  const takesKeys = useIsFocused() && !dialog;
  useScreenKeys({ isOn: takesKeys, searchBox, selection, openDialog, clearSearch: () => setQuery('') });

  useLayoutEffect(() => {
    navigation.setOptions({
      action: { icon: 'account-plus-outline', label: 'Add contact', onPress: () => navigation.navigate('ContactEdit') },
    });
  }, [navigation]);

  if (!hasContacts) return <NoContacts onAdd={() => navigation.navigate('ContactEdit')} />;
  const OpenDialog = DIALOGS[dialog?.kind];
  return (
    <>
      <Toolbar searchBox={searchBox} query={query} onSearch={setQuery} selection={selection} openDialog={openDialog} />
      {Object.values(columns).some((cards) => cards.length) ? (
        <Board columns={columns} view={view} selected={selection.selected} actions={actions} takesKeys={takesKeys} />
      ) : (
        <NoMatch query={query} onClearSearch={() => setQuery('')} />
      )}
      {selection.selected && <SelectionBar selection={selection} openDialog={openDialog} />}
      {OpenDialog && <OpenDialog ids={dialog.ids} actions={actions} onClose={() => openDialog(null)} />}
    </>
  );
}
