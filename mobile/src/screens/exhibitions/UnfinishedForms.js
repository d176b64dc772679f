import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { Notice } from '#components/Notice.js';

const TITLE_LENGTH = 60;

/** Leads back to forms that were left half filled, as after the app was killed. */
export function UnfinishedForms() {
  const navigation = useNavigation();
  const drafts = useSelector((state) => state.drafts);
  return [...drafts].map(([key, { route, entity, title }]) => (
    <Notice
      key={key}
      icon="file-restore-outline"
      message={`Unsaved ${entity}${title ? `: ${title.slice(0, TITLE_LENGTH)}` : ''}`}
    >
      <Button mode="text" label="Continue" onPress={() => navigation.navigate(route.name, route.params)} />
    </Notice>
  ));
}
