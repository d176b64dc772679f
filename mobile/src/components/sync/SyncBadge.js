import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectReviewCount } from '#store/indexes/review.js';
import { selectSyncSummary } from '#store/session/sync.js';
import { makeStyles } from '#theme/index.js';
import { Badge } from '../Badge.js';
import { Touchable } from '../Touchable.js';

export const SYNC_LOOKS = {
  synced: { tone: 'success', icon: 'cloud-check-outline' },
  syncing: { tone: 'info', icon: 'cloud-sync-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  partial: { tone: 'warning', icon: 'cloud-download-outline' },
  overLimit: { tone: 'warning', icon: 'cloud-lock-outline' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
  error: { tone: 'error', icon: 'cloud-alert-outline' },
};
const REVIEW_LOOK = { tone: 'warning', icon: 'history' };

const useStyles = makeStyles(({ size, space }) => ({
  target: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.sm },
}));

export function SyncBadge() {
  const styles = useStyles();
  const navigation = useNavigation();
  const kind = useSelector((state) => selectSyncSummary(state).kind);
  const label = useSelector((state) => selectSyncSummary(state).label);
  const toReview = useSelector(selectReviewCount);
  const lines = toReview ? [label, `${toReview} to review`] : [label];
  return (
    <Touchable aria-label={`Sync status: ${lines.join(', ')}`} style={styles.target} onPress={() => navigation.navigate('Sync')}>
      <Badge {...(toReview && kind === 'synced' ? REVIEW_LOOK : SYNC_LOOKS[kind])} label={lines.join('\n')} />
    </Touchable>
  );
}
