import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { lastVisit, visitFilters } from '#common/shows/visits.js';
import { Button } from '#components/Button.js';
import { Chip } from '#components/Chip.js';
import { EmptyState } from '#components/EmptyState.js';
import { ImportButton } from '#components/records/ImportButton.js';
import { VisitTick } from '#components/records/VisitTick.js';
import { useSearch } from '#store/indexes/search.js';
import { selectCaptures } from '#store/indexes/visits.js';
import { selectExhibitorsByExhibition, useGroup, useRecord } from '#store/records/selectors.js';
import { selectToday } from '#store/session/calendar.js';
import { EXHIBITOR_COLUMNS } from './columns.js';
import { selectEarlierShows } from './earlierShows.js';
import { NothingYet } from './emptyLists.js';
import { byStand } from './ordering.js';
import { RecordList } from './RecordList.js';

const PARTS = {
  toVisit: { label: 'To visit', title: 'Nothing left to visit', hint: 'Add or import exhibitors to plan more booths.' },
  visited: { label: 'Visited', title: 'No booth visited yet', hint: 'Capture a person or a product there, or tick it off.' },
  today: { label: 'Today', title: 'No booth visited today', hint: 'Those that you capture at or tick off appear here.' },
};

/** The `exhibitors` of each part of the plan. */
function usePlan(exhibitionId, exhibitors) {
  const exhibition = useRecord('exhibition', exhibitionId);
  const [captures, today] = [useSelector(selectCaptures), useSelector(selectToday)];
  return useMemo(() => {
    const visits = exhibitors.map((exhibitor) => lastVisit(exhibitor, exhibition, captures));
    const within = (test) => exhibitors.filter((_exhibitor, index) => test(visits[index]));
    return Object.fromEntries(Object.entries(visitFilters(today)).map(([part, test]) => [part, within(test)]));
  }, [captures, exhibition, exhibitors, today]);
}

/** A show's exhibitors in walking order, as a plan to tick off. `noMatch` stands in for a list that the `query` has emptied. */
export function ExhibitorList({ id, query, noMatch }) {
  const navigation = useNavigation();
  const exhibitors = useGroup(selectExhibitorsByExhibition, id);
  const hasEarlierShows = useSelector((state) => selectEarlierShows(state, id).length > 0);
  const sorted = useMemo(() => byStand(exhibitors), [exhibitors]);
  const { found, isComplete } = useSearch('exhibitor', sorted, query, { withinShow: true });
  const plan = usePlan(id, found);

  // A booth that is ticked keeps its row until another chip is chosen, so that no other slides under the finger.
  const [{ part, ticked }, setView] = useState({ part: null, ticked: [] });
  const items = useMemo(() => {
    if (!part || !ticked.length) return plan[part] ?? found;
    const shown = new Set([...plan[part].map((exhibitor) => exhibitor.id), ...ticked]);
    return found.filter((exhibitor) => shown.has(exhibitor.id));
  }, [found, part, plan, ticked]);
  const renderTick = useCallback((exhibitor, style) => {
    const keepRow = () => setView((view) => (view.part ? { ...view, ticked: [...view.ticked, exhibitor.id] } : view));
    return <VisitTick key={exhibitor.id} exhibitor={exhibitor} beforeTick={keepRow} style={style} />;
  }, []);

  const isFruitless = Boolean(query.trim()) && !found.length;
  function describeEmpty() {
    if (isFruitless) return noMatch;
    if (!exhibitors.length)
      return <NothingYet entity="exhibitor" hint="Add the booth that you are at, or those you plan to visit." />;
    if (!query.trim()) return <EmptyState icon="map-marker-path" {...PARTS[part]} />;
    return (
      <EmptyState icon="magnify" title={`No match under ${PARTS[part].label}`}>
        <Button mode="contained-tonal" label="Show all matches" onPress={() => setView({ part: null, ticked: [] })} />
      </EmptyState>
    );
  }

  return (
    <RecordList
      entity="exhibitor"
      items={items}
      isComplete={isComplete}
      isFruitless={isFruitless}
      columns={EXHIBITOR_COLUMNS}
      renderControl={renderTick}
      view={`${part} ${query}`}
      empty={items.length ? null : describeEmpty()}
      chips={
        exhibitors.length > 0 &&
        Object.entries(PARTS).map(([name, { label }]) => (
          <Chip
            key={name}
            label={isComplete ? `${label} ${plan[name].length}` : label}
            selected={name === part}
            onPress={() => setView({ part: name === part ? null : name, ticked: [] })}
          />
        ))
      }
      actions={
        <>
          <ImportButton entity="exhibitor" exhibitionId={id} />
          {hasEarlierShows && (
            <Button mode="text" label="Add from earlier shows" onPress={() => navigation.navigate('EarlierSuppliers', { id })} />
          )}
        </>
      }
    />
  );
}
