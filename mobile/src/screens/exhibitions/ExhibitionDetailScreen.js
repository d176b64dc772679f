import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { MissingRecord } from '#components/EmptyState.js';
import { RECORD_SCREENS } from '#components/records/recordScreens.js';
import { useRecordHeader } from '#components/records/useRecordHeader.js';
import { SearchPane, useTableWidth } from '#components/SearchPane.js';
import { SyncNotice } from '#components/sync/SyncNotice.js';
import { Text } from '#components/Text.js';
import {
  selectContactIdsByExhibition,
  selectExhibitorsByExhibition,
  selectProductsByExhibition,
  useRecord,
} from '#store/records/selectors.js';
import { makeStyles } from '#theme/index.js';
import { describeRecord } from '#words/describe.js';
import { joinParts } from '#words/format.js';
import { ContactList } from '../lists/ContactList.js';
import { ExhibitorList } from '../lists/ExhibitorList.js';
import { FloatingButton } from '../lists/FloatingButton.js';
import { ProductList } from '../lists/ProductList.js';
import { MatchesElsewhere } from './MatchesElsewhere.js';
import { TopTabs } from './TopTabs.js';

const LISTS = {
  exhibitor: { label: 'Exhibitors', List: ExhibitorList },
  contact: { label: 'Contacts', List: ContactList },
  product: { label: 'Products', List: ProductList },
};

const useStyles = makeStyles(({ space }) => ({
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  text: { flexShrink: 1 },
  add: { marginLeft: 'auto' },
}));

const selectCounts = (state, id) => ({
  exhibitor: selectExhibitorsByExhibition(state).get(id)?.length ?? 0,
  contact: selectContactIdsByExhibition(state).get(id)?.size ?? 0,
  product: selectProductsByExhibition(state).get(id)?.length ?? 0,
});

/** A phone's header has no room for a long name. */
function FullName({ exhibition }) {
  const styles = useStyles();
  const isNarrow = !useTableWidth();
  return (
    <View style={styles.name}>
      {isNarrow && (
        <Text variant="strong" numberOfLines={3} style={styles.text}>
          {exhibition.name}
        </Text>
      )}
      <Text variant="caption" tone="subtle" numberOfLines={1} style={styles.text}>
        {joinParts(...[...describeRecord('exhibition', exhibition).lines].reverse(), exhibition.venue)}
      </Text>
    </View>
  );
}

/** Over a table the button would hide a row's end, so there it stands with the tabs. */
const AddBesideTabs = (props) => {
  const styles = useStyles();
  return useTableWidth() > 0 && <Button icon="plus" style={styles.add} {...props} />;
};
const AddUnderThumb = (props) => !useTableWidth() && <FloatingButton {...props} />;

export function ExhibitionDetailScreen({ navigation, route }) {
  const { id, tab } = route.params;
  const exhibition = useRecord('exhibition', id);
  const counts = useSelector((state) => selectCounts(state, id), shallowEqual);
  useRecordHeader('exhibition', exhibition);
  if (!exhibition) return <MissingRecord noun="exhibition" />;

  const entity = Object.hasOwn(LISTS, tab) ? tab : 'exhibitor';
  const { List } = LISTS[entity];
  const tabs = Object.entries(LISTS).map(([key, { label }]) => ({ key, label, count: counts[key] }));
  const openTab = (key) => navigation.setParams({ tab: key });
  const add = { label: `Add ${entity}`, onPress: () => navigation.navigate(RECORD_SCREENS[entity].edit, { exhibitionId: id }) };
  return (
    <SearchPane
      holdsTable
      above={
        <>
          <FullName exhibition={exhibition} />
          <SyncNotice entity="exhibition" id={id} />
        </>
      }
      below={
        <>
          <TopTabs tabs={tabs} selected={entity} onSelect={openTab} />
          <AddBesideTabs {...add} />
        </>
      }
      renderList={(query) => (
        <List id={id} query={query} noMatch={<MatchesElsewhere id={id} entity={entity} query={query} onOpen={openTab} />} />
      )}
    >
      <AddUnderThumb {...add} />
    </SearchPane>
  );
}
