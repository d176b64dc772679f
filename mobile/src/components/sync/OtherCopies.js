import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { bringInCopy, listOtherCopies } from '#store/commands/copies.js';
import { NONE } from '#store/records/selectors.js';
import { setAccountPreferences } from '#store/session/preferences.js';
import { selectIsDownloaded } from '#store/session/sync.js';
import { countOf } from '#words/format.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';
import { Notice } from '../Notice.js';

function useOtherCopies(email) {
  const dispatch = useDispatch();
  const [copies, setCopies] = useState(NONE);
  const reload = useCallback(() => void dispatch(listOtherCopies(email)).then(setCopies, () => {}), [dispatch, email]);
  return [copies, reload];
}

function describeCopy({ user, server, unsent }, presentServer) {
  const where = server === presentServer ? 'another account' : server;
  const rest = unsent ? `, with ${countOf(unsent, 'change')} that never reached the server` : '';
  return `This device holds data of ${user.email} from ${where}${rest}.`;
}

/** For the question before a new account is started at `server`. */
export function CopyWarning({ email, server }) {
  const [copies, reload] = useOtherCopies(email);
  useEffect(reload, [reload]);
  return copies.map((copy) => (
    <Notice
      key={copy.id}
      tone="warning"
      message={`${describeCopy(copy, server)} If that account should be on this server, check the address or ask whoever runs it. A new account starts empty, and you can then bring that data into it.`}
    />
  ));
}

/** Offers to bring each other copy into the open account. With `canDecline`, one that the user wants apart is not offered again. */
export function OtherCopies({ canDecline = false }) {
  const dispatch = useDispatch();
  const { user, server } = useSelector((state) => state.session);
  const declined = useSelector((state) => state.preferences.account.copiesKeptApart ?? NONE);
  // Until then, a record that the account seems to lack may only be late.
  const isDownloaded = useSelector(selectIsDownloaded);
  const [copies, reload] = useOtherCopies(user.email);
  const [asked, setAsked] = useState(null);
  const [isBusy, setBusy] = useState(false);
  useFocusEffect(reload);

  async function bring() {
    setAsked(null);
    setBusy(true);
    await dispatch(bringInCopy(asked));
    setBusy(false);
    reload();
  }

  const decline = ({ id }) => dispatch(setAccountPreferences({ copiesKeptApart: [...declined, id] }));
  const offered = copies.filter(({ id }) => !(canDecline && declined.includes(id)));
  const when = isDownloaded ? '' : ' It can be brought in once this account has downloaded.';
  return (
    <>
      {offered.map((copy) => (
        <Notice key={copy.id} tone="warning" message={`${describeCopy(copy, server)}${when}`}>
          {canDecline && <Button mode="text" label="Keep apart" onPress={() => decline(copy)} />}
          <Button
            mode="text"
            label="Bring into this account"
            loading={isBusy}
            disabled={isBusy || !isDownloaded}
            onPress={() => setAsked(copy)}
          />
        </Notice>
      ))}
      {asked && (
        <ConfirmDialog
          title="Bring that data into this account?"
          message={`What this account lacks is added to it and goes up to ${server}. Where both have a record, the later edit stands and the other waits in Review. The separate copy is then removed from this device.`}
          confirmLabel="Bring it in"
          isDanger={false}
          onConfirm={bring}
          onDismiss={() => setAsked(null)}
        />
      )}
    </>
  );
}
