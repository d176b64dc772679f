// One search over every show, person, booth and product.
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { ENTITIES } from '#common/records/entities.js';
import { createMatcher } from '#common/search/matching.js';
import { foldForSearch } from '#common/search/texts.js';
import { Button } from '#components/Button.js';
import { CardList } from '#components/CardList.js';
import { EmptyState } from '#components/EmptyState.js';
import { selectDescription, StoredRecordCard } from '#components/records/StoredRecordCard.js';
import { useSearch } from '#store/indexes/search.js';
import { NONE, selectAll } from '#store/records/selectors.js';
import { countOf, joinParts } from '#words/format.js';
import { showNameOf } from '../lists/columns.js';
import { OnceDownloaded, Searching } from '../lists/emptyLists.js';
import { ListHeading } from '../lists/RecordList.js';

const AT_FIRST = 3;
const WAITING = { found: NONE, isComplete: false };

/** Each kind waits for the one `above` it, so that the list only grows at its end. */
function useFound(entity, query, above) {
  const isWaiting = above?.isComplete === false;
  const all = useSelector(selectAll(entity));
  const newestFirst = useMemo(() => (isWaiting ? NONE : [...all.values()].reverse()), [all, isWaiting]);
  const search = useSearch(entity, newestFirst, isWaiting ? '' : query);
  return isWaiting ? WAITING : search;
}

/** The first `count` records, beginning with those that the query finds by their name. */
function bestOf(entity, records, query, count) {
  const [matches, { titleField }] = [createMatcher(query), ENTITIES[entity]];
  const [named, others] = [[], []];
  for (const record of records) {
    (matches(foldForSearch(record[titleField])) ? named : others).push(record);
    if (named.length === count) break;
  }
  return [...named, ...others].slice(0, count);
}

function sectionOf(entity, { found: records, isComplete }, query, isWhole) {
  if (!records.length) return [];
  const shown = bestOf(entity, records, query, isWhole ? Infinity : AT_FIRST);
  const all = countOf(records.length, entity);
  return [
    { key: entity, type: 'heading', text: joinParts(`${ENTITIES[entity].label}s`, isComplete && String(records.length)) },
    ...shown.map((record) => ({ key: record.id, type: 'record', entity, record })),
    ...(isComplete && shown.length < records.length
      ? [{ key: `all ${entity}`, type: 'more', entity, text: `Show all ${all}` }]
      : []),
  ];
}

function describeWithShow(state, entity, record) {
  const description = selectDescription(state, entity, record);
  return { ...description, lines: [...description.lines, showNameOf(state, record)] };
}

const typeOf = ({ type }) => type;

export function EverythingFound({ query }) {
  const shows = useFound('exhibition', query);
  const contacts = useFound('contact', query, shows);
  const exhibitors = useFound('exhibitor', query, contacts);
  const products = useFound('product', query, exhibitors);
  const [opened, setOpened] = useState({ query });
  if (opened.query !== query) setOpened({ query });

  const items = useMemo(
    () =>
      Object.entries({ exhibition: shows, contact: contacts, exhibitor: exhibitors, product: products }).flatMap(
        ([entity, found]) => sectionOf(entity, found, query, opened[entity]),
      ),
    [contacts, exhibitors, opened, products, query, shows],
  );
  const renderItem = useCallback(({ type, entity, record, text }) => {
    if (type === 'heading') return <ListHeading text={text} />;
    if (type === 'record') return <StoredRecordCard entity={entity} record={record} describe={describeWithShow} />;
    return <Button mode="text" label={text} onPress={() => setOpened((before) => ({ ...before, [entity]: true }))} />;
  }, []);

  const empty = products.isComplete && (
    <OnceDownloaded>
      <EmptyState icon="magnify" title="Nothing matches" hint="Try fewer or shorter words." />
    </OnceDownloaded>
  );
  return (
    <CardList
      items={items}
      renderItem={renderItem}
      getItemType={typeOf}
      footer={!products.isComplete && <Searching />}
      empty={empty || null}
      startsOverOn={query}
    />
  );
}
