import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { ENTITIES } from '#common/records/entities.js';
import { RECORD_SCREENS } from './recordScreens.js';

/** Titles a detail screen after its record, and puts Edit in the header. */
export function useRecordHeader(entity, record) {
  const navigation = useNavigation();
  const { label, titleField } = ENTITIES[entity];
  const [id, title] = [record?.id, record?.[titleField] ?? label];
  useLayoutEffect(() => {
    const edit = {
      icon: 'pencil-outline',
      label: `Edit ${label.toLowerCase()}`,
      onPress: () => navigation.navigate(RECORD_SCREENS[entity].edit, { id }),
    };
    navigation.setOptions({ title, action: id ? edit : null });
  }, [entity, id, label, navigation, title]);
}
