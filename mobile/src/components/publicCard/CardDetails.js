import { View } from 'react-native';
import { CARD_KEYS } from '#common/cards/publicCard.js';
import { makeStyles } from '#theme/index.js';
import { Detail } from '../Page.js';
import { Text } from '../Text.js';

export const CARD_LABELS = {
  name: 'Name',
  company: 'Company',
  role: 'Role',
  email: 'Email',
  phone: 'Phone',
  handle: 'Messaging handle',
  website: 'Website',
};

const useStyles = makeStyles(({ space }) => ({ details: { gap: space.sm } }));

/** A card's approved fields, the same for its owner and for its recipient. */
export function CardDetails({ fields }) {
  return (
    <View style={useStyles().details}>
      {fields.name && <Text variant="heading">{fields.name}</Text>}
      {CARD_KEYS.map((key) => key !== 'name' && <Detail key={key} label={CARD_LABELS[key]} value={fields[key]} />)}
    </View>
  );
}
