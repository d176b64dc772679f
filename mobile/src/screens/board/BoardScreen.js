import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { NextActionDialog } from '#components/followUp/NextActionDialog.js';
import { Board } from './Board.js';
import { CardMenu, MoveDialog } from './CardMenu.js';
import { NoContacts, NoMatch } from './EmptyBoard.js';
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
        <NoMatch query={query.trim()} onClearSearch={() => setQuery('')} />
      )}
      {selection.selected && <SelectionBar selection={selection} openDialog={openDialog} />}
      {OpenDialog && <OpenDialog ids={dialog.ids} actions={actions} onClose={() => openDialog(null)} />}
    </>
  );
}
