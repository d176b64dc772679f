import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectReplacedByRecord } from '#store/records/selectors.js';
import { selectChange } from '#store/session/sync.js';
import { useTheme } from '#theme/index.js';
import { Badge } from '../Badge.js';
import { Icon } from '../Icon.js';

export const CHANGE_MARKS = {
  queued: { label: 'Waiting to sync', tone: 'neutral', icon: 'cloud-upload-outline' },
  over_limit: { label: 'over limit, not synced', tone: 'warning', icon: 'cloud-lock-outline' },
  rejected: { label: 'Refused by the server', tone: 'error', icon: 'cloud-alert-outline' },
};
const REVIEW_MARK = { label: 'Edit to review', tone: 'warning', icon: 'history' };

/** The `Badge` props for a record that is waiting, over the limit, refused or has an edit in Review. Otherwise undefined. */
export const useSyncMark = (entity, id) =>
  useSelector((state) => {
    const status = selectChange(state, entity, id)?.status;
    const needsReview = selectReplacedByRecord(state).has(id);
    return needsReview && (status ?? 'queued') === 'queued' ? REVIEW_MARK : CHANGE_MARKS[status];
  });

/** Waiting to sync is everyday, and gets only its icon. Any other mark is spelled out. */
export const isEveryday = (mark) => mark === CHANGE_MARKS.queued;

export function MarkIcon({ mark: { icon, tone } }) {
  const { colors, size } = useTheme();
  return <Icon name={icon} size={size.smallIcon} color={colors.tones[tone].text} />;
}

export function SyncMark({ entity, id }) {
  const mark = useSyncMark(entity, id);
  if (!isEveryday(mark)) return mark ? <Badge {...mark} /> : null;
  return (
    <View accessible role="img" aria-label={mark.label}>
      <MarkIcon mark={mark} />
    </View>
  );
}
