import { useMemo, useState } from 'react';
import { ENTITIES } from '#common/records/entities.js';
import { useSelector } from 'react-redux';
import { ENTITY_ICONS } from '#words/labels.js';
import { selectAll } from '#store/records/selectors.js';
import { useMatching } from '#store/indexes/search.js';
import { makeStyles } from '#theme/index.js';
import { Button } from '../Button.js';
import { CardList } from '../CardList.js';
import { Dialog } from '../Dialog.js';
import { EmptyState } from '../EmptyState.js';
import { SearchBar } from '../SearchBar.js';
import { NewShowDialog } from './NewShowDialog.js';
import { StoredRecordCard } from './StoredRecordCard.js';

const useStyles = makeStyles(({ space }) => ({ search: { marginHorizontal: space.lg } }));

/** A dialog for choosing one of `candidates`, which may be thousands. */
export function RecordPicker({ entity, candidates, onPick, ...dialog }) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const items = useMatching(entity, candidates, query);

  const noun = ENTITIES[entity].label.toLowerCase();
  return (
    <Dialog holdsList {...dialog}>
      <SearchBar label={`Search ${noun}s`} value={query} onChange={setQuery} style={styles.search} />
      <CardList
        items={items}
        startsOverOn={query}
        renderItem={(record) => <StoredRecordCard entity={entity} record={record} onPress={() => onPick(record)} />}
        empty={<EmptyState icon={ENTITY_ICONS[entity]} title={`No ${noun} to choose`} />}
      />
    </Dialog>
  );
}

/** Chooses among all the records of an entity, the newest first. A show can also be added on the spot. */
export function ParentPicker({ entity, ...rest }) {
  const all = useSelector(selectAll(entity));
  const candidates = useMemo(() => [...all.values()].reverse(), [all]);
  const [isAdding, setAdding] = useState(false);
  const add = entity === 'exhibition' && <Button icon="plus" label="Add a show" onPress={() => setAdding(true)} />;
  return (
    <>
      <RecordPicker entity={entity} candidates={candidates} actions={add} {...rest} />
      {isAdding && <NewShowDialog onAdded={rest.onPick} onDismiss={() => setAdding(false)} />}
    </>
  );
}
