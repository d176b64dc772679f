import { shallowEqual, useSelector } from 'react-redux';
import { MissingRecord } from '#components/EmptyState.js';
import { FloatingButton } from './FloatingButton.js';
import { SearchPane } from '#components/SearchPane.js';
import { SyncNotice } from '#components/sync/SyncNotice.js';
import { Text } from '#components/Text.js';
import { TopTabs } from './TopTabs.js';
import { describeRecord } from '#words/describe.js';
import { joinParts } from '#words/format.js';
import { RECORD_SCREENS } from '#components/records/recordScreens.js';
import { useRecordHeader } from '#components/records/useRecordHeader.js';
import {
  selectContactIdsByExhibition,
  selectExhibitorsByExhibition,
  selectProductsByExhibition,
  useRecord,
} from '#store/records/selectors.js';
import { ContactList, ExhibitorList, ProductList } from './ShowLists.js';

const LISTS = {
  exhibitor: { label: 'Exhibitors', List: ExhibitorList },
  contact: { label: 'Contacts', List: ContactList },
  product: { label: 'Products', List: ProductList },
};

const selectCounts = (state, id) => ({
  exhibitor: selectExhibitorsByExhibition(state).get(id)?.length ?? 0,
  contact: selectContactIdsByExhibition(state).get(id)?.size ?? 0,
  product: selectProductsByExhibition(state).get(id)?.length ?? 0,
});

export function ExhibitionDetailScreen({ navigation, route }) {
  const { id, tab } = route.params;
  const exhibition = useRecord('exhibition', id);
  const counts = useSelector((state) => selectCounts(state, id), shallowEqual);
  useRecordHeader('exhibition', exhibition);
  if (!exhibition) return <MissingRecord noun="exhibition" />;

  const entity = Object.hasOwn(LISTS, tab) ? tab : 'exhibitor';
  const { List } = LISTS[entity];
  const tabs = Object.entries(LISTS).map(([key, { label }]) => ({ key, label, count: counts[key] }));
  return (
    <>
      <SearchPane
        above={
          <>
            <Text variant="caption" tone="subtle" numberOfLines={2}>
              {joinParts(exhibition.venue, ...describeRecord('exhibition', exhibition).lines)}
            </Text>
            <SyncNotice entity="exhibition" id={id} />
          </>
        }
        below={<TopTabs tabs={tabs} selected={entity} onSelect={(key) => navigation.setParams({ tab: key })} />}
        renderList={(query) => <List id={id} query={query} />}
      />
      <FloatingButton
        label={`Add ${entity}`}
        onPress={() => navigation.navigate(RECORD_SCREENS[entity].edit, { exhibitionId: id })}
      />
    </>
  );
}
