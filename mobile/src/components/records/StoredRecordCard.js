import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { sameContent } from '#common/records/validation.js';
import { selectCompanyOf } from '#store/indexes/booths.js';
import { describeRecord } from '#words/describe.js';
import { useRouteBeside } from '../beside.js';
import { RECORD_SCREENS } from './recordScreens.js';
import { RecordCard } from './RecordCard.js';

export const selectDescription = (state, entity, record) =>
  describeRecord(entity, entity === 'contact' ? { ...record, company: selectCompanyOf(state, record) } : record, state.records);

/** Gives `onPress`, which opens the record, and whether it `isOpen` beside this screen. */
export function useOpenRecord(entity, id) {
  const navigation = useNavigation();
  return { isOpen: useRouteBeside()?.params?.id === id, onPress: () => navigation.push(RECORD_SCREENS[entity].open, { id }) };
}

/** The usual card of a record, which opens its screen. `describe` stands in for `selectDescription`. */
export const StoredRecordCard = memo(function StoredRecordCard({ entity, record, describe = selectDescription, ...rest }) {
  const description = useSelector((state) => describe(state, entity, record), sameContent);
  return <RecordCard entity={entity} id={record.id} {...description} {...useOpenRecord(entity, record.id)} {...rest} />;
});
