import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { sameContent } from '#common/records/validation.js';
import { describeRecord } from '#words/describe.js';
import { RECORD_SCREENS } from './recordScreens.js';
import { RecordCard } from './RecordCard.js';

/** The usual card of a record, which opens its screen. */
export const StoredRecordCard = memo(function StoredRecordCard({ entity, record, ...rest }) {
  const navigation = useNavigation();
  const description = useSelector((state) => describeRecord(entity, record, state.records), sameContent);
  const open = () => navigation.push(RECORD_SCREENS[entity].open, { id: record.id });
  return <RecordCard entity={entity} id={record.id} {...description} onPress={open} {...rest} />;
});
