import { useMemo, useState } from 'react';
import { removing } from '#common/records/edits.js';
import { combiningEdits, partsOf } from '#common/review/replacedEdits.js';
import { Button } from '#components/Button.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { Notice } from '#components/Notice.js';
import { Text } from '#components/Text.js';
import { describeRecord } from '#words/describe.js';
import { ChangedPart } from './ChangedPart.js';
import { ReviewCard } from './ReviewCard.js';
import { inWords, nounOf, ofWhen } from './reviewWords.js';

/** An edit that a later one replaced. The choices start as the best combination of the two. */
export function ReplacedEdit({ version, standing, records, onSettle }) {
  const { entity } = version;
  const parts = useMemo(() => partsOf(version, standing), [version, standing]);
  const [choices, setChoices] = useState({});
  const [isDismissing, setDismissing] = useState(false);
  const { title } = describeRecord(entity, standing, records);
  const choiceFor = ({ name, best }) => choices[name] ?? best;
  const dropped = parts.flatMap((part) => {
    const fields = { standing: part.lost, lost: part.isShared && part.standing }[choiceFor(part)];
    return fields ? `“${inWords(entity, fields, records)}”` : [];
  });

  function dismiss() {
    setDismissing(false);
    onSettle([removing('replacedVersion', version)], `Dismissed the edit of ${title}`);
  }

  const actions = parts.length ? (
    <>
      <Button mode="text" label="Dismiss" onPress={() => setDismissing(true)} />
      <Button
        label={parts.every((part) => choiceFor(part) === 'standing') ? 'Keep as it is' : 'Combine'}
        onPress={() => onSettle(combiningEdits(version, standing, parts, choices), `Settled the edits of ${title}`)}
      />
    </>
  ) : (
    <Button label="Dismiss" onPress={dismiss} />
  );

  return (
    <ReviewCard title={title} story={`An edit${ofWhen(version)} was replaced by a later one.`} actions={actions}>
      {parts.map((part) => (
        <ChangedPart
          key={part.name}
          entity={entity}
          part={part}
          records={records}
          choice={choiceFor(part)}
          onChoose={(choice) => setChoices({ ...choices, [part.name]: choice })}
        />
      ))}
      {!parts.length && <Text>The {nounOf(entity)} already has all that it changed.</Text>}
      {dropped.length > 0 && <Notice tone="warning" message={`Not kept: ${dropped.join(', ')}`} />}
      {isDismissing && (
        <ConfirmDialog
          title="Dismiss this edit?"
          message="What it says is erased on all your devices."
          confirmLabel="Dismiss edit"
          onConfirm={dismiss}
          onDismiss={() => setDismissing(false)}
        />
      )}
    </ReviewCard>
  );
}
