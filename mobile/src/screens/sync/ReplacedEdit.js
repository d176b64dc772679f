import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { adding, changing, removing } from '#common/records/edits.js';
import { descriptionOf, readPayload } from '#common/records/reading.js';
import { Button } from '#components/Button.js';
import { Chip } from '#components/Chip.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { DeleteRecord } from '#components/form/DeleteRecord.js';
import { Detail, Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { describeRecord } from '#words/describe.js';
import { formatInstant } from '#words/format.js';
import { save } from '#store/commands/save.js';
import { makeStyles } from '#theme/index.js';
import { chosenFields, findDifferences } from './differences.js';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  difference: { backgroundColor: colors.surface, borderRadius: radius.control, padding: space.md, gap: space.sm },
  actions: { justifyContent: 'flex-end' },
}));

function Difference({ label, lost, standing, canJoin, choice, onChoose }) {
  const choose = (value, text) => (
    <Chip
      label={text}
      accessibilityLabel={`${text}: ${label}`}
      selected={choice === value}
      onPress={() => onChoose(choice === value ? null : value)}
    />
  );
  return (
    <View style={useStyles().difference}>
      <Text variant="strong">{label}</Text>
      <Detail label="Now" value={standing || '(empty)'} />
      <Detail label="Replaced" value={lost || '(empty)'} />
      <Row wraps>
        {choose('lost', 'Take back')}
        {canJoin && choose('both', 'Keep both')}
      </Row>
    </View>
  );
}

function explain(noun, { payload, editedAt }, standing) {
  const when = editedAt ? ` of ${formatInstant(editedAt)}` : '';
  if (!payload) return `A delete${when} gave way to a later edit of this ${noun} on another device.`;
  return standing
    ? `An edit${when} was replaced by a later one from another device.`
    : `This ${noun} was deleted, and the edit${when} went with it.`;
}

/** One edit that lost a conflict: take fields back, restore or delete the record, or dismiss it. */
export function ReplacedEdit({ version }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const records = useSelector((state) => state.records);
  const [choices, setChoices] = useState({});
  const [isDismissing, setDismissing] = useState(false);

  const { entity, entityId: id } = version;
  const lost = version.payload && readPayload(entity, version.payload);
  const standing = records[entity]?.get(id);
  const noun = descriptionOf(entity).label.toLowerCase();
  const differences = lost ? findDifferences(entity, lost, standing ?? {}, records) : [];
  const settle = (edits, message) => dispatch(save([...edits, removing('replacedVersion', version)], { message }));
  const choose = (name, choice) =>
    setChoices(Object.fromEntries(Object.entries({ ...choices, [name]: choice }).filter(([, value]) => value)));

  return (
    <Section title={(standing ?? lost) ? describeRecord(entity, standing ?? lost, records).title : `A deleted ${noun}`}>
      <Text tone="subtle">{explain(noun, version, standing)}</Text>
      {standing
        ? differences.map(({ name, ...field }) => (
            <Difference key={name} {...field} choice={choices[name]} onChoose={(choice) => choose(name, choice)} />
          ))
        : differences.map(({ name, label, lost: value }) => <Detail key={name} label={label} value={value} />)}
      {lost && standing && !differences.length && <Text>It says the same as the {noun} does now.</Text>}
      <Row wraps style={styles.actions}>
        <Button
          mode="text"
          label="Dismiss"
          onPress={() => (differences.length ? setDismissing(true) : settle([], 'Dismissed'))}
        />
        {standing && differences.length > 0 && (
          <Button
            label="Save choices"
            disabled={!Object.keys(choices).length}
            onPress={() =>
              settle([{ ...changing(entity, standing, chosenFields(choices, lost, standing)), restores: true }], 'Taken back')
            }
          />
        )}
        {lost && !standing && (
          <Button
            label={`Restore ${noun}`}
            onPress={() => settle([{ ...adding(entity, id, lost), restores: true }], 'Restored')}
          />
        )}
        {!lost && standing && <DeleteRecord entity={entity} record={standing} onDelete={settle} />}
      </Row>
      {isDismissing && (
        <ConfirmDialog
          title="Dismiss this edit?"
          message="What it says is erased on all your devices."
          confirmLabel="Dismiss edit"
          onConfirm={() => settle([], 'Dismissed')}
          onDismiss={() => setDismissing(false)}
        />
      )}
    </Section>
  );
}
