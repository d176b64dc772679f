import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { waysToReach } from '#store/commands/reach.js';
import { ActionRow } from '../ActionRow.js';

/** A row for each phone, email and handle of a contact. `onToast` hears when the outcome is a toast, which a dialog would cover. */
export function ReachRows({ contact, onToast }) {
  const dispatch = useDispatch();
  async function choose(reach) {
    const toast = await reach();
    if (!toast) return;
    onToast?.();
    dispatch(toast);
  }
  return (
    <View>
      {waysToReach(contact).map(({ icon, verb, value, reach }, index) => (
        <ActionRow key={index} icon={icon} label={verb} detail={value} onPress={() => choose(reach)} />
      ))}
    </View>
  );
}
