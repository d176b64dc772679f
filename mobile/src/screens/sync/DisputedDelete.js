import { useState } from 'react';
import { changedFields, pick } from '#common/records/changes.js';
import { readPayload } from '#common/records/reading.js';
import { bringingBack, leavingDeleted, movableOrphans, movingOrphans, returningWith } from '#common/review/deletes.js';
import { Button } from '#components/Button.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { Detail } from '#components/Page.js';
import { RecordCard } from '#components/records/RecordCard.js';
import { ParentPicker } from '#components/records/RecordPicker.js';
import { RECORD_SCREENS } from '#components/records/recordScreens.js';
import { Text } from '#components/Text.js';
import { makeStyles } from '#theme/index.js';
import { describeRecord } from '#words/describe.js';
import { ReviewCard } from './ReviewCard.js';
import { countKinds, inWords, labelOf, nounOf, ofWhen } from './reviewWords.js';

const SHOWN_AT_FIRST = 5;

// On a phone each has a line of its own, which it fills.
const useStyles = makeStyles(() => ({ action: { flexGrow: 1 } }));

/** The records, in which the deleted contacts and products of a family still have their names. */
function withNames(records, family) {
  const deleted = new Map(family.map(({ id, fields }) => [id, fields]));
  const named = (entity) => ({ get: (id) => records[entity].get(id) ?? deleted.get(id) });
  return { ...records, contact: named('contact'), product: named('product') };
}

/** What an edit that lost to the delete had changed, or all that it says if that is not known. */
function LostEdit({ version, title, records }) {
  const { entity } = version;
  const [base, lost] = [version.base, version.payload].map((payload) => readPayload(entity, payload));
  const changes = changedFields(entity, base, lost).map((name) => [name, pick(lost, [name])]);
  return (
    <>
      <Text variant="strong">{`The edit${ofWhen(version)}${title ? ` to ${title}` : ''}`}</Text>
      {changes.map(([name, fields]) => (
        <Detail key={name} label={labelOf(entity, fields)} value={inWords(entity, fields, records)} />
      ))}
    </>
  );
}

function Orphans({ orphans, records, onOpen }) {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      <Text variant="strong">{`Left without it: ${countKinds(orphans)}`}</Text>
      {(showsAll ? orphans : orphans.slice(0, SHOWN_AT_FIRST)).map(({ entity, record }) => {
        const description = describeRecord(entity, record, records);
        const screen = RECORD_SCREENS[entity]?.open;
        if (!screen) return <Text key={record.id}>{description.title}</Text>;
        const { id } = record;
        return <RecordCard key={id} isPlain entity={entity} id={id} {...description} onPress={() => onOpen(screen, { id })} />;
      })}
      {!showsAll && orphans.length > SHOWN_AT_FIRST && <Button mode="text" label="Show all" onPress={() => setShowsAll(true)} />}
    </>
  );
}

/** A delete that met an edit or an addition: bring the record back, move what was added, or let the delete stand. */
export function DisputedDelete({ dispute, records, onSettle, onOpen }) {
  const { entity, id, fields, family } = dispute;
  const styles = useStyles();
  const [dialog, setDialog] = useState(null);
  const noun = nounOf(entity);
  const named = withNames(records, family);
  const titleOf = (member) => describeRecord(member.entity, { ...member.fields, id: member.id }, named).title;
  const title = fields ? titleOf(dispute) : `A deleted ${noun}`;
  const orphans = [...new Map(dispute.orphans.map((orphan) => [orphan.record.id, orphan])).values()];
  const movable = movableOrphans(dispute);
  const edited = family.filter(({ edits }) => edits.length);
  const returning = returningWith(records, dispute).slice(1);

  function settle(edits, message) {
    setDialog(null);
    onSettle(edits, message);
  }
  const moveTo = (target) =>
    settle(movingOrphans(records, dispute, target?.id ?? null), target ? `Moved to ${target.name}` : `Kept without a ${noun}`);

  const actions = (
    <>
      <Button style={styles.action} mode="text" isDanger label="Leave deleted" onPress={() => setDialog('leave')} />
      {entity === 'exhibition' && movable.length > 0 && movable.every((orphan) => orphan.entity === 'meeting') && (
        <Button style={styles.action} mode="contained-tonal" label="Keep without a show" onPress={() => moveTo(null)} />
      )}
      {movable.length > 0 && (
        <Button
          style={styles.action}
          mode={fields ? 'contained-tonal' : 'contained'}
          label={`Move to another ${noun}`}
          onPress={() => setDialog('move')}
        />
      )}
      {fields && (
        <Button
          style={styles.action}
          label={`Bring back ${noun}`}
          onPress={() => settle(bringingBack(records, dispute), `${title} is back`)}
        />
      )}
    </>
  );

  return (
    <ReviewCard title={title} story={`This ${noun} was deleted while another device was still working on it.`} actions={actions}>
      {edited.flatMap((member) =>
        member.edits.map((version) => (
          <LostEdit key={version.id} version={version} title={member.id !== id && titleOf(member)} records={named} />
        )),
      )}
      {orphans.length > 0 && <Orphans orphans={orphans} records={named} onOpen={onOpen} />}
      {returning.length > 0 && <Text tone="subtle">{`Bringing it back also brings ${countKinds(returning)}.`}</Text>}
      {dialog === 'move' && (
        <ParentPicker entity={entity} title={`Move to which ${noun}?`} onPick={moveTo} onDismiss={() => setDialog(null)} />
      )}
      {dialog === 'leave' && (
        <ConfirmDialog
          title={`Leave ${fields ? title : `this ${noun}`} deleted?`}
          message={`This erases ${countKinds([...orphans, ...edited.flatMap(({ edits }) => edits.map(() => ({ entity: 'edit' })))]) || 'what was kept of it'} on all your devices.`}
          confirmLabel="Erase"
          onConfirm={() => settle(leavingDeleted(records, dispute), `${title} stays deleted`)}
          onDismiss={() => setDialog(null)}
        />
      )}
    </ReviewCard>
  );
}
