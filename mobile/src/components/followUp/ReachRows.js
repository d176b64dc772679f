import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectWhereabouts } from '#store/indexes/contactFacts.js';
import { waysToReach } from '#store/commands/reach.js';
import { inReadingOrder } from '#words/followUpWords.js';
import { ActionRow } from '../ActionRow.js';

/** A row for each phone, email and handle of a contact. `onToast` hears when the outcome is a toast, which a dialog would cover. */
export function ReachRows({ contact, onToast }) {
  const dispatch = useDispatch();
  const country = useSelector((state) => selectWhereabouts(state, contact).country);
  async function choose(reach) {
    const toast = await reach();
    if (!toast) return;
    onToast?.();
    dispatch(toast);
  }
  return (
    <View>
      {waysToReach(contact, country).map(({ icon, verb, value, reach }, index) => (
        <ActionRow key={index} icon={icon} label={verb} detail={inReadingOrder(value)} onPress={() => choose(reach)} />
      ))}
    </View>
  );
}
