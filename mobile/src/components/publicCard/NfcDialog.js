import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { Notice } from '../Notice.js';

const PROMPT = 'Hold your phone near the NFC tag.';

/**
 * Runs `work({ signal, prompt })`, a call to the NFC service, for as long as it is mounted.
 * With a `success` message it stays to show that; otherwise `onDone` gets the result and should close it.
 */
export function NfcDialog({ title, work, success, onDone, onDismiss }) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  const start = useEffectEvent((signal) => work({ signal, prompt: PROMPT }));
  const finish = useEffectEvent(({ result, failure }) => {
    if (failure?.code === 'cancelled') onDismiss();
    else if (failure || success) setOutcome({ failure });
    else onDone(result);
  });

  useEffect(() => {
    const request = new AbortController();
    const report = (ending) => request.signal.aborted || finish(ending);
    start(request.signal).then(
      (result) => report({ result }),
      (failure) => report({ failure }),
    );
    return () => request.abort();
  }, [attempt]);

  function retry() {
    setOutcome(null);
    setAttempt(attempt + 1);
  }

  const failure = outcome?.failure;
  return (
    <Dialog
      title={title}
      dismissLabel={outcome ? 'Close' : 'Cancel'}
      onDismiss={onDismiss}
      actions={failure && failure.code !== 'missing' && <Button label="Try again" onPress={retry} />}
    >
      {!outcome && <Notice icon="nfc-tap" message={PROMPT} />}
      {outcome && <Notice tone={failure ? 'error' : 'success'} message={failure?.message ?? success} />}
    </Dialog>
  );
}
