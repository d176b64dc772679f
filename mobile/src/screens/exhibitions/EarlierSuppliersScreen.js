import { useCallback, useMemo, useRef, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { missingSuppliers, planSupplierEdit } from '#common/shows/suppliers.js';
import { Button } from '#components/Button.js';
import { CardList } from '#components/CardList.js';
import { Chip, ChipStrip } from '#components/Chip.js';
import { EmptyState, MissingRecord } from '#components/EmptyState.js';
import { Icon } from '#components/Icon.js';
import { Fill, Row } from '#components/Row.js';
import { SearchPane } from '#components/SearchPane.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { newId } from '#services/ids.js';
import { save } from '#store/commands/save.js';
import { useSearch } from '#store/indexes/search.js';
import { selectExhibitorsByExhibition, selectProductsByExhibitor, useGroup, useRecord } from '#store/records/selectors.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { countOf, formatPrice } from '#words/format.js';
import { countryName } from '#words/isoLists.js';
import { selectEarlierShows } from '../lists/earlierShows.js';
import { NoMatch, Searching } from '../lists/emptyLists.js';
import { FloatingButton } from '../lists/FloatingButton.js';
import { byName } from '../lists/ordering.js';

const useStyles = makeStyles(({ card, size, space }) => ({
  supplier: { ...card, minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
}));

function Supplier({ exhibitor, isChosen, onChange }) {
  const { colors } = useTheme();
  const products = useGroup(selectProductsByExhibitor, exhibitor.id);
  const offered = products.map((product) => [product.name, formatPrice(product)].filter(Boolean).join(', ')).join(' · ');
  const detail = offered || countryName(exhibitor.country);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      style={useStyles().supplier}
      onPress={() => onChange([exhibitor], !isChosen)}
    >
      <Icon name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'} color={isChosen ? colors.primary : colors.outline} />
      <Fill>
        <Text variant="title" numberOfLines={2}>
          {exhibitor.company}
        </Text>
        {detail ? (
          <Text tone="subtle" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Fill>
    </Touchable>
  );
}

function Suppliers({ suppliers, query, chosen, onChange, view }) {
  const { found, isComplete } = useSearch('exhibitor', suppliers, query, { withinShow: true });
  const areAllChosen = found.every(({ id }) => chosen.has(id));
  const renderItem = useCallback(
    (exhibitor) => <Supplier exhibitor={exhibitor} isChosen={chosen.has(exhibitor.id)} onChange={onChange} />,
    [chosen, onChange],
  );
  const header = found.length > 0 && (
    <Row>
      <Fill>
        <Text tone="subtle">Halls and booths are left empty, since they change.</Text>
      </Fill>
      <Button
        mode="text"
        label={areAllChosen ? 'Select none' : 'Select all'}
        disabled={!isComplete}
        onPress={() => onChange(found, !areAllChosen)}
      />
    </Row>
  );
  const empty = suppliers.length ? (
    <NoMatch entity="exhibitor" />
  ) : (
    <EmptyState icon="check-all" title="Nobody left to add" hint="That show’s exhibitors are all on this plan." />
  );
  return (
    <CardList
      items={found}
      renderItem={renderItem}
      header={header}
      empty={isComplete ? empty : <Searching />}
      startsOverOn={`${view} ${query}`}
    />
  );
}

/** Puts suppliers from earlier shows on the plan of the show `id`. */
export function EarlierSuppliersScreen({ navigation, route }) {
  const { id } = route.params;
  const dispatch = useDispatch();
  const exhibition = useRecord('exhibition', id);
  const shows = useSelector((state) => selectEarlierShows(state, id), shallowEqual);
  const [pickedId, setPickedId] = useState(null);
  const fromId = pickedId ?? shows[0]?.id;
  const [earlier, present] = [useGroup(selectExhibitorsByExhibition, fromId), useGroup(selectExhibitorsByExhibition, id)];
  const suppliers = useMemo(() => byName(missingSuppliers(earlier, present)), [earlier, present]);
  const [chosen, setChosen] = useState(new Map());
  const isSaving = useRef(false);

  const choose = useCallback(
    (exhibitors, isChosen) =>
      setChosen((before) => {
        const after = new Map(before);
        for (const exhibitor of exhibitors) void (isChosen ? after.set(exhibitor.id, exhibitor) : after.delete(exhibitor.id));
        return after;
      }),
    [],
  );
  if (!exhibition) return <MissingRecord noun="exhibition" />;

  // One company may have been chosen at two shows.
  const adding = missingSuppliers([...chosen.values()], present);
  const count = countOf(adding.length, 'exhibitor');
  async function add() {
    if (isSaving.current) return;
    isSaving.current = true;
    const edits = adding.map((exhibitor) => planSupplierEdit(exhibitor, id, newId()));
    isSaving.current = await dispatch(save(edits, { message: `Added ${count} to the plan`, undoable: true }));
    if (isSaving.current) navigation.goBack();
  }

  return (
    <SearchPane
      below={
        <ChipStrip>
          {shows.map((show) => (
            <Chip key={show.id} label={show.name} selected={show.id === fromId} onPress={() => setPickedId(show.id)} />
          ))}
        </ChipStrip>
      }
      renderList={(query) => <Suppliers suppliers={suppliers} query={query} chosen={chosen} onChange={choose} view={fromId} />}
    >
      {adding.length > 0 && <FloatingButton label={`Add ${count}`} onPress={add} />}
    </SearchPane>
  );
}
