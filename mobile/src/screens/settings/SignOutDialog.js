import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '#components/Dialog.js';
import { Notice } from '#components/Notice.js';
import { Toggle } from '#components/fields/Toggle.js';
import { countOf } from '#words/format.js';
import { selectIsDeletionUnconfirmed } from '#store/session/deletion.js';
import { signOut } from '#store/session/signOut.js';

const KEEPS = 'Your data stays on this device for the next time you sign in.';
const REMOVES =
  'What is on the server stays there. Drafts, and card fields that are off, are only on this device and will be lost.';
const CANNOT_CONFIRM =
  'The deletion of your account is not confirmed, and once you sign out this device can no longer find out. Remove the data now to be sure that it is gone from here.';

export function SignOutDialog({ onDismiss }) {
  const dispatch = useDispatch();
  const unsent = useSelector((state) => state.queue.size);
  const isDeletionUnconfirmed = useSelector(selectIsDeletionUnconfirmed);
  const [removeData, setRemoveData] = useState(isDeletionUnconfirmed);
  const [hasFailed, setFailed] = useState(false);
  const fate = removeData ? 'will be lost for good' : 'will go up when you next sign in on this device';
  return (
    <ConfirmDialog
      title="Sign out?"
      message={removeData ? REMOVES : KEEPS}
      confirmLabel={removeData ? 'Remove and sign out' : 'Sign out'}
      isDanger={removeData}
      onConfirm={() => dispatch(signOut({ removeData })).catch(() => setFailed(true))}
      onDismiss={onDismiss}
    >
      {isDeletionUnconfirmed && <Notice tone="warning" message={CANNOT_CONFIRM} />}
      {unsent > 0 && <Notice tone={removeData ? 'error' : 'warning'} message={`${countOf(unsent, 'unsent change')} ${fate}.`} />}
      <Toggle label="Remove my data from this device" isOn={removeData} onChange={setRemoveData} />
      {hasFailed && <Notice tone="error" message="This device could not finish signing out. Restart the app and try again." />}
    </ConfirmDialog>
  );
}
