import { useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { Button } from '#components/Button.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { countOf } from '#words/format.js';
import { exportAccount, syncBeforeExport } from '#store/commands/export.js';

const MAY_BE_BEHIND = 'The sync did not finish, so the latest changes from your other devices may be missing.';
const FAILED = { tone: 'error', message: 'The export could not be made. This device may be out of storage. Try again.' };

function Progress({ share }) {
  const isSyncing = share === undefined;
  return (
    <>
      <View>
        <ProgressBar
          accessibilityLabel="Export progress"
          indeterminate={isSyncing}
          animatedValue={isSyncing ? undefined : share}
        />
      </View>
      <Text tone="subtle">{isSyncing ? 'Syncing first…' : `Building the ZIP… ${Math.round(share * 100)}%`}</Text>
    </>
  );
}

export function ExportSection() {
  const dispatch = useDispatch();
  // One of `{ progress }`, `{ question }` and `{ outcome }`.
  const [{ progress, question, outcome }, setStage] = useState({});

  async function build({ isCurrent }) {
    const report = (share) => setStage({ progress: { share } });
    report(0);
    try {
      await dispatch(exportAccount(report));
      const ready = 'The ZIP was made.';
      setStage({
        outcome: isCurrent ? { tone: 'success', message: ready } : { tone: 'warning', message: `${ready} ${MAY_BE_BEHIND}` },
      });
    } catch {
      setStage({ outcome: FAILED });
    }
  }

  async function start() {
    setStage({ progress: {} });
    const sync = await dispatch(syncBeforeExport());
    if (sync.pending) setStage({ question: sync });
    else await build(sync);
  }

  return (
    <Section title="Export your data">
      <Text>
        A ZIP with your contacts, exhibitors and products as spreadsheets, and all your records as JSON. It works offline.
      </Text>
      {progress && <Progress {...progress} />}
      {outcome && <Notice {...outcome} />}
      <Row wraps>
        <Button mode="contained-tonal" icon="export-variant" label="Export" disabled={Boolean(progress)} onPress={start} />
      </Row>
      {question && (
        <ConfirmDialog
          title={`${countOf(question.pending, 'change')} still pending`}
          message="The export holds everything on this device, including what has not reached the server."
          confirmLabel="Export anyway"
          isDanger={false}
          onConfirm={() => build(question)}
          onDismiss={() => setStage({})}
        />
      )}
    </Section>
  );
}
