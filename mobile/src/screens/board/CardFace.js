import { View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { useSyncMark } from '../../components/SyncMark.js';
import { Text } from '../../components/Text.js';
import { actionText, describeLastContact, describeUrgency } from '../../data/followUpWords.js';
import { formatStand } from '../../data/format.js';
import { STATES } from '../../data/labels.js';
import { useRecord } from '../../store/records.js';
import { makeStyles, useTheme } from '../../theme/index.js';

const MOST_TAGS = 2;

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  face: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // The corner button lies over the end of the first line.
  name: { marginRight: size.touch * 2 },
  shrinks: { flexShrink: 1 },
  last: { flex: 1, overflow: 'hidden' },
  lastContact: { flexShrink: 0, flexGrow: 1, maxWidth: '100%' },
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

/** All that a card says. `spoken` is the same for a screen reader. */
export function useCardWords({ id, contact, action }, today) {
  const exhibition = useRecord('exhibition', contact.exhibitionId);
  const exhibitor = useRecord('exhibitor', contact.exhibitorId);
  const [ownMark, actionMark] = [useSyncMark('contact', id), useSyncMark('meeting', action?.id)];
  const words = {
    name: contact.name,
    company: contact.company ?? exhibitor?.company ?? contact.role,
    show: exhibition?.name,
    stand: exhibitor?.booth ? [exhibitor.hall, exhibitor.booth].filter(Boolean).join(' ') : formatStand(exhibitor),
    tags: contact.tags,
    lastContact: describeLastContact(contact, today),
    urgency: describeUrgency(contact, action, today),
    action: action && actionText(action),
    mark: ownMark ?? actionMark,
  };
  const spoken = [
    words.name,
    words.company,
    STATES[contact.followUpState].label,
    words.urgency.label,
    words.action,
    words.show,
    formatStand(exhibitor),
    ...words.tags,
    words.lastContact,
    words.mark?.label,
  ];
  return { ...words, spoken: spoken.filter(Boolean).join(', ') };
}

function Tags({ tags }) {
  const styles = useStyles();
  return (
    <>
      {tags.slice(0, MOST_TAGS).map((tag, index) => (
        <Text key={index} variant="caption" tone="neutral" numberOfLines={1} style={styles.tag}>
          {tag}
        </Text>
      ))}
      {tags.length > MOST_TAGS && (
        <Text variant="caption" tone="subtle" style={styles.count}>
          +{tags.length - MOST_TAGS}
        </Text>
      )}
    </>
  );
}

/** The upper part of a card: who this is. */
export function CardFace({ words: { name, company, show, stand, tags, lastContact, mark }, height }) {
  const styles = useStyles();
  const { colors, size } = useTheme();
  // Waiting to sync is everyday, and gets only its icon. Any other mark is spelled out.
  const warning = mark?.tone === 'neutral' ? undefined : mark;
  return (
    <View style={[styles.face, { height }]}>
      <Text variant="title" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text numberOfLines={1}>{company || ' '}</Text>
      <View style={styles.line}>
        <Text variant="caption" tone="subtle" numberOfLines={1} style={styles.shrinks}>
          {show ?? 'No show'}
        </Text>
        {stand ? (
          <Text variant="caption" tone="subtle" numberOfLines={1} style={styles.count}>
            · {stand}
          </Text>
        ) : null}
      </View>
      <View style={[styles.line, styles.last]}>
        {mark && <Icon name={mark.icon} size={size.smallIcon} color={colors.tones[mark.tone].text} />}
        <Text
          variant={warning ? 'badge' : 'caption'}
          tone={warning?.tone ?? 'subtle'}
          numberOfLines={1}
          style={styles.lastContact}
        >
          {warning?.label ?? lastContact}
        </Text>
        <Tags tags={tags} />
      </View>
    </View>
  );
}
