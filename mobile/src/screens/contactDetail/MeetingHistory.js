import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { localDay } from '#common/days.js';
import { actionText, hasAction, newestFirst, wasMet } from '#common/followUps/rules.js';
import { exhibitionOn } from '#common/cards/scannedCard.js';
import { Badge } from '#components/Badge.js';
import { Button } from '#components/Button.js';
import { Icon } from '#components/Icon.js';
import { Section } from '#components/Page.js';
import { Fill, Row } from '#components/Row.js';
import { useSyncMark } from '#components/sync/SyncMark.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { formatDay, joinParts } from '#words/format.js';
import { selectToday } from '#store/session/calendar.js';
import { selectExhibitionList, selectMeetingsByContact, useGroup, useRecord } from '#store/records/selectors.js';
import { makeStyles, useTheme } from '#theme/index.js';

const PAGE = 10;

const useStyles = makeStyles(({ colors, size, space }) => ({
  entry: {
    minHeight: size.touch,
    gap: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: size.focusLine,
    borderLeftColor: colors.primaryContainer,
  },
  action: { alignItems: 'flex-start' },
  tick: { paddingTop: space.xxs },
}));

const dayOf = (instant) => instant && formatDay(localDay(new Date(instant)));

function describeAction(meeting) {
  const { nextActionDue: due, nextActionDoneAt: doneAt } = meeting;
  return joinParts(actionText(meeting), doneAt ? `done ${dayOf(doneAt)}` : due && `due ${formatDay(due)}`);
}

function Entry({ meeting, onPress }) {
  const styles = useStyles();
  const { colors, size } = useTheme();
  const mark = useSyncMark('meeting', meeting.id);
  const exhibition = useRecord('exhibition', meeting.exhibitionId);
  const title = meeting.place ?? exhibition?.name ?? (wasMet(meeting) ? 'Meeting' : 'Follow-up');
  const when = joinParts(dayOf(meeting.createdAt), !title.includes(exhibition?.name) && exhibition?.name);
  const action = hasAction(meeting) && describeAction(meeting);
  const tick = meeting.nextActionDoneAt ? { name: 'check-circle', color: colors.tones.success.text } : { name: 'circle-outline' };
  return (
    <Touchable
      aria-label={[when, title, meeting.discussion, action, mark?.label].filter(Boolean).join(', ')}
      style={styles.entry}
      onPress={onPress}
    >
      <Text variant="caption" tone="subtle">
        {when}
      </Text>
      <Text variant="strong">{title}</Text>
      {meeting.discussion ? <Text>{meeting.discussion}</Text> : null}
      {action && (
        <Row style={styles.action}>
          <View style={styles.tick}>
            <Icon {...tick} size={size.smallIcon} />
          </View>
          <Fill>
            <Text tone="subtle">{action}</Text>
          </Fill>
        </Row>
      )}
      {mark && <Badge {...mark} />}
    </Touchable>
  );
}

export function MeetingHistory({ contact }) {
  const navigation = useNavigation();
  const meetings = useGroup(selectMeetingsByContact, contact.id);
  const exhibitionId = useSelector((state) => exhibitionOn(selectToday(state), selectExhibitionList(state))?.id);
  const [shown, setShown] = useState(PAGE);
  const edit = (params) => navigation.push('MeetingEdit', params);
  return (
    <Section
      title="Meetings"
      action={
        <Button mode="text" icon="plus" label="Add meeting" onPress={() => edit({ contactId: contact.id, exhibitionId })} />
      }
    >
      {meetings.length === 0 && <Text tone="subtle">No meeting has been noted yet.</Text>}
      {newestFirst(meetings)
        .slice(0, shown)
        .map((meeting) => (
          <Entry key={meeting.id} meeting={meeting} onPress={() => edit({ id: meeting.id })} />
        ))}
      {meetings.length > shown && (
        <Button mode="text" label={`Show more (${meetings.length - shown})`} onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}
