import { useLayoutEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { EmptyState } from '#components/EmptyState.js';
import { Fill, Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { namesOf } from '#words/followUpWords.js';
import { undoLast } from '#store/commands/save.js';
import { selectLastStep } from '#store/commands/undoSteps.js';
import { selectCard } from '#store/indexes/board.js';
import { Compose } from './Compose.js';
import { ConfirmSent } from './ConfirmSent.js';
import { useRun } from './useRun.js';

/** Who was left out, and the message last logged, with its Undo. */
function Progress({ run: { unreachable, entryIds } }) {
  const dispatch = useDispatch();
  const leftOut = useSelector((state) => unreachable.length > 0 && namesOf(state.records, unreachable));
  const step = useSelector(selectLastStep);
  if (!step?.edits.some(({ id, original }) => entryIds[original?.contactId] === id))
    return leftOut && <Text tone="subtle">Skipped, with no address: {leftOut}</Text>;
  return (
    <Row>
      <Fill>
        <Text tone="success">{step.message}</Text>
      </Fill>
      <Button mode="text" label="Undo" onPress={() => dispatch(undoLast())} />
    </Row>
  );
}

function Discard({ writing: { run, end } }) {
  const [isAsking, setAsking] = useState(false);
  const label = run.ids.length > 1 ? 'Stop writing' : 'Discard changes';
  return (
    <>
      <Button mode="text" isDanger label={label} onPress={Object.keys(run.typed).length ? () => setAsking(true) : end} />
      {isAsking && (
        <ConfirmDialog
          title={`${label}?`}
          message="What you typed and have not sent is discarded."
          confirmLabel="Discard"
          onConfirm={end}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Run({ navigation, to }) {
  const writing = useRun(to);
  const { run, left } = writing;
  const card = useSelector((state) => selectCard(state, left[0]));
  const title = run.ids.length > 1 && card ? `Write ${run.ids.indexOf(card.id) + 1} of ${run.ids.length}` : 'Write';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!card) {
    return (
      !writing.isEnding && (
        <EmptyState icon="email-check-outline" title="Nobody is left to write to">
          <Button label="Close" onPress={writing.end} />
        </EmptyState>
      )
    );
  }
  const Step = run.opened?.id === card.id ? ConfirmSent : Compose;
  return (
    <Step key={card.id} card={card} writing={writing} heading={<Progress run={run} />}>
      {writing.isKept && <Discard writing={writing} />}
    </Step>
  );
}

/** Takes `{ to }` from `startWriting`. */
export const WriteScreen = ({ navigation, route: { params } }) => <Run key={params.to} navigation={navigation} to={params.to} />;
