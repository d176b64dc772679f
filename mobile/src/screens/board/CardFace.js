import { Box } from '#components/primitives/elements';
import { shallowEqual, useSelector } from 'react-redux';
import { actionText } from '#common/followUps/rules.js';
import { oncePerRecord } from '#common/records/perRecord.js';
import { isEveryday, MarkIcon, useSyncMark } from '#components/sync/SyncMark.js';
import { Text } from '#components/Text.js';
import { describeLastContact, describeUrgency, NO_SHOW } from '#words/followUpWords.js';
import { formatPrice, formatStand, joinParts } from '#words/format.js';
import { describeState } from '#words/labels.js';
import { selectProductsOf, selectWhereabouts } from '#store/indexes/contactFacts.js';
import { makeStyles } from '#theme/index.js';

const MOST_TAGS = 2;

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  face: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xxs },
  // The corner button lies over the end of the first line.
  name: { marginRight: size.touch * 2 },
  tightName: { marginRight: size.icon },
  // Three lines of equal height. A long company takes two, and whole lines drop out below.
  facts: { overflow: 'hidden' },
  line: { flexShrink: 0, lineHeight: type.body.lineHeight },
  last: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, overflow: 'hidden' },
  standing: { flexShrink: 0, flexGrow: 1, maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    minWidth: 0,
    paddingHorizontal: space.sm - space.xxs,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.tones.neutral.fill,
  },
  count: { flexShrink: 0 },
}));

const shortStand = (exhibitor) =>
  exhibitor?.hall && exhibitor.booth ? `${exhibitor.hall} ${exhibitor.booth}` : formatStand(exhibitor);

// Selectors run at every action, and most of those change no record.
const factsAt = oncePerRecord((records) =>
  oncePerRecord((contact) => ({
    ...selectWhereabouts({ records }, contact),
    product: selectProductsOf({ records }, contact)[0],
  })),
);

/** All that a card says. `spoken` is the same for a screen reader. */
export function useCardWords(card, today, { isTight }) {
  const mostTags = isTight ? 1 : MOST_TAGS;
  const { id, contact, action } = card;
  const { booth, show, company, product } = useSelector((state) => factsAt(state.records)(contact), shallowEqual);
  const [ownMark, actionMark] = [useSyncMark('contact', id), useSyncMark('meeting', action?.id)];
  const mark = ownMark ?? actionMark;
  const warning = isEveryday(mark) ? undefined : mark;
  const words = {
    name: contact.name,
    company: company ?? contact.role,
    // The price comes first, so that a long name does not cut it off.
    product: product && joinParts(`★${product.interest}`, formatPrice(product), product.name),
    // The booth comes first, so that a long show name does not cut it off.
    place: joinParts(shortStand(booth), show?.name ?? NO_SHOW),
    tags: contact.tags.slice(0, mostTags),
    moreTags: Math.max(0, contact.tags.length - mostTags),
    standing: warning ?? { label: describeLastContact(card, today), tone: 'subtle' },
    urgency: describeUrgency(contact, action, today),
    action: action && actionText(action),
    mark,
  };
  // It begins with the visible words in their order, which is what voice control listens for.
  const spoken = [
    words.name,
    words.company,
    words.product,
    words.place,
    words.standing.label,
    ...words.tags,
    words.moreTags && `${words.moreTags} more`,
    describeState(contact.followUpState).label,
    words.urgency.label,
    words.action,
    !warning && mark?.label,
  ];
  return { ...words, spoken: spoken.filter(Boolean).join(', ') };
}

/** The upper part of a card: who this is. */
export function CardFace({ words: { name, company, product, place, standing, tags, moreTags, mark }, measures }) {
  const styles = useStyles();
  return (
    <Box style={[styles.face, { height: measures.body }]}>
      <Text variant="title" numberOfLines={1} style={measures.isTight ? styles.tightName : styles.name}>
        {name}
      </Text>
      <Box style={[styles.facts, { height: measures.facts }]}>
        {company ? (
          <Text numberOfLines={2} style={styles.line}>
            {company}
          </Text>
        ) : null}
        {product && (
          <Text variant="badge" tone="primary" numberOfLines={1} style={styles.line}>
            {product}
          </Text>
        )}
        <Text variant="caption" tone="subtle" numberOfLines={1} style={styles.line}>
          {place}
        </Text>
      </Box>
      <Box style={styles.last}>
        {mark && <MarkIcon mark={mark} />}
        <Text variant="caption" tone={standing.tone} numberOfLines={1} style={styles.standing}>
          {standing.label}
        </Text>
        {tags.map((tag, index) => (
          <Text key={index} variant="caption" tone="neutral" numberOfLines={1} style={styles.tag}>
            {tag}
          </Text>
        ))}
        {moreTags > 0 && (
          <Text variant="caption" tone="subtle" style={styles.count}>
            +{moreTags}
          </Text>
        )}
      </Box>
    </Box>
  );
}
