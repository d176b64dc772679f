import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '#components/Button.js';
import { Chip, ChipStrip } from '#components/Chip.js';
import { Fill, Row } from '#components/Row.js';
import { SearchBar } from '#components/SearchBar.js';
import { DUE_FILTER_LABELS, NO_SHOW } from '#words/followUpWords.js';
import { HAS_SHORTCUTS } from '#services/keyboard';
import { changeFilters, countFilters, NO_FILTERS, selectFilters } from '#store/indexes/board.js';
import { useRecord } from '#store/records/selectors.js';
import { board } from '#theme/board.js';
import { makeStyles } from '#theme/index.js';
import { DueFilterChips } from './DueFilterChips.js';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  toolbar: { padding: board.gap, gap: space.xs },
  tight: { gap: space.xxs },
  search: { flex: 1, marginRight: space.xs },
  wideSearch: { width: board.searchWidth },
  on: { backgroundColor: colors.primaryContainer, borderRadius: radius.control },
}));

/** The filters that are on, each cleared by a tap. A wide screen has chips of its own for those by date. */
const ActiveFilters = memo(function ActiveFilters({ isWide }) {
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const { exhibitionId, tags, due } = filters;
  const show = useRecord('exhibition', exhibitionId);
  const without = (items, item) => items.filter((other) => other !== item);
  const active = [
    ...(isWide ? [] : due.map((name) => [DUE_FILTER_LABELS[name], { due: without(due, name) }])),
    ...(exhibitionId ? [[show?.name ?? NO_SHOW, { exhibitionId: null }]] : []),
    ...tags.map((tag) => [tag, { tags: without(tags, tag) }]),
  ];
  if (!countFilters(filters)) return null;
  return (
    <Row>
      <Fill>
        <ChipStrip>
          {active.map(([label, change], index) => (
            <Chip
              key={index}
              selected
              icon="close"
              label={label}
              accessibilityLabel={`Remove filter ${label}`}
              onPress={() => dispatch(changeFilters(change))}
            />
          ))}
        </ChipStrip>
      </Fill>
      <Button mode="text" label="Clear filters" onPress={() => dispatch(changeFilters(NO_FILTERS))} />
    </Row>
  );
});

export function Toolbar({ searchBox, query, onSearch, selection, openDialog }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= board.wideToolbar * fontScale;
  const count = useSelector((state) => countFilters(selectFilters(state)));
  return (
    <View style={styles.toolbar}>
      <Row style={!isWide && styles.tight}>
        <SearchBar
          ref={searchBox}
          label="Search contacts"
          value={query}
          onChange={onSearch}
          style={isWide ? styles.wideSearch : styles.search}
        />
        <IconButton
          icon="filter-variant"
          label={count ? `Filters, ${count} on` : 'Filters'}
          style={count > 0 && styles.on}
          onPress={() => openDialog({ kind: 'filters' })}
        />
        {isWide && (
          <>
            <DueFilterChips />
            <Fill>
              <ActiveFilters isWide />
            </Fill>
          </>
        )}
        <IconButton
          icon="checkbox-multiple-marked-outline"
          label="Select cards"
          style={selection.selected && styles.on}
          onPress={selection.selected ? selection.clear : selection.start}
        />
        {isWide && HAS_SHORTCUTS && (
          <IconButton icon="keyboard-outline" label="Keyboard shortcuts" onPress={() => openDialog({ kind: 'keys' })} />
        )}
      </Row>
      {!isWide && <ActiveFilters />}
    </View>
  );
}
