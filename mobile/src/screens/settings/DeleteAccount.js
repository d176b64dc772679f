import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { TextField } from '#components/fields/Field.js';
import { Notice } from '#components/Notice.js';
import { Row } from '#components/Row.js';
import { deleteAccount, DELETION_UNCONFIRMED, selectIsDeletionUnconfirmed, settleDeletion } from '#store/session/deletion.js';

const CONFIRMATION = 'DELETE';

function DeleteAccountDialog({ onDismiss }) {
  const dispatch = useDispatch();
  const [typed, setTyped] = useState('');
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);

  async function confirm() {
    setBusy(true);
    setFailure(null);
    setFailure(await dispatch(deleteAccount()));
    setBusy(false);
  }

  return (
    <ConfirmDialog
      title="Delete account?"
      message="This erases your exhibitions, contacts, products and public card from the server and from this device, for good. It needs a connection. To keep a copy, export first."
      confirmLabel={isBusy ? 'Deleting…' : 'Delete account'}
      canConfirm={!isBusy && typed.trim() === CONFIRMATION}
      onConfirm={confirm}
      onDismiss={() => isBusy || onDismiss()}
    >
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {failure && <Notice tone="error" message={failure} />}
    </ConfirmDialog>
  );
}

export function DeleteAccount() {
  const [isOpen, setOpen] = useState(false);
  return (
    <Row wraps>
      <Button mode="outlined" isDanger icon="delete-outline" label="Delete account" onPress={() => setOpen(true)} />
      {isOpen && <DeleteAccountDialog onDismiss={() => setOpen(false)} />}
    </Row>
  );
}

/** Shows for as long as it is unknown whether a deletion went through, and asks again after each sync. */
export function UnconfirmedDeletion() {
  const dispatch = useDispatch();
  const isUnconfirmed = useSelector(selectIsDeletionUnconfirmed);
  const lastSyncedAt = useSelector((state) => state.sync.lastSyncedAt);
  useEffect(() => {
    if (isUnconfirmed) dispatch(settleDeletion());
  }, [dispatch, isUnconfirmed, lastSyncedAt]);
  return isUnconfirmed ? <Notice tone="warning" message={DELETION_UNCONFIRMED} /> : null;
}
