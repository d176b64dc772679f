import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { exhibitionOn } from '#common/cards/scannedCard.js';
import { timelineOf } from '#common/followUps/history.js';
import { actionText } from '#common/followUps/rules.js';
import { whereMet } from '#common/records/booths.js';
import { ENTITIES } from '#common/records/entities.js';
import { choiceLabel } from '#common/records/reading.js';
import { Button } from '#components/Button.js';
import { Icon } from '#components/Icon.js';
import { Section } from '#components/Page.js';
import { Fill, Row } from '#components/Row.js';
import { SyncMark, useSyncMark } from '#components/sync/SyncMark.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { formatDayOf, joinParts } from '#words/format.js';
import { selectToday } from '#store/session/calendar.js';
import { selectExhibitionList } from '#store/records/selectors.js';
import { makeStyles, useTheme } from '#theme/index.js';

const PAGE = 10;
const MOST_LINES = 6;
const HOW_ICONS = { met: 'handshake-outline', call: 'phone-outline', email: 'email-outline', message: 'message-text-outline' };

const useStyles = makeStyles(({ size, space }) => ({
  item: { minHeight: size.touch, flexDirection: 'row', gap: space.md },
  caption: { flexShrink: 1 },
}));

function describeItem({ kind, meeting }, place, showName) {
  if (kind === 'done') return { icon: 'check-circle-outline', title: `Done: ${actionText(meeting)}` };
  const text = meeting.discussion;
  if (kind === 'meeting')
    return { icon: HOW_ICONS.met, title: place || 'Meeting', where: !place.includes(showName) && showName, text };
  const title = meeting.how ? choiceLabel(ENTITIES.meeting.fields.how, meeting.how) : 'Contacted';
  return { icon: HOW_ICONS[meeting.how] ?? 'message-check-outline', title, text };
}

function Item({ item, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { kind, at, meeting } = item;
  const mark = useSyncMark('meeting', meeting.id);
  const place = useSelector((state) => kind === 'meeting' && whereMet(state.records, meeting));
  const showName = useSelector((state) => state.records.exhibition.get(meeting.exhibitionId)?.name);
  const { icon, title, where, text } = describeItem(item, place, showName);
  const when = joinParts(at && formatDayOf(at), where);
  return (
    <Touchable aria-label={[when, title, text, mark?.label].filter(Boolean).join(', ')} style={styles.item} onPress={onPress}>
      <Icon name={icon} color={kind === 'done' ? colors.tones.success.text : colors.primary} />
      <Fill>
        <Row wraps>
          <Text variant="caption" tone="subtle" style={styles.caption}>
            {when}
          </Text>
          <SyncMark entity="meeting" id={meeting.id} />
        </Row>
        <Text variant="strong">{title}</Text>
        {text ? <Text numberOfLines={kind === 'contact' ? MOST_LINES : undefined}>{text.replace(/\n{2,}/g, '\n')}</Text> : null}
      </Fill>
    </Touchable>
  );
}

/** Meetings, logged contacts and finished actions, newest first. Each opens to be corrected. */
export function History({ card: { id, contact, meetings }, followUp }) {
  const navigation = useNavigation();
  const items = useMemo(() => timelineOf(contact, meetings), [contact, meetings]);
  const exhibitionId = useSelector((state) => exhibitionOn(selectToday(state), selectExhibitionList(state))?.id);
  const [shown, setShown] = useState(PAGE);
  const editMeeting = (params) => navigation.push('MeetingEdit', params);

  function open({ kind, meeting }) {
    if (kind === 'meeting') editMeeting({ id: meeting.id });
    else followUp.open({ kind: kind === 'done' ? 'snooze' : 'entry', ids: [id], meeting });
  }

  return (
    <Section
      title="History"
      action={<Button mode="text" icon="plus" label="Add meeting" onPress={() => editMeeting({ contactId: id, exhibitionId })} />}
    >
      {items.length === 0 && <Text tone="subtle">Meetings, calls, messages and finished actions appear here.</Text>}
      {items.slice(0, shown).map((item) => (
        <Item key={`${item.kind} ${item.meeting.id}`} item={item} onPress={() => open(item)} />
      ))}
      {items.length > shown && (
        <Button mode="text" label={`Show more (${items.length - shown})`} onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}
