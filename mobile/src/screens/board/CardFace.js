import { View } from 'react-native';
import { actionText } from '#common/followUps/rules.js';
import { Icon } from '#components/Icon.js';
import { useSyncMark } from '#components/sync/SyncMark.js';
import { Text } from '#components/Text.js';
import { describeLastContact, describeUrgency, NO_SHOW } from '#words/followUpWords.js';
import { formatStand, joinParts } from '#words/format.js';
import { describeState } from '#words/labels.js';
import { useRecord } from '#store/records/selectors.js';
import { makeStyles, useTheme } from '#theme/index.js';

const MOST_TAGS = 2;

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  face: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xxs },
  // The corner button lies over the end of the first line.
  name: { marginRight: size.touch * 2 },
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

/** All that a card says. `spoken` is the same for a screen reader. */
export function useCardWords({ id, contact, action }, today) {
  const exhibition = useRecord('exhibition', contact.exhibitionId);
  const exhibitor = useRecord('exhibitor', contact.exhibitorId);
  const [ownMark, actionMark] = [useSyncMark('contact', id), useSyncMark('meeting', action?.id)];
  const mark = ownMark ?? actionMark;
  // Waiting to sync is everyday, and gets only its icon. Any other mark is spelled out.
  const warning = mark?.tone === 'neutral' ? undefined : mark;
  const words = {
    name: contact.name,
    company: contact.company ?? exhibitor?.company ?? contact.role,
    // The booth comes first, so that a long show name does not cut it off.
    place: joinParts(shortStand(exhibitor), exhibition?.name ?? NO_SHOW),
    tags: contact.tags.slice(0, MOST_TAGS),
    moreTags: Math.max(0, contact.tags.length - MOST_TAGS),
    standing: warning ?? { label: describeLastContact(contact, today), tone: 'subtle' },
    urgency: describeUrgency(contact, action, today),
    action: action && actionText(action),
    mark,
  };
  // It begins with the visible words in their order, which is what voice control listens for.
  const spoken = [
    words.name,
    words.company,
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
export function CardFace({ words: { name, company, place, standing, tags, moreTags, mark }, height }) {
  const styles = useStyles();
  const { colors, size } = useTheme();
  return (
    <View style={[styles.face, { height }]}>
      <Text variant="title" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {company ? <Text numberOfLines={1}>{company}</Text> : null}
      <Text variant="caption" tone="subtle" numberOfLines={1}>
        {place}
      </Text>
      <View style={styles.last}>
        {mark && <Icon name={mark.icon} size={size.smallIcon} color={colors.tones[mark.tone].text} />}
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
      </View>
    </View>
  );
}
