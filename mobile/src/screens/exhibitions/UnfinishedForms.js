import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { Notice } from '#components/Notice.js';
import { swapInDraft } from '#store/commands/save.js';

const TITLE_LENGTH = 60;

/** Leads back to forms that were left half filled, as after the app was killed. */
export function UnfinishedForms() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const drafts = useSelector((state) => state.drafts);

  async function resume(key) {
    const { route, formKey } = drafts.get(key);
    if (!formKey || (await dispatch(swapInDraft(key)))) navigation.navigate(route.name, route.params);
  }

  return [...drafts].map(([key, { entity, title }]) => (
    <Notice
      key={key}
      icon="file-restore-outline"
      message={`Unsaved ${entity}${title ? `: ${title.slice(0, TITLE_LENGTH)}` : ''}`}
    >
      <Button mode="text" label="Continue" onPress={() => resume(key)} />
    </Notice>
  ));
}
