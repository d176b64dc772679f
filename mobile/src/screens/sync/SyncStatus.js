import { ProgressBar } from 'react-native-paper';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Badge } from '#components/Badge.js';
import { Button } from '#components/Button.js';
import { Row } from '#components/Row.js';
import { OtherCopies } from '#components/sync/OtherCopies.js';
import { SYNC_LOOKS } from '#components/sync/SyncBadge.js';
import { Text } from '#components/Text.js';
import { countOf, formatInstant, formatTime } from '#words/format.js';
import { selectQueueCounts, selectSyncSummary, syncNow } from '#store/session/sync.js';

const SAFE = 'Everything you save is kept on this device.';

function explain({ running, online, error, failures, nextTryAt, isDownloaded }, { queued, over_limit: overLimit, rejected }) {
  if (running) return 'Syncing…';
  if (!online) return `There is no connection. ${SAFE} It goes up by itself once you are back online.`;
  if (error) {
    return `${error.message} ${SAFE} Failed ${countOf(failures, 'time')}${nextTryAt ? `; the next try is at ${formatTime(nextTryAt)}` : ''}.`;
  }
  if (!isDownloaded) return 'Your records are about to download.';
  if (queued) return 'Your changes are about to go up.';
  return overLimit + rejected
    ? 'Some changes cannot go up yet. The rest are on the server.'
    : 'Everything in this account is on the server.';
}

function describeLastSync({ lastSyncedAt, isDownloaded }) {
  if (isDownloaded) return lastSyncedAt && `Last synced ${formatInstant(lastSyncedAt)}`;
  return 'This device has not finished downloading your records, so some may be missing here.';
}

function Progress({ sent, received, waiting }) {
  const text = [
    sent + waiting > 0 && `Sent ${sent} of ${countOf(sent + waiting, 'change')}.`,
    received > 0 && `Received ${countOf(received, 'record')}.`,
  ];
  return (
    <>
      <View>
        <ProgressBar
          accessibilityLabel="Sync progress"
          indeterminate={!waiting}
          progress={waiting ? sent / (sent + waiting) : 0}
        />
      </View>
      <Text tone="subtle">{text.filter(Boolean).join(' ')}</Text>
    </>
  );
}

/** The state of the sync in plain words, with Retry. Its children are more buttons. */
export function SyncStatus({ children }) {
  const dispatch = useDispatch();
  const sync = useSelector((state) => state.sync);
  const counts = useSelector(selectQueueCounts);
  const { kind, label } = useSelector(selectSyncSummary);
  return (
    <>
      <Badge {...SYNC_LOOKS[kind]} label={label} />
      <Text>{explain(sync, counts)}</Text>
      <OtherCopies />
      {sync.running && <Progress sent={0} received={0} {...sync.progress} waiting={counts.queued} />}
      <Text variant="caption" tone="subtle">
        {describeLastSync(sync)}
      </Text>
      <Row wraps>
        <Button mode="contained-tonal" icon="sync" label="Retry" onPress={() => dispatch(syncNow())} />
        {children}
      </Row>
    </>
  );
}
