import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useRouteBeside } from '#components/beside.js';
import { IconButton } from '#components/Button.js';
import { Fill, Row } from '#components/Row.js';
import { SearchBar } from '#components/SearchBar.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { HAS_SHORTCUTS } from '#services/keyboard';
import { undoLast } from '#store/commands/save.js';
import { selectLastStep } from '#store/commands/undoSteps.js';
import { selectDueTodayCount, selectOverdueCount } from '#store/indexes/board.js';
import { countFilters, selectFilters } from '#store/indexes/boardFilters.js';
import { board } from '#theme/board.js';
import { makeStyles } from '#theme/index.js';
import { DueFilterChips } from './DueFilterChips.js';

// "Gone quiet" is counted card by card, so it waits in the dialog.
const CHIPS = ['overdue', 'today', 'none'];

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  toolbar: { padding: board.gap },
  tight: { gap: 0, paddingRight: space.xxs },
  search: { flex: 1, marginRight: space.xs },
  wideSearch: { width: board.searchWidth },
  on: { backgroundColor: colors.primaryContainer, borderRadius: radius.control },
  today: { minWidth: size.touch, minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
  accent: { color: colors.primary },
}));

export function UndoButton() {
  const dispatch = useDispatch();
  const step = useSelector(selectLastStep);
  return step ? (
    <IconButton icon="undo" label={`Undo last change: ${step.message}`} onPress={() => dispatch(undoLast())} />
  ) : null;
}

export function SelectButton({ selection: { selected, start, clear } }) {
  const styles = useStyles();
  return (
    <IconButton
      icon="checkbox-multiple-marked-outline"
      label="Select cards"
      style={selected && styles.on}
      onPress={selected ? clear : start}
    />
  );
}

function TodayButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const overdue = useSelector(selectOverdueCount);
  const count = overdue + useSelector(selectDueTodayCount);
  const fitted = { maxFontSizeMultiplier: board.tightTextScale };
  return (
    <Touchable aria-label={`${count} Today`} style={styles.today} onPress={() => navigation.navigate('Today')}>
      <Text variant="title" tone={overdue ? 'error' : undefined} style={!overdue && styles.accent} {...fitted}>
        {count}
      </Text>
      <Text variant="tab" style={styles.accent} {...fitted}>
        Today
      </Text>
    </Touchable>
  );
}

export function Toolbar({ searchBox, query, onSearch, found, selection, actions }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWide = !useRouteBeside() && width >= board.wideToolbar * fontScale;
  const count = useSelector((state) => countFilters(selectFilters(state)));
  return (
    <Row style={[styles.toolbar, !isWide && styles.tight]}>
      <SearchBar
        ref={searchBox}
        label="Search contacts"
        placeholder={isWide ? 'Search contacts' : 'Search'}
        value={query}
        onChange={onSearch}
        style={isWide ? styles.wideSearch : styles.search}
      />
      {isWide && <DueFilterChips names={CHIPS} found={found} />}
      {isWide && <Fill />}
      <UndoButton />
      <TodayButton />
      <IconButton
        icon="filter-variant"
        label={count ? `Filters, ${count} on` : 'Filters'}
        style={count > 0 && styles.on}
        onPress={() => actions.open({ kind: 'filters' })}
      />
      <SelectButton selection={selection} />
      {isWide && HAS_SHORTCUTS && (
        <IconButton icon="keyboard-outline" label="Keyboard shortcuts" onPress={() => actions.open({ kind: 'keys' })} />
      )}
    </Row>
  );
}
