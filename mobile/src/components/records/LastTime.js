// What is known from before, shown while someone is met again.
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { newestFirst } from '#common/followUps/rules.js';
import { boothOfMeeting, formatStand } from '#common/records/booths.js';
import { selectPeopleByBooth } from '#store/indexes/booths.js';
import { selectMeetingsByContact, selectProductsByExhibitor, useGroup } from '#store/records/selectors.js';
import { makeStyles } from '#theme/index.js';
import { formatMoq, formatPrice, joinParts } from '#words/format.js';
import { describeState } from '#words/labels.js';
import { Badge } from '../Badge.js';
import { Fill, Row } from '../Row.js';
import { Text } from '../Text.js';

const MOST_SHOWN = 3;

const useStyles = makeStyles(({ colors, radius, space }) => ({
  panel: { backgroundColor: colors.surface, borderRadius: radius.control, padding: space.md, gap: space.xs },
}));

/** A panel with the `place`, each of the `notes`, the `people` with their states and the `products` with their prices. */
export function LastTime({ place, notes, people = [], products }) {
  const more = Math.max(people.length - MOST_SHOWN, 0) + Math.max(products.length - MOST_SHOWN, 0);
  return (
    <View style={useStyles().panel}>
      <Text variant="caption" tone="subtle">
        {place ? `Last time: ${place}` : 'Last time'}
      </Text>
      {notes.filter(Boolean).map((text, index) => (
        <Text key={index} numberOfLines={MOST_SHOWN}>
          {text}
        </Text>
      ))}
      {people.slice(0, MOST_SHOWN).map(({ id, name, role, followUpState }) => (
        <Row key={id}>
          <Fill>
            <Text numberOfLines={1}>{joinParts(name, role)}</Text>
          </Fill>
          <Badge {...describeState(followUpState)} />
        </Row>
      ))}
      {products.slice(0, MOST_SHOWN).map((product) => (
        <Text key={product.id} numberOfLines={2}>
          {product.price && <Text variant="strong">{`${formatPrice(product)} `}</Text>}
          {joinParts(product.name, formatMoq(product))}
        </Text>
      ))}
      {more > 0 && <Text variant="caption" tone="subtle">{`and ${more} more`}</Text>}
    </View>
  );
}

export function LastTimeAtBooth({ exhibitor }) {
  const show = useSelector((state) => state.records.exhibition.get(exhibitor.exhibitionId));
  const people = useGroup(selectPeopleByBooth, exhibitor.id);
  const products = useGroup(selectProductsByExhibitor, exhibitor.id);
  const discussion = useSelector((state) => {
    const meetings = people.flatMap(({ id }) => selectMeetingsByContact(state).get(id) ?? []);
    return newestFirst(meetings).find((meeting) => meeting.discussion && boothOfMeeting(state.records, meeting) === exhibitor)
      ?.discussion;
  });
  return (
    <LastTime
      place={joinParts(formatStand(exhibitor), show?.name)}
      notes={[exhibitor.notes, discussion]}
      people={people}
      products={products}
    />
  );
}
