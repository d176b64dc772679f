import { useDispatch, useSelector } from 'react-redux';
import { selectIsDownloadStalled, syncNow } from '#store/session/sync.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';

/** Says that this device holds only part of the account, for as long as that is so. */
export function DownloadNotice() {
  const dispatch = useDispatch();
  const isUnfinished = useSelector((state) => state.sync.isDownloaded === false);
  const isStalled = useSelector(selectIsDownloadStalled);
  if (!isUnfinished) return null;
  if (!isStalled) return <Notice icon="cloud-download-outline" message="Your records are still downloading to this device." />;
  return (
    <Notice
      tone="warning"
      icon="cloud-download-outline"
      message="This device has not finished downloading your records, so some may be missing here. It carries on by itself once it reaches the server."
    >
      <Button mode="text" label="Retry download" onPress={() => dispatch(syncNow())} />
    </Notice>
  );
}
