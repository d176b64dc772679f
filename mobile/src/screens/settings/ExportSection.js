import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '#components/Button.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { Progress } from '#components/Progress.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { countOf } from '#words/format.js';
import { exportAccount, syncBeforeExport } from '#store/commands/export.js';

const MAY_BE_BEHIND = 'The sync did not finish, so the latest changes from your other devices may be missing.';
const HOLDS_PENDING = 'The export holds everything on this device, including what has not reached the server.';
const PARTIAL = 'This device has not finished downloading your records, so the ZIP lacks some of them.';
const FAILED = { tone: 'error', message: 'The export could not be made. This device may be out of storage. Try again.' };

function questionOf({ pending, isPartial }) {
  const stillPending = `${countOf(pending, 'change')} still pending`;
  if (!isPartial) return { title: stillPending, message: HOLDS_PENDING };
  return {
    title: 'This export would be partial',
    message: [PARTIAL, pending && `It includes the ${stillPending}.`].filter(Boolean).join(' '),
  };
}

export function ExportSection() {
  const dispatch = useDispatch();
  // One of `{ progress }`, `{ question }` and `{ outcome }`.
  const [{ progress, question, outcome }, setStage] = useState({});

  async function build({ isCurrent, isPartial }) {
    const report = (share) => setStage({ progress: { doing: 'Building the ZIP', share } });
    report(0);
    try {
      await dispatch(exportAccount(report));
      const ready = 'The ZIP was made.';
      setStage({
        outcome: isCurrent
          ? { tone: 'success', message: ready }
          : { tone: 'warning', message: `${ready} ${isPartial ? PARTIAL : MAY_BE_BEHIND}` },
      });
    } catch {
      setStage({ outcome: FAILED });
    }
  }

  async function start() {
    setStage({ progress: { doing: 'Syncing first' } });
    const sync = await dispatch(syncBeforeExport());
    if (sync.pending || sync.isPartial) setStage({ question: sync });
    else await build(sync);
  }

  return (
    <Section title="Export your data">
      <Text>
        A ZIP with your contacts, exhibitors and products as spreadsheets, and all your records as JSON. It works offline.
      </Text>
      {progress && <Progress label="Export progress" {...progress} />}
      {outcome && <Notice {...outcome} />}
      <Row wraps>
        <Button mode="contained-tonal" icon="export-variant" label="Export" disabled={Boolean(progress)} onPress={start} />
      </Row>
      {question && (
        <ConfirmDialog
          {...questionOf(question)}
          confirmLabel="Export anyway"
          isDanger={false}
          onConfirm={() => build(question)}
          onDismiss={() => setStage({})}
        />
      )}
    </Section>
  );
}
